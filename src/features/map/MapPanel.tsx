import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useColors } from '../../theme/theme';
import { radius, spacing } from '../../theme/tokens';

/** The panel below a map. Its rounded corners overlap the map's bottom edge. */
export function MapPanel({ style, ...props }: ViewProps): ReactElement {
  const { surface, outline } = useColors();
  return (
    <View
      style={[styles.panel, { backgroundColor: surface, borderColor: outline }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.md,
    marginTop: -radius.sheet,
    marginHorizontal: -1,
    padding: spacing.lg,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
});
