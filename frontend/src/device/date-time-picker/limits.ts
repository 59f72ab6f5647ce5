import type { DateTimePickerProps } from '../device';

/** The system's own pickers resolve this name, so Hermes's patchy zone support plays no part. */
export const INDIA_TIME_ZONE = 'Asia/Kolkata';

/** A picker shows the nearest allowed time, so that is what confirming it untouched must give. */
export function getStartingValue({ value, minimumDate, maximumDate }: DateTimePickerProps): Date {
  if (minimumDate && value < minimumDate) return minimumDate;
  if (maximumDate && value > maximumDate) return maximumDate;
  return value;
}
