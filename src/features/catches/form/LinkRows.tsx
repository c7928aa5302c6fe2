import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import { SPOTS_KEY, TRIPS_KEY } from '../../../db/queryKeys';
import { useDatabaseQuery } from '../../../db/useDatabaseQuery';
import { formatRange } from '../../../i18n/formatQuantity';
import { formatDateTime } from '../../../i18n/formatTime';
import { t } from '../../../i18n/translate';
import { getDistanceM } from '../../../lib/geo';
import { DAY_MS } from '../../../lib/time';
import { ListCard } from '../../../ui/Card';
import { Icon, type IconName } from '../../../ui/Icon';
import { ListRow } from '../../../ui/ListRow';
import { Sheet } from '../../../ui/Sheet';
import { useUnits } from '../../settings/settingsStore';
import { listNearbySpots, listSpots, type SpotPin } from '../../spots/spotRepository';
import { useSpot } from '../../spots/useSpots';
import { useActiveTrip } from '../../trips/recording/tripRecorder';
import { listTrips } from '../../trips/tripRepository';
import { useTrip } from '../../trips/useTrips';
import { type Catch, getCatchPosition } from '../catchRecord';

const SPOT_SEARCH_RADIUS_M = 10_000;
const MAX_OPTION_COUNT = 20;

interface LinkRowProps {
  record: Catch;
  onChange: (id: string | null) => void;
}

interface PickerRowProps extends Pick<LinkRowProps, 'onChange'> {
  icon: IconName;
  label: string;
  noneLabel: string;
  selected: { id: string; name: string } | null | undefined;
  options: { id: string; name: string; detail?: string }[];
}

function PickerRow({
  icon,
  label,
  noneLabel,
  selected,
  options,
  onChange,
}: PickerRowProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function selectOption(id: string | null): void {
    setIsOpen(false);
    if (id !== (selected?.id ?? null)) onChange(id);
  }

  return (
    <>
      <ListRow
        title={selected?.name ?? noneLabel}
        subtitle={label}
        leading={<Icon name={icon} color="primary" />}
        onPress={openPicker}
      />
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <ListCard>
            <ListRow title={noneLabel} isSelected={!selected} onPress={() => selectOption(null)} />
            {options.slice(0, MAX_OPTION_COUNT).map(({ id, name, detail }) => (
              <ListRow
                key={id}
                title={name}
                subtitle={detail}
                isSelected={id === selected?.id}
                onPress={() => selectOption(id)}
              />
            ))}
          </ListCard>
        </Sheet>
      )}
    </>
  );
}

export function TripLinkRow({ record, onChange }: LinkRowProps): ReactElement {
  const activeTrip = useTrip(useActiveTrip((trip) => trip.id));
  const cursor = { timeMs: record.caughtAtMs + DAY_MS, id: '' };
  const endedTrips =
    useDatabaseQuery([TRIPS_KEY, 'before', cursor], (session) => listTrips(session, '', cursor)) ??
    [];
  return (
    <PickerRow
      icon="map-marker-path"
      label={t(activeTrip && activeTrip.id === record.tripId ? 'trips.current' : 'trips.title')}
      noneLabel={t('catches.noTrip')}
      selected={useTrip(record.tripId)}
      options={(activeTrip ? [activeTrip, ...endedTrips] : endedTrips).map(
        ({ id, name, startedAtMs }) => ({ id, name, detail: formatDateTime(startedAtMs) }),
      )}
      onChange={onChange}
    />
  );
}

export function SpotLinkRow({ record, onChange }: LinkRowProps): ReactElement {
  const position = getCatchPosition(record);
  const units = useUnits();
  const spots = useDatabaseQuery<SpotPin[]>([SPOTS_KEY, 'near', position], (session) =>
    position
      ? listNearbySpots(session, position, SPOT_SEARCH_RADIUS_M)
      : listSpots(session, '', null),
  );
  return (
    <PickerRow
      icon="map-marker-star"
      label={t('spots.categories.spot')}
      noneLabel={t('catches.noSpot')}
      selected={useSpot(record.waypointId)}
      options={(spots ?? []).map((spot) => ({
        ...spot,
        detail: position ? formatRange(getDistanceM(position, spot), units).text : undefined,
      }))}
      onChange={onChange}
    />
  );
}
