import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { formatLength } from '../../../i18n/formatQuantity';
import { formatTime } from '../../../i18n/formatTime';
import { t } from '../../../i18n/translate';
import { useColors } from '../../../theme/theme';
import { spacing } from '../../../theme/tokens';
import { Button } from '../../../ui/Button';
import { Icon } from '../../../ui/Icon';
import { Figure } from '../../../ui/Instrument';
import { Column, Row, Underlay } from '../../../ui/Layout';
import { Text } from '../../../ui/Text';
import { useBackButton } from '../../../ui/useBackButton';
import { useKeepAwake } from '../../../ui/useKeepAwake';
import { useSetting } from '../../settings/settingsStore';
import { useAnchorMonitor, useAnchorWatch } from '../anchorMonitor';
import { getDriftM } from '../anchorWatch';
import { SwingDiagram } from './SwingDiagram';
import { useIsForegroundOnly } from '../useWatchStatus';

function ignoreBackButton(): void {
  // Only Acknowledge ends an alarm, and the screen underneath must stay as it is.
}

function AlarmScreen(): ReactElement | null {
  const { acknowledgeAlarm } = useAnchorMonitor();
  const watch = useAnchorWatch((state) => state);
  const lengthUnit = useSetting('lengthUnit');
  const { top, bottom } = useSafeAreaInsets();
  const { errorContainer } = useColors();
  useBackButton(ignoreBackButton);
  useEffect(() => Keyboard.dismiss(), []);
  if (!watch?.alarm) return null;
  const { kind, sinceMs } = watch.alarm;

  return (
    <Column
      role="alertdialog"
      aria-modal
      aria-label={t(`anchor.alarms.${kind}`)}
      gap="lg"
      style={[
        StyleSheet.absoluteFill,
        styles.screen,
        {
          backgroundColor: errorContainer,
          paddingTop: top + spacing.lg,
          paddingBottom: bottom + spacing.lg,
        },
      ]}
    >
      <Column align="center" gap="xs">
        <Icon name={kind === 'drag' ? 'alarm-light' : 'crosshairs-off'} color="error" size={56} />
        <Text role="alert" variant="title" color="error" align="center">
          {t(`anchor.alarms.${kind}`)}
        </Text>
        <Figure size="figureHero" quantity={formatLength(getDriftM(watch), lengthUnit)} />
        <Text color="onSurfaceVariant" align="center" maxFontSizeMultiplier={1.3}>
          {t(`anchor.alarmDetails.${kind}`, {
            radius: formatLength(watch.radiusM, lengthUnit).text,
            time: formatTime(kind === 'drag' ? sinceMs : watch.fixReceivedAtMs).text,
          })}
        </Text>
      </Column>
      <SwingDiagram watch={watch} />
      <Row align="stretch" style={styles.acknowledge}>
        <Button
          fill
          isLarge
          variant="dangerFilled"
          icon="bell-off"
          label={t('anchor.acknowledge')}
          onPress={() => void acknowledgeAlarm()}
        />
      </Row>
    </Column>
  );
}

/** Covers the whole app while an alarm sounds, and keeps the screen on when the watch needs it. */
export function AnchorAlarmHost({ children }: PropsWithChildren): ReactElement {
  const isAlarming = useAnchorWatch((watch) => watch.alarm !== null) ?? false;
  useKeepAwake(useIsForegroundOnly() || isAlarming);
  return (
    <>
      <Underlay isCovered={isAlarming}>{children}</Underlay>
      {isAlarming && <AlarmScreen />}
    </>
  );
}

const styles = StyleSheet.create({
  screen: { paddingHorizontal: spacing.lg },
  acknowledge: { minHeight: 72 },
});
