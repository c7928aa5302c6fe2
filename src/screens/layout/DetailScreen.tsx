import { useNavigation } from '@react-navigation/native';
import {
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  useSyncExternalStore,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenContainer, ScreenScroll, StackScreen } from './Screen';
import { ErrorBanner } from '../../features/errors/ErrorBanner';
import { PendingReadState } from '../../features/errors/PendingReadState';
import { MapPanel } from '../../features/map/MapPanel';
import { t } from '../../i18n/translate';
import { useColors } from '../../theme/theme';
import { radius, spacing, touchSize } from '../../theme/tokens';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Layout';

const COVER_HEIGHT_FRACTION = 0.42;

interface DetailScreenProps extends PropsWithChildren {
  /** A map or a photo that fills the top of the screen. */
  cover: ReactNode;
  actions: ReactNode;
}

function subscribeToKeyboard(onChange: () => void): () => void {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', onChange),
    Keyboard.addListener('keyboardDidHide', onChange),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** The frame of a record: a cover under floating buttons, above a scrolling panel. */
export function DetailScreen({ cover, actions, children }: DetailScreenProps): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const coverHeight = useSafeAreaFrame().height * COVER_HEIGHT_FRACTION;
  const buttonsTop = insets.top + spacing.sm;
  // The panel covers the map while the user types, to leave room for the text.
  const isKeyboardVisible = useSyncExternalStore(subscribeToKeyboard, () => Keyboard.isVisible());
  const visibleCoverHeight = isKeyboardVisible
    ? buttonsTop + touchSize.underway + radius.sheet
    : coverHeight;

  return (
    <ScreenContainer>
      <View style={{ height: visibleCoverHeight }}>
        <View style={{ height: coverHeight }}>{cover}</View>
        <Row justify="space-between" style={[styles.buttons, { top: buttonsTop }]}>
          <IconButton
            variant="floating"
            label={t('common.back')}
            icon="chevron-left"
            onPress={() => navigation.goBack()}
          />
          <Row gap="sm">{actions}</Row>
        </Row>
      </View>
      <MapPanel
        style={[
          styles.panel,
          { backgroundColor: useColors().background, paddingBottom: insets.bottom },
        ]}
      >
        <ErrorBanner style={styles.banner} />
        <ScreenScroll>{children}</ScreenScroll>
      </MapPanel>
    </ScreenContainer>
  );
}

/** Stands in for a record's screen while the record loads, or after it has been deleted. */
export function PendingRecordScreen({
  title,
  isMissing,
}: {
  title: string;
  isMissing: boolean;
}): ReactElement {
  return (
    <StackScreen title={title}>
      {isMissing ? (
        <EmptyState
          icon="notebook-remove-outline"
          title={t('errors.missingTitle')}
          message={t('errors.missingMessage')}
        />
      ) : (
        <PendingReadState />
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  buttons: { position: 'absolute', left: spacing.md, right: spacing.md, pointerEvents: 'box-none' },
  panel: { flex: 1, paddingHorizontal: 0, paddingTop: spacing.md },
  banner: { marginHorizontal: spacing.lg },
});
