import { formatRupees, wordBillLines, type Bill, type TaxiTrip } from '@humraah/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { serverNow } from '@/clock/server-clock';
import { Column, DetailRow, Divider, Notice } from '@/components';
import { getLanguage, t } from '@/i18n';
import { formatDistance, formatDuration } from '@/i18n/format';

/** Shows a completed trip's bill, a cancelled trip's fee, or any other trip's estimate. */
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

function BillLines({ trip, bill }: { trip: TaxiTrip; bill: Bill }): ReactElement {
  const navigation = useNavigation();
  const lines = wordBillLines(getLanguage(), trip, bill, serverNow());
  const direction = bill.farePaise > trip.fareEstimatePaise ? 'higher' : 'lower';
  const quoted = formatRupees(trip.fareEstimatePaise);
  // With no route recorded, a trip that was quicker than its quote is billed a share of the distance.
  const estimatedFrom = trip.trackedDistanceM === trip.distanceM ? 'fromQuote' : 'fromTime';

  function reportFare(): void {
    const text = t('money.bill.reportText', { quoted, billed: formatRupees(bill.farePaise) });
    navigation.navigate('ReportProblem', { tripRef: trip.id, topic: 'fare', text });
  }

  return (
    <Column gap="md">
      {lines.map(({ label, caption, amountPaise }, idx) => (
        <DetailRow key={idx} label={label} caption={caption} value={formatRupees(amountPaise)} />
      ))}
      <Divider />
      <DetailRow strong label={t('taxi.fare.total')} value={formatRupees(bill.totalPaise)} />
      {bill.difference && (
        <Notice
          title={t(`taxi.fare.${direction}`, { fare: quoted })}
          message={explainDifference(bill.difference)}
          action={{ label: t('money.bill.report'), onPress: reportFare }}
        />
      )}
      {bill.distanceSource === 'quote' && (
        <Notice tone="neutral" message={t(`taxi.fare.${estimatedFrom}`)} />
      )}
    </Column>
  );
}

/** Returns text such as "2 km longer (+₹20), 11 min longer (+₹11)". */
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
