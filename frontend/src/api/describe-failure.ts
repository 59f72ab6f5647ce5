import { showToast } from '@/components/toast';
import { device } from '@/device/current';
import { t } from '@/i18n';
import { openWallet } from '@/router/open-wallet';
import { isRefusal, NoAnswer, Refusal } from './api-error';

/** Words for the user. The text of an unexpected error is for us, and never shown. */
export function describeFailure(error: unknown): string {
  if (error instanceof Refusal) return error.message;
  if (error instanceof NoAnswer) return error.explanation ?? t(`shell.failure.${error.reason}`);
  return t('shell.failure.unexpected');
}

export function showFailure(error: unknown): void {
  const isExpected = error instanceof Refusal || error instanceof NoAnswer;
  if (!isExpected) device().crashReports.capture(error);
  const action = isRefusal(error, 'dues_over_limit')
    ? { label: t('money.payDues'), onPress: openWallet }
    : undefined;
  showToast(describeFailure(error), { kind: 'error', action });
}
