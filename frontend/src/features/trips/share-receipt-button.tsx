import {
  formatPlate,
  formatRupees,
  type Payment,
  type Place,
  type Vehicle,
} from '@humraah/contract';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';

import { Button } from '@/components';
import { showFailure } from '@/api/describe-failure';
import { device } from '@/device/current';
import { t } from '@/i18n';
import { formatFullDate, formatTime } from '@/i18n/format';
import { describeVehicle } from './names';

const REFERENCE_LENGTH = 8;

interface Line {
  label: string;
  amountPaise: number;
}

interface Receipt {
  id: string;
  at: string;
  stops: Place[];
  lines: Line[];
  totalPaise: number;
  payments: Payment[];
  driverName?: string;
  vehicle: Vehicle | null;
}

export function ShareReceiptButton({ receipt }: { receipt: Receipt }): ReactElement {
  return (
    <Button
      variant="secondary"
      icon={ReceiptText}
      label={t('trips.receipt.share')}
      onPress={() => void device().links.share(formatReceipt(receipt)).catch(showFailure)}
    />
  );
}

function formatReceipt(receipt: Receipt): string {
  const { id, at, stops, lines, totalPaise, payments, driverName, vehicle } = receipt;
  const paragraphs = [
    [t('trips.receipt.title'), `${formatFullDate(at)}, ${formatTime(at)}`],
    [
      stops.map(({ label }) => label).join(' → '),
      driverName && t('trips.receipt.drivenBy', { name: driverName }),
      vehicle && `${describeVehicle(vehicle)}, ${formatPlate(vehicle.plate)}`,
    ],
    [...lines, { label: t('trips.receipt.total'), amountPaise: totalPaise }].map(formatLine),
    payments.flatMap(listPaymentLines).map(formatLine),
    [t('trips.receipt.reference', { reference: id.slice(0, REFERENCE_LENGTH).toUpperCase() })],
  ];
  return paragraphs
    .map((paragraph) => paragraph.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}

function formatLine({ label, amountPaise }: Line): string {
  return `${label}: ${formatRupees(amountPaise)}`;
}

function listPaymentLines({ status, method, amountPaise, refundedPaise }: Payment): Line[] {
  if (status === 'failed') return [];
  if (status === 'pending') return [{ label: t('trips.receipt.unpaid'), amountPaise }];

  const label = t('trips.receipt.paid', { method: t(`common.paymentMethod.${method}`) });
  const refund = { label: t('trips.receipt.refunded'), amountPaise: refundedPaise };
  return refundedPaise > 0 ? [{ label, amountPaise }, refund] : [{ label, amountPaise }];
}
