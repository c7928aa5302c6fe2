import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnchorMonitor, useAnchorWatch } from '../../features/anchor/anchorMonitor';
import { DEFAULT_RADIUS_M } from '../../features/anchor/anchorWatch';
import { AnchorMap } from '../../features/anchor/views/AnchorMap';
import { SetAnchorPanel } from '../../features/anchor/views/SetAnchorPanel';
import { WatchPanel } from '../../features/anchor/views/WatchPanel';
import { WatchStatusChip } from '../../features/anchor/views/WatchStatusChip';
import { ErrorBanner } from '../../features/errors/ErrorBanner';
import { isFixUsable } from '../../features/location/fixRules';
import { GpsChip } from '../../features/location/GpsChip';
import { LocationAccessBanner } from '../../features/location/LocationAccessBanner';
import { useFreshFix, useLocationUpdates } from '../../features/location/useLocation';
import { MapPanel } from '../../features/map/MapPanel';
import { useSetting } from '../../features/settings/settingsStore';
import { formatBearing, formatLength } from '../../i18n/formatQuantity';
import { t } from '../../i18n/translate';
import { getBearingDeg, getDistanceM, type Position } from '../../lib/geo';
import { spacing } from '../../theme/tokens';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { Instrument } from '../../ui/Instrument';
import { Column, Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import type { StackScreenProps } from '../routes';

interface MoveAnchorPanelProps {
  anchor: Position;
  boat: Position;
  onClose: () => void;
}

function MoveAnchorPanel({ anchor, boat, onClose }: MoveAnchorPanelProps): ReactElement {
  const { changeCircle } = useAnchorMonitor();

  function saveAnchor(): void {
    void changeCircle({ anchor });
    onClose();
  }

  return (
    <>
      <Text color="onSurfaceVariant">{t('anchor.moveHint')}</Text>
      <Row gap="md">
        <Instrument
          fill
          label={t('anchor.fromBoat')}
          quantity={formatLength(getDistanceM(boat, anchor), useSetting('lengthUnit'))}
        />
        <Instrument
          fill
          label={t('instruments.bearing')}
          quantity={formatBearing(getBearingDeg(boat, anchor))}
        />
      </Row>
      <Row gap="sm" align="stretch">
        <Button fill isLarge variant="outlined" label={t('common.cancel')} onPress={onClose} />
        <Button fill isLarge label={t('anchor.moveHere')} onPress={saveAnchor} />
      </Row>
    </>
  );
}

export function AnchorWatchScreen({ navigation }: StackScreenProps<'AnchorWatch'>): ReactElement {
  useLocationUpdates();
  const insets = useSafeAreaInsets();
  const watch = useAnchorWatch((state) => state);
  const fix = useFreshFix('phone');
  const usableFix = fix && isFixUsable(fix) ? fix : null;
  const [initialRadiusM, setInitialRadiusM] = useState(DEFAULT_RADIUS_M);
  const [movedAnchor, setMovedAnchor] = useState<Position | null>(null);

  return (
    <Column fill>
      <AnchorMap
        // Remounting centres the map on the anchor when a move begins or ends.
        key={movedAnchor ? 'moving' : 'fixed'}
        anchor={movedAnchor ?? watch?.anchor ?? usableFix}
        radiusM={watch?.radiusM ?? initialRadiusM}
        onAnchorMove={movedAnchor ? setMovedAnchor : undefined}
      />
      <MapPanel style={styles.panel}>
        <Row justify="space-between" gap="sm">
          <Text role="heading" variant="heading">
            {t(movedAnchor ? 'anchor.move' : 'anchor.title')}
          </Text>
          <WatchStatusChip />
        </Row>
        <ErrorBanner />
        <ScrollView
          contentContainerStyle={[
            styles.content,
            { paddingBottom: Math.max(insets.bottom, spacing.lg) },
          ]}
        >
          <LocationAccessBanner />
          {!watch && (
            <SetAnchorPanel
              position={usableFix}
              radiusM={initialRadiusM}
              onRadiusChange={setInitialRadiusM}
            />
          )}
          {watch && !movedAnchor && (
            <WatchPanel
              watch={watch}
              onMoveAnchor={() => setMovedAnchor(watch.anchor)}
              onStopped={() => navigation.goBack()}
            />
          )}
          {watch && movedAnchor && (
            <MoveAnchorPanel
              anchor={movedAnchor}
              boat={watch.boat}
              onClose={() => setMovedAnchor(null)}
            />
          )}
        </ScrollView>
      </MapPanel>
      <Row justify="space-between" style={[styles.header, { top: insets.top + spacing.sm }]}>
        <IconButton
          variant="floating"
          icon="chevron-down"
          label={t('common.close')}
          onPress={() => navigation.goBack()}
        />
        <GpsChip showsAccuracy />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: { maxHeight: '70%', paddingBottom: 0 },
  content: { gap: spacing.md },
  header: { position: 'absolute', left: spacing.md, right: spacing.md, pointerEvents: 'box-none' },
});
