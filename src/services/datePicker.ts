export interface DatePickerProps {
  /** The part of `valueMs` that the picker changes, in the phone's time zone. */
  mode: 'date' | 'time';
  valueMs: number;
  /** True when the field has no value yet, and `valueMs` is only where the picker opens. */
  isEmpty: boolean;
  onChange: (valueMs: number) => void;
  /** Called by a picker that is a dialog when it closes. */
  onClose: () => void;
}
