import { type ReactElement, useState } from 'react';

import { CATCHES_KEY } from '../../db/queryKeys';
import { useDatabaseQuery } from '../../db/useDatabaseQuery';
import { describeSize, getCatchTitle } from '../../features/catches/catchText';
import { PendingReadState } from '../../features/errors/PendingReadState';
import { CountsCard, TimeOfDayCard } from '../../features/insights/InsightCharts';
import { type CatchInsights, getCatchInsights } from '../../features/insights/insightsRepository';
import { useSetting } from '../../features/settings/settingsStore';
import { useTripTotals } from '../../features/trips/useTrips';
import { formatCount, formatDistance } from '../../i18n/formatQuantity';
import { formatDate } from '../../i18n/formatTime';
import { joinDetails, t } from '../../i18n/translate';
import { getYearRange } from '../../lib/time';
import { useClock } from '../../services/useClock';
import { ListCard } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { HeroCard } from '../../ui/HeroCard';
import { IconTile } from '../../ui/Icon';
import { Instrument } from '../../ui/Instrument';
import { Row } from '../../ui/Layout';
import { ListRow } from '../../ui/ListRow';
import { SectionHeader } from '../../ui/SectionHeader';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { ScreenScroll, StackScreen } from '../layout/Screen';
import { useStackNavigation } from '../routes';

const PERIODS = ['thisYear', 'lastYear', 'allTime'] as const;
const TRENDS = ['rising', 'slack', 'falling'] as const;

function PersonalBests({ longest, heaviest }: CatchInsights): ReactElement | null {
  const navigation = useStackNavigation();
  const lengthUnit = useSetting('lengthUnit');
  const bests = [...new Map([...longest, ...heaviest].map((best) => [best.id, best])).values()];
  if (bests.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('insights.personalBests')} />
      <ListCard>
        {bests.map((best) => (
          <ListRow
            key={best.id}
            title={joinDetails(best.species, describeSize(best, lengthUnit))}
            subtitle={joinDetails(
              longest.some(({ id }) => id === best.id) && t('insights.longest'),
              heaviest.some(({ id }) => id === best.id) && t('insights.heaviest'),
              formatDate(best.caughtAtMs, 'date'),
            )}
            leading={<IconTile name="trophy" tone="accent" />}
            onPress={() => navigation.navigate('CatchDetail', { catchId: best.id })}
          />
        ))}
      </ListCard>
    </>
  );
}

function CatchCharts(insights: CatchInsights): ReactElement {
  const { catchCount, byTide, bySpecies } = insights;
  const tideRows = TRENDS.map((trend) => ({
    label: t(`tides.trends.${trend}`),
    catchCount: byTide.find((row) => row.trend === trend)?.catchCount ?? 0,
  }));
  const noTideCount = byTide.find(({ trend }) => trend === null)?.catchCount ?? 0;
  return (
    <>
      {noTideCount < catchCount && (
        <CountsCard
          title={t('insights.byTide')}
          summary={noTideCount > 0 ? t('insights.withoutTide', { count: noTideCount }) : undefined}
          color="primary"
          rows={tideRows}
        />
      )}
      <TimeOfDayCard byTimeOfDay={insights.byTimeOfDay} />
      <CountsCard
        title={t('catches.species')}
        color="accent"
        rows={bySpecies.map((row) => ({ ...row, label: getCatchTitle(row) }))}
      />
      <PersonalBests {...insights} />
    </>
  );
}

export function InsightsScreen(): ReactElement {
  const [period, setPeriod] = useState<(typeof PERIODS)[number]>('thisYear');
  const year = useClock((nowMs) => new Date(nowMs).getFullYear());
  const range = { thisYear: getYearRange(year), lastYear: getYearRange(year - 1), allTime: null }[
    period
  ];
  const distanceUnit = useSetting('distanceUnit');
  const totals = useTripTotals(range);
  const insights = useDatabaseQuery([CATCHES_KEY, 'insights', range], (session) =>
    getCatchInsights(session, range),
  );

  return (
    <StackScreen title={t('insights.title')}>
      <ScreenScroll>
        <SegmentedControl
          isTabList
          label={t('insights.period')}
          options={PERIODS}
          getOptionLabel={(option) => t(`insights.periods.${option}`)}
          value={period}
          onChange={setPeriod}
        />
        {totals && insights ? (
          <>
            <HeroCard>
              <Row justify="space-between" gap="sm" wrap>
                <Instrument
                  isOnHero
                  label={t('logbook.sections.trips')}
                  quantity={formatCount(totals.tripCount)}
                />
                <Instrument
                  isOnHero
                  label={t('instruments.distance')}
                  quantity={formatDistance(totals.distanceM, distanceUnit)}
                />
                <Instrument
                  isOnHero
                  label={t('insights.hours')}
                  quantity={formatCount(totals.durationSec / 3600)}
                />
                <Instrument
                  isOnHero
                  label={t('catches.title')}
                  quantity={formatCount(insights.catchCount)}
                />
              </Row>
            </HeroCard>
            {insights.catchCount > 0 ? (
              <CatchCharts {...insights} />
            ) : (
              <EmptyState
                icon="chart-box-outline"
                title={t('insights.emptyTitle')}
                message={t('insights.emptyMessage')}
              />
            )}
          </>
        ) : (
          <PendingReadState />
        )}
      </ScreenScroll>
    </StackScreen>
  );
}
