import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetView,
} from '@gorhom/bottom-sheet';
import { type PropsWithChildren, type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useCardStyle } from './Card';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Caption, Text } from './Text';
import { useBackButton } from './useBackButton';
import { t } from '../i18n/translate';
import { useColors } from '../theme/theme';
import { MOTION_DURATION_MS, radius, spacing } from '../theme/tokens';

const MAX_HEIGHT_FRACTION = 0.8;
const ANIMATION = { duration: MOTION_DURATION_MS };

interface SheetProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  onClose: () => void;
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} opacity={0.35} />
  );
}

/** A bottom sheet that is open while it is mounted. Its children render outside the navigator. */
export function Sheet({ title, subtitle, onClose, children }: SheetProps): ReactElement {
  const modalRef = useRef<BottomSheetModal>(null);
  const insets = useSafeAreaInsets();
  const maxHeight = useSafeAreaFrame().height * MAX_HEIGHT_FRACTION;
  useEffect(() => modalRef.current?.present(), []);
  useBackButton(onClose);

  return (
    <BottomSheetModal
      ref={modalRef}
      // An accessible container would hide its children from VoiceOver.
      accessible={false}
      animationConfigs={ANIMATION}
      backdropComponent={Backdrop}
      backgroundStyle={[useCardStyle(), styles.background]}
      handleIndicatorStyle={[styles.handle, { backgroundColor: useColors().outline }]}
      topInset={insets.top}
      onDismiss={onClose}
    >
      <BottomSheetView>
        <ScrollView bounces={false} style={{ maxHeight }}>
          <Column gap="md" style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}>
            <Row gap="sm">
              <Column fill>
                <Text role="heading" variant="heading">
                  {title}
                </Text>
                {subtitle !== undefined && <Caption>{subtitle}</Caption>}
              </Column>
              <IconButton
                label={t('common.close')}
                icon="close"
                variant="tonal"
                onPress={onClose}
              />
            </Row>
            {children}
          </Column>
        </ScrollView>
      </BottomSheetView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  background: { borderRadius: radius.sheet, marginHorizontal: -1 },
  handle: { width: 40 },
  content: { paddingHorizontal: spacing.lg },
});
