import { type ReactElement, useEffect, useState } from 'react';

import { FavouriteButton } from './FavouriteButton';
import { useTideRefresh } from './useTideRefresh';
import { useSettingsStore } from '../../features/settings/settingsStore';
import { getStationTitle } from '../../features/tides/stationName';
import { getTide } from '../../features/tides/tide';
import { describeCacheAge } from '../../features/tides/tideText';
import type { StationTides } from '../../features/tides/tideTypes';
import {
  useFavouriteIds,
  useStationReminders,
  useStationTides,
  useTodayStationId,
} from '../../features/tides/useTides';
import { DayPicker } from '../../features/tides/views/DayPicker';
import { SkyRow } from '../../features/tides/views/SkyRow';
import { StationHero } from '../../features/tides/views/StationHero';
import { TideOutlook } from '../../features/tides/views/TideOutlook';
import { formatZoneName } from '../../i18n/formatTime';
import { joinDetails, t } from '../../i18n/translate';
import { getDayRange } from '../../lib/timeZone';
import { useCurrentMinuteMs } from '../../services/useClock';
import { Button } from '../../ui/Button';
import { ListCard } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { IconTile } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { Column, Row } from '../../ui/Layout';
import { ListRow } from '../../ui/ListRow';
import { SectionHeader } from '../../ui/SectionHeader';
import { Caption } from '../../ui/Text';
import { useToast } from '../../ui/Toast';
import { refreshOutdatedStations } from '../../workflows/refreshTides';
import { useRuntime } from '../../workflows/runtime';
import { PendingRecordScreen } from '../layout/DetailScreen';
import { ScreenScroll, StackScreen } from '../layout/Screen';
import type { StackScreenProps } from '../routes';

const OUTLOOK_DAY_COUNT = 7;

function ShowOnTodayButton({ stationId }: { stationId: string }): ReactElement | null {
  const { setPreference } = useSettingsStore();
  const isFavourite = useFavouriteIds()?.includes(stationId);
  const isOnToday = useTodayStationId() === stationId;
  const showToast = useToast();
  if (!isFavourite || isOnToday) return null;

  function showOnToday(): void {
    void setPreference({ favouriteStationId: stationId });
    showToast(t('tides.shownOnToday'));
  }

  return (
    <Button
      variant="tonal"
      icon="weather-sunset"
      label={t('tides.showOnToday')}
      onPress={showOnToday}
    />
  );
}

function StationContent({ tides }: { tides: StationTides }): ReactElement {
  const { station } = tides;
  const nowMs = useCurrentMinuteMs();
  const { refreshButton, refreshControl } = useTideRefresh([station.id]);
  const [selectedDayStartMs, setSelectedDayStartMs] = useState(0);
  const days = Array.from({ length: OUTLOOK_DAY_COUNT }, (_, index) =>
    getDayRange(nowMs, station.timeZone, index),
  );
  const day = getDayRange(Math.max(selectedDayStartMs, nowMs), station.timeZone);
  const zoneName = formatZoneName(day.endMs - 1, station.timeZone);
  const tide = getTide(tides, nowMs);

  return (
    <ScreenScroll refreshControl={refreshControl}>
      {tide ? (
        <>
          <DayPicker
            days={days}
            timeZone={station.timeZone}
            selectedDay={day}
            onSelect={({ startMs }) => setSelectedDayStartMs(startMs)}
          />
          <StationHero tides={tides} tide={tide} day={day} nowMs={nowMs} />
          <SkyRow station={station} day={day} />
          <Caption align="center">
            {joinDetails(zoneName && t('tides.timesIn', { zone: zoneName }), t('tides.datum'))}
          </Caption>
        </>
      ) : (
        <EmptyState
          icon="waves"
          title={t('tides.noDataTitle')}
          message={t('tides.noDataMessage')}
        />
      )}
      <ShowOnTodayButton stationId={station.id} />
      <Column>
        <Row>
          <Column fill>
            <SectionHeader
              isProminent
              title={t('tides.outlook')}
              detail={describeCacheAge(tides, nowMs)}
            />
          </Column>
          {refreshButton}
        </Row>
        {tide && <TideOutlook tides={tides} days={days} />}
      </Column>
      <ListCard>
        <ListRow
          leading={<IconTile name="fish" tone="accent" />}
          title={t('tides.about.fishingTitle')}
          subtitle={t('tides.about.fishingMessage')}
        />
        {tide?.isEstimated && (
          <ListRow
            leading={<IconTile name="approximately-equal" tone="warning" />}
            title={t('tides.about.estimateTitle')}
            subtitle={t('tides.about.estimateMessage')}
          />
        )}
        <ListRow
          leading={<IconTile name="waves" />}
          title={t('tides.about.sourceTitle', { id: station.id })}
          subtitle={t('tides.about.sourceMessage')}
        />
      </ListCard>
    </ScreenScroll>
  );
}

export function StationScreen({ navigation, route }: StackScreenProps<'Station'>): ReactElement {
  const { stationId } = route.params;
  const runtime = useRuntime();
  const tides = useStationTides(stationId);
  const hasReminders = useStationReminders(stationId)?.some(({ isEnabled }) => isEnabled);
  useEffect(() => void refreshOutdatedStations(runtime, [stationId]), [runtime, stationId]);
  if (!tides) return <PendingRecordScreen title={t('tabs.Tides')} isMissing={tides === null} />;

  return (
    <StackScreen
      title={getStationTitle(tides.station)}
      actions={
        <>
          <IconButton
            label={t('reminders.title')}
            icon={hasReminders ? 'bell-ring' : 'bell-outline'}
            color="primary"
            onPress={() => navigation.navigate('TideReminders', { stationId })}
          />
          <FavouriteButton station={tides.station} />
        </>
      }
    >
      <StationContent key={stationId} tides={tides} />
    </StackScreen>
  );
}
