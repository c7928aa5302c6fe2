import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getMapScale } from './mapScale';
import { t } from '../../i18n/translate';
import type { MapViewport } from '../../services/map';
import { useColors } from '../../theme/theme';
import { Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { useUnits } from '../settings/settingsStore';

export function ScaleBar({ viewport }: { viewport: MapViewport }): ReactElement {
  const { width, length, unit } = getMapScale(viewport, useUnits());
  return (
    <Row gap="xs" style={styles.row}>
      <View style={[styles.bar, { width, borderColor: useColors().onSurface }]} />
      <Text variant="label">{`${length} ${t(`units.symbols.${unit}`)}`}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { pointerEvents: 'none' },
  bar: { height: 6, borderWidth: 1.5, borderTopWidth: 0 },
});
