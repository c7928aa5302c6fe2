import type { ReactElement } from 'react';

import { fromWallClock, toWallClock } from '../src/lib/timeZone';
import type { DatePickerProps } from '../src/services/datePicker';

export function BrowserDatePicker({
  mode,
  valueMs,
  isEmpty,
  onChange,
}: DatePickerProps): ReactElement {
  const [date, time] = toWallClock(valueMs).toISOString().slice(0, 16).split('T');
  return (
    <input
      className="date-picker"
      aria-label="Date picker"
      type={mode}
      defaultValue={isEmpty ? '' : { date, time }[mode]}
      onChange={({ target: { value } }) => {
        const wallClockMs = Date.parse(mode === 'date' ? `${value}T${time}Z` : `${date}T${value}Z`);
        if (wallClockMs > 0) onChange(fromWallClock(wallClockMs));
      }}
    />
  );
}
