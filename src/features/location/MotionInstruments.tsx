import type { ComponentProps, ReactElement } from 'react';

import { getCourseDeg } from './gpsStatus';
import { useFreshFix } from './useLocation';
import { formatBearing, formatSpeed } from '../../i18n/formatQuantity';
import { t } from '../../i18n/translate';
import { Instrument } from '../../ui/Instrument';
import { useSetting } from '../settings/settingsStore';

export type LiveInstrumentProps = Omit<ComponentProps<typeof Instrument>, 'label' | 'quantity'>;

export function SpeedInstrument(props: LiveInstrumentProps): ReactElement {
  const speed = formatSpeed(useFreshFix('boat')?.speedMs ?? null, useSetting('speedUnit'));
  return <Instrument label={t('instruments.speed')} quantity={speed} {...props} />;
}

export function HeadingInstrument(props: LiveInstrumentProps): ReactElement {
  const heading = formatBearing(getCourseDeg(useFreshFix('boat')));
  return <Instrument label={t('instruments.heading')} quantity={heading} {...props} />;
}
