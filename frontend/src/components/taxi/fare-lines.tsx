import { formatRupees, type Bill, type TaxiTrip } from '@humraah/contract';
import type { ReactElement } from 'react';

import { Column, DetailRow, Divider, Notice } from '..';
import { t } from '../../i18n';
import { formatDistance, formatDuration } from '../../i18n/format';

/** What a trip costs: its bill once it is complete, its fee if it never ran, or else its estimate. */
export function FareLines({ trip }: { trip: TaxiTrip }): ReactElement {
  if (trip.bill) return <BillLines trip={trip} bill={trip.bill} />;

  if (trip.status === 'cancelled' || trip.status === 'no_driver') {
    const feePaise = trip.cancellation?.feePaise ?? 0;
    return feePaise > 0 ? (
      <DetailRow strong label={t('taxi.fare.fee')} value={formatRupees(feePaise)} />
    ) : (
      <DetailRow strong label={t('taxi.fare.total')} value={t('taxi.fare.noCharge')} />
    );
  }

  return (
    <Column gap="md">
      <DetailRow
        strong
        label={t('taxi.fare.estimate')}
        value={formatRupees(trip.fareEstimatePaise)}
      />
      <DuesLine duesPaise={trip.duesPaise} />
    </Column>
  );
}

export function DuesLine({ duesPaise }: { duesPaise: number }): ReactElement | null {
  if (duesPaise === 0) return null;
  return (
    <DetailRow
      label={t('taxi.fare.dues')}
      caption={t('taxi.fare.duesHint')}
      value={`+${formatRupees(duesPaise)}`}
      valueColor="warning"
    />
  );
}

/** The lines that add up to a completed trip's fare. */
export function listFareParts(
  trip: TaxiTrip,
  bill: Bill,
): { label: string; amountPaise: number }[] {
  const distance = formatDistance(trip.trackedDistanceM ?? trip.distanceM);
  const duration = formatDuration(trip.trackedDurationS ?? trip.durationS);
  const parts = [
    { label: t('taxi.fare.base'), amountPaise: bill.basePaise },
    { label: t('taxi.fare.distance', { distance }), amountPaise: bill.distancePaise },
    { label: t('taxi.fare.time', { duration }), amountPaise: bill.timePaise },
  ];
  if (bill.roundingPaise === 0) return parts;
  return [...parts, { label: t('taxi.fare.rounding'), amountPaise: bill.roundingPaise }];
}

function BillLines({ trip, bill }: { trip: TaxiTrip; bill: Bill }): ReactElement {
  const direction = bill.farePaise > trip.fareEstimatePaise ? 'higher' : 'lower';
  return (
    <Column gap="md">
      {listFareParts(trip, bill).map(({ label, amountPaise }) => (
        <DetailRow key={label} label={label} value={formatRupees(amountPaise)} />
      ))}
      <DuesLine duesPaise={bill.duesPaise} />
      <Divider />
      <DetailRow strong label={t('taxi.fare.total')} value={formatRupees(bill.totalPaise)} />
      {bill.difference && (
        <Notice
          title={t(`taxi.fare.${direction}`, { fare: formatRupees(trip.fareEstimatePaise) })}
          message={explainDifference(bill.difference)}
        />
      )}
      {bill.distanceSource === 'quote' && (
        <Notice tone="neutral" message={t('taxi.fare.fromQuote')} />
      )}
    </Column>
  );
}

/** "2 km longer (+₹20), 11 min longer (+₹11)" */
function explainDifference(difference: NonNullable<Bill['difference']>): string {
  const causes = [
    { size: formatDistance(Math.abs(difference.distanceM)), paise: difference.distancePaise },
    { size: formatDuration(Math.abs(difference.durationS)), paise: difference.timePaise },
  ];
  return causes
    .map(({ size, paise }) => ({ size, rupees: Math.round(paise / 100) }))
    .filter(({ rupees }) => rupees !== 0)
    .map(({ size, rupees }) =>
      t(rupees > 0 ? 'taxi.fare.longer' : 'taxi.fare.shorter', {
        size,
        amount: formatRupees(Math.abs(rupees) * 100),
      }),
    )
    .join(',\n');
}
