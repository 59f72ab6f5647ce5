import { formatRupees, type StopsQuote, type TaxiTrip } from '@humraah/contract';
import type { ReactElement } from 'react';

import { isRefusal } from '@/api/api-error';
import { useRules } from '@/api/config';
import { describeFailure } from '@/api/describe-failure';
import { Button, DetailRow, Notice, ScrollIntoView } from '@/components';
import { TollsNote } from '@/features/taxi/tolls-note';
import { t } from '@/i18n';
import { formatDistance, formatDuration } from '@/i18n/format';
import type { ChangeStopsState } from '../use-change-stops';

export function ChangeFooter({
  trip,
  page,
}: {
  trip: TaxiTrip;
  page: ChangeStopsState;
}): ReactElement {
  const { quote } = page;
  return (
    <>
      {quote && (
        <DetailRow
          strong
          label={t('stopChanges.newEstimate')}
          caption={t('stopChanges.was', {
            fare: formatRupees(trip.fareEstimatePaise),
            distance: formatDistance(quote.distanceM),
          })}
          value={formatRupees(quote.fareEstimatePaise)}
        />
      )}
      {quote && <TollsNote quote={quote} />}
      <Button
        label={nameConfirmation(quote)}
        disabled={!quote || !page.isOnline || page.payment.shortByPaise > 0}
        loading={page.isSaving || page.query.isLoading}
        onPress={page.save}
      />
    </>
  );
}

function nameConfirmation(quote: StopsQuote | undefined): string {
  if (!quote) return t('stopChanges.confirmUnpriced');
  const fare = formatRupees(quote.fareEstimatePaise);
  return t(quote.mustDriverAgree ? 'stopChanges.ask' : 'stopChanges.confirm', { fare });
}

/** Says what stands between the rider and the new route, if anything does. */
export function ChangeNotice({ page }: { page: ChangeStopsState }): ReactElement | null {
  const notice = chooseNotice(page, useRules().taxi.driverAgreesWithinS);
  return notice && <ScrollIntoView>{notice}</ScrollIntoView>;
}

function chooseNotice(page: ChangeStopsState, agreesWithinS: number): ReactElement | null {
  const { query, quote, payment } = page;
  if (!page.isOnline) return <Notice tone="neutral" message={t('stopChanges.offline')} />;
  if (page.isChanged && query.error) {
    const retry = { label: t('common.tryAgain'), onPress: () => void query.refetch() };
    const action = isRefusal(query.error) ? undefined : retry;
    return <Notice tone="danger" message={describeFailure(query.error)} action={action} />;
  }
  if (payment.shortByPaise > 0) {
    return (
      <Notice
        tone="warning"
        message={t('money.choice.short', { amount: formatRupees(payment.shortByPaise) })}
        action={{
          label: t('money.topUpBy', { amount: formatRupees(payment.topUpPaise) }),
          onPress: payment.topUp,
        }}
      />
    );
  }
  if (!quote?.mustDriverAgree) return null;
  return (
    <Notice message={t('stopChanges.mustAgree', { duration: formatDuration(agreesWithinS) })} />
  );
}
