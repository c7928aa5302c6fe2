export interface DatePickerProps {
  /** The part of `valueMs` that the picker changes, in the phone's time zone. */
  mode: 'date' | 'time';
  valueMs: number;
  onChange: (valueMs: number) => void;
  /** Called by a picker that is a dialog when it closes. */
  onClose: () => void;
}
