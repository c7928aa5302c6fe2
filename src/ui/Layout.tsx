import type { PropsWithChildren, ReactElement } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewProps,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { spacing, type SpacingName } from '../theme/tokens';

interface LayoutProps extends ViewProps {
  gap?: SpacingName;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the space that its siblings leave. */
  fill?: boolean;
  wrap?: boolean;
}

export function Column({
  gap,
  align,
  justify,
  fill,
  wrap,
  style,
  ...props
}: LayoutProps): ReactElement {
  const layout: ViewStyle = {
    gap: gap && spacing[gap],
    alignItems: align,
    justifyContent: justify,
  };
  return <View style={[layout, fill && styles.fill, wrap && styles.wrap, style]} {...props} />;
}

export function Row({ align = 'center', style, ...props }: LayoutProps): ReactElement {
  return <Column align={align} style={[styles.row, style]} {...props} />;
}

/** Fills its parent, and is hidden from screen readers while an overlay covers it. */
export function Underlay({
  isCovered,
  children,
}: PropsWithChildren<{ isCovered: boolean }>): ReactElement {
  // A collapsable view would reparent its native children whenever aria-hidden changes.
  return (
    <Column fill collapsable={false} aria-hidden={isCovered}>
      {children}
    </Column>
  );
}

/** The width of a card between the screen's gutters. */
export function useContentWidth(): number {
  return useSafeAreaFrame().width - 2 * spacing.lg;
}

/** True on a small phone or with large system text, where side-by-side content must shrink. */
export function useIsCompactLayout(): boolean {
  const { fontScale } = useWindowDimensions();
  return useSafeAreaFrame().width / fontScale < 350;
}

const styles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
