import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement, ReactNode, Ref } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  type ScrollViewProps,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ErrorBanner } from '../../features/errors/ErrorBanner';
import { t } from '../../i18n/translate';
import { useColors } from '../../theme/theme';
import { spacing, touchSize } from '../../theme/tokens';
import { IconButton } from '../../ui/IconButton';
import { Column, Row, useIsCompactLayout } from '../../ui/Layout';
import { Caption, Text } from '../../ui/Text';

interface ScreenProps extends PropsWithChildren {
  title: string;
  /** Buttons at the right of the title. */
  actions?: ReactNode;
}

/** The background of every screen. It keeps its content above the keyboard. */
export function ScreenContainer({ children }: PropsWithChildren): ReactElement {
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: useColors().background }]}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

/** The frame of a tab: a large title above the error banner. */
export function TabScreen({
  title,
  overline,
  actions,
  children,
}: ScreenProps & { overline?: string }): ReactElement {
  const titleVariant = useIsCompactLayout() ? 'heading' : 'title';
  return (
    <ScreenContainer>
      <Row style={[styles.tabHeader, { marginTop: useSafeAreaInsets().top }]}>
        <Column fill>
          {overline !== undefined && <Caption variant="captionStrong">{overline}</Caption>}
          <Text role="heading" variant={titleVariant} numberOfLines={1} adjustsFontSizeToFit>
            {title}
          </Text>
        </Column>
        {actions}
      </Row>
      <ErrorBanner style={styles.banner} />
      {children}
    </ScreenContainer>
  );
}

interface StackFrameProps extends ScreenProps {
  /** Shows a close button in place of the back button. */
  isForm?: boolean;
  /** Pinned to the bottom, above the keyboard. */
  footer?: ReactNode;
}

/** The frame of a pushed screen: a back button and a centred title above the error banner. */
export function StackScreen({
  title,
  actions,
  isForm,
  footer,
  children,
}: StackFrameProps): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { surface, outline } = useColors();
  return (
    <ScreenContainer>
      <Row style={[styles.stackHeader, { marginTop: insets.top }]}>
        <Row style={styles.headerSide}>
          <IconButton
            label={t(isForm ? 'common.close' : 'common.back')}
            icon={isForm ? 'close' : 'chevron-left'}
            onPress={() => navigation.goBack()}
          />
        </Row>
        <Text role="heading" variant="section" align="center" numberOfLines={2}>
          {title}
        </Text>
        <Row justify="flex-end" style={styles.headerSide}>
          {actions}
        </Row>
      </Row>
      <ErrorBanner style={styles.banner} />
      <Column fill>{children}</Column>
      {footer ? (
        <Column
          gap="sm"
          style={[
            styles.footer,
            {
              backgroundColor: surface,
              borderColor: outline,
              paddingBottom: Math.max(insets.bottom, spacing.md),
            },
          ]}
        >
          {footer}
        </Column>
      ) : (
        <View style={{ height: insets.bottom }} />
      )}
    </ScreenContainer>
  );
}

/** The scrolling content of a screen, with the standard gutter and gaps. */
export function ScreenScroll(props: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  tabHeader: {
    minHeight: 64,
    paddingVertical: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  stackHeader: { padding: spacing.xs },
  headerSide: { flexGrow: 1, minWidth: touchSize.standard },
  banner: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, borderTopWidth: 1 },
});
