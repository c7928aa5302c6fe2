import type { ReactElement } from 'react';

import { describeDue, type DueState } from './dueRules';
import type { MaintenanceEntry } from './maintenanceRepository';
import { formatCost, formatEngineHours } from '../../i18n/formatQuantity';
import { formatDate } from '../../i18n/formatTime';
import { joinDetails } from '../../i18n/translate';
import { fromCalendarDate } from '../../lib/calendarDate';
import type { Tone } from '../../theme/theme';
import { IconTile } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { StatusChip } from '../../ui/StatusChip';
import { Text } from '../../ui/Text';

const STATUS_TONES: Record<DueState['status'], Tone> = {
  overdue: 'error',
  upcoming: 'warning',
  later: 'primary',
};

interface MaintenanceRowProps {
  entry: MaintenanceEntry;
  due: DueState | undefined;
  /** Leaves out when the work was done and what it cost. */
  showsOnlyDue?: boolean;
  onPress: () => void;
}

export function MaintenanceRow({
  entry,
  due,
  showsOnlyDue,
  onPress,
}: MaintenanceRowProps): ReactElement {
  const { doneOn, engineHours, cost } = entry;
  const tone = STATUS_TONES[due?.status ?? 'later'];
  const history = joinDetails(
    formatDate(fromCalendarDate(doneOn), 'monthAndDay'),
    engineHours !== null && formatEngineHours(engineHours).text,
    cost !== null && formatCost(cost),
  );
  return (
    <ListRow
      title={entry.task}
      subtitle={showsOnlyDue ? describeDue(entry) : history}
      spokenDetails={due?.label}
      leading={<IconTile name="wrench" tone={tone} />}
      wideTrailing={due && due.status !== 'later' && <StatusChip label={due.label} tone={tone} />}
      onPress={onPress}
    >
      {due && !showsOnlyDue && <Text variant="captionStrong">{describeDue(entry)}</Text>}
    </ListRow>
  );
}
