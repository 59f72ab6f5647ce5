/** The picker opens when it is mounted. Unmount it in `onConfirm` and `onCancel`. */
export interface DateTimePickerProps {
  /** `date` keeps the value's time of day and `time` keeps its day, both by India's clock. */
  mode: 'date' | 'time' | 'datetime';
  value: Date;
  /** Android's clock face ignores the limits, so check the result too. */
  minimumDate?: Date;
  maximumDate?: Date;
  title: string;
  confirmLabel: string;
  cancelLabel: string;
  /** Pass the app's language, such as `hi`. Android's dialogs always follow the phone's. */
  language?: string;
  onConfirm(value: Date): void;
  onCancel(): void;
}
