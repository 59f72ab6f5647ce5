import { showToast } from '../components/toast';
import { device } from '../device/current';
import { t } from '../i18n';
import { NoAnswer, Refusal } from './api-error';

/** Words for the user. The text of an unexpected error is for us, and never shown. */
export function describeFailure(error: unknown): string {
  if (error instanceof Refusal) return error.message;
  if (error instanceof NoAnswer) return error.explanation ?? t(`shell.failure.${error.reason}`);
  return t('shell.failure.unexpected');
}

export function showFailure(error: unknown): void {
  const isExpected = error instanceof Refusal || error instanceof NoAnswer;
  if (!isExpected) device().crashReports.capture(error);
  showToast(describeFailure(error), { kind: 'error' });
}
