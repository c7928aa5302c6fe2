import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useCreateSettingsAction } from '../../features/device/useSettingsAction';
import { PendingReadState } from '../../features/errors/PendingReadState';
import { useLocationUpdates } from '../../features/location/useLocation';
import { useAccessProblem, useGetAccessAction } from '../../features/location/useLocationAccess';
import { useOfflinePacks } from '../../features/offlineMaps/mapDownloader';
import { useFavouriteIds } from '../../features/tides/useTides';
import { t } from '../../i18n/translate';
import { useServices } from '../../services/services';
import { useColors } from '../../theme/theme';
import { type Action, Button } from '../../ui/Button';
import { ListCard } from '../../ui/Card';
import { useConfirm } from '../../ui/ConfirmDialog';
import { Icon } from '../../ui/Icon';
import { Column } from '../../ui/Layout';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { countFailingChecks, type ReadinessCheck, useReadiness } from '../../workflows/readiness';
import { refreshStations, useIsRefreshingTides } from '../../workflows/refreshTides';
import { useRuntime } from '../../workflows/runtime';
import { ScreenScroll, StackScreen } from '../layout/Screen';
import { useStackNavigation } from '../routes';

const RING = { cx: 64, cy: 64, r: 56, fill: 'none', strokeWidth: 12 };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

function ReadinessSummary({ checks }: { checks: ReadinessCheck[] }): ReactElement {
  const colors = useColors();
  const failingCount = countFailingChecks(checks);
  const passingCount = checks.length - failingCount;
  return (
    <Column align="center" gap="xs">
      <Column align="center" justify="center" style={styles.ring}>
        <View style={StyleSheet.absoluteFill}>
          <Svg width={128} height={128}>
            <Circle {...RING} stroke={colors.surfaceVariant} />
            <Circle
              {...RING}
              stroke={failingCount === 0 ? colors.success : colors.primary}
              strokeLinecap="round"
              strokeDasharray={`${(CIRCUMFERENCE * passingCount) / checks.length} ${CIRCUMFERENCE}`}
              transform="rotate(-90 64 64)"
            />
          </Svg>
        </View>
        <Text variant="title">{`${passingCount}/${checks.length}`}</Text>
      </Column>
      <Text role="heading" variant="heading">
        {t(failingCount === 0 ? 'readiness.ready' : 'readiness.notReady')}
      </Text>
      <Text color="onSurfaceVariant" align="center">
        {t('readiness.summary', { count: failingCount })}
      </Text>
    </Column>
  );
}

/** Returns, for each check, the action that makes it pass. */
function useCheckActions(): Record<ReadinessCheck['name'], Action & { isBusy?: boolean }> {
  const navigation = useStackNavigation();
  const runtime = useRuntime();
  const confirm = useConfirm();
  const favouriteIds = useFavouriteIds() ?? [];
  const problem = useAccessProblem();
  const getAccessAction = useGetAccessAction();
  const isDownloading = useOfflinePacks()?.some(({ state }) => state === 'active');
  const gpsHelp = {
    label: t('readiness.help'),
    onPress: () =>
      confirm({
        title: t('location.waitingForFix'),
        message: t('readiness.gpsHelp'),
        action: getAccessAction('servicesOff'),
        cancelLabel: t('common.close'),
      }),
  };
  return {
    permission: getAccessAction(problem ?? 'denied'),
    gps: problem ? getAccessAction(problem) : gpsHelp,
    tides: {
      label: t('tides.refresh'),
      isBusy: useIsRefreshingTides(),
      onPress: () => void refreshStations(runtime, favouriteIds),
    },
    map: {
      label: t(isDownloading ? 'common.open' : 'offlineMaps.download'),
      onPress: () => navigation.navigate('OfflineMaps'),
    },
    storage: useCreateSettingsAction()(useServices().system.openStorageSettings),
    checklist: { label: t('common.open'), onPress: () => navigation.navigate('Checklist') },
  };
}

function ReadinessRows({ checks }: { checks: ReadinessCheck[] }): ReactElement | null {
  const checkActions = useCheckActions();
  if (checks.length === 0) return null;
  return (
    <ListCard>
      {checks.map(({ name, isPassing, detail }) => (
        <ListRow
          key={name}
          title={t(`readiness.checks.${name}`)}
          subtitle={detail}
          leading={
            <Icon
              name={isPassing ? 'check-circle' : 'alert-circle'}
              color={isPassing ? 'success' : 'warning'}
              size={28}
            />
          }
          wideTrailing={!isPassing && <Button variant="tonal" {...checkActions[name]} />}
        />
      ))}
    </ListCard>
  );
}

export function ReadinessScreen(): ReactElement {
  useLocationUpdates();
  const checks = useReadiness();
  return (
    <StackScreen title={t('readiness.title')}>
      {checks ? (
        <ScreenScroll>
          <ReadinessSummary checks={checks} />
          <ReadinessRows checks={checks.filter(({ isPassing }) => !isPassing)} />
          <ReadinessRows checks={checks.filter(({ isPassing }) => isPassing)} />
        </ScreenScroll>
      ) : (
        <PendingReadState />
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({ ring: { width: 128, height: 128 } });
