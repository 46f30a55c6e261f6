/** The platform's picker. It is open while mounted, and ends with `onConfirm` or `onCancel`. */
export interface DateTimePickerProps {
  title: string;
  mode: 'date' | 'time';
  /** YYYY-MM-DD in `date` mode, HH:mm in `time` mode. */
  value: string;
  /** YYYY-MM-DD. */
  minimumDate?: string;
  onConfirm(value: string): void;
  onCancel(): void;
}
