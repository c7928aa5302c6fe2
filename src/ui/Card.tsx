import { Children, Fragment, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { useColors } from '../theme/theme';
import { radius, spacing } from '../theme/tokens';

export function useCardStyle(): ViewStyle[] {
  const colors = useColors();
  return [styles.card, { backgroundColor: colors.surface, borderColor: colors.outline }];
}

export function Card({ style, ...props }: ViewProps): ReactElement {
  return <View style={[useCardStyle(), styles.padded, style]} {...props} />;
}

/** A card of full-width rows with a divider between them. */
export function ListCard({ children }: PropsWithChildren): ReactElement {
  const colors = useColors();
  return (
    <View style={[useCardStyle(), styles.clipped]}>
      {Children.map(Children.toArray(children), (child, index) => (
        <Fragment>
          {index > 0 && <View style={[styles.divider, { backgroundColor: colors.outline }]} />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

interface CardSliceProps extends PropsWithChildren {
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a ListCard, for a virtualised list that renders its rows separately. */
export function CardSlice({ isFirst, isLast, children }: CardSliceProps): ReactElement {
  return (
    <View style={[useCardStyle(), !isFirst && styles.openTop, !isLast && styles.squareBottom]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: radius.card },
  padded: { padding: spacing.lg, gap: spacing.md },
  clipped: { overflow: 'hidden' },
  divider: { height: 1 },
  openTop: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  squareBottom: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
