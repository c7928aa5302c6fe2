import type { ReactElement } from 'react';

import { formatTime } from '../../../i18n/formatTime';
import { t } from '../../../i18n/translate';
import type { TimeRange } from '../../../lib/time';
import { Icon, type IconName } from '../../../ui/Icon';
import { Row } from '../../../ui/Layout';
import { Caption } from '../../../ui/Text';
import { getDaylight, getMoonPhase } from '../sky';
import type { Station } from '../tideTypes';

function SkyFact({
  icon,
  name,
  text,
}: {
  icon: IconName;
  name: string;
  text: string;
}): ReactElement {
  return (
    <Row accessible role="group" aria-label={`${name} ${text}`} gap="xs">
      <Icon name={icon} color="onSurfaceVariant" size={18} />
      <Caption variant="captionStrong">{text}</Caption>
    </Row>
  );
}

export function SkyRow({ station, day }: { station: Station; day: TimeRange }): ReactElement {
  const daylight = getDaylight(station, day);
  const moonPhase = getMoonPhase(day);
  return (
    <Row justify="space-around" gap="sm" wrap>
      {typeof daylight === 'string' ? (
        <SkyFact icon="weather-sunset" name={t('sky.sun')} text={t(`sky.${daylight}`)} />
      ) : (
        <>
          <SkyFact
            icon="weather-sunset-up"
            name={t('sky.sunrise')}
            text={formatTime(daylight.startMs, station.timeZone).text}
          />
          <SkyFact
            icon="weather-sunset-down"
            name={t('sky.sunset')}
            text={formatTime(daylight.endMs, station.timeZone).text}
          />
        </>
      )}
      <SkyFact
        icon={`moon-${moonPhase}`}
        name={t('sky.moon')}
        text={t(`sky.phases.${moonPhase}`)}
      />
    </Row>
  );
}
