import { addIstDays, istMonth, istMonthSpan } from '@humraah/contract';
import { useState, type ReactElement } from 'react';

import { useReceiptMonths } from '@/api/receipts';
import { serverNow } from '@/clock/server-clock';
import { Chip, ChipGroup, Sheet } from '@/components';
import { t } from '@/i18n';
import { formatMonthAndYear } from '@/i18n/format';

const MIN_MONTHS = 12;

interface MonthChoiceProps {
  month: string | undefined;
  onChange: (month: string | undefined) => void;
}

export function MonthChip({ month, onChange }: MonthChoiceProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        dropdown
        label={month ? formatMonthAndYear(month) : t('receipts.month')}
        selected={month !== undefined}
        onPress={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} title={t('receipts.chooseMonth')} onClose={() => setIsOpen(false)}>
        <Months
          month={month}
          onChange={(chosen) => {
            setIsOpen(false);
            onChange(chosen);
          }}
        />
      </Sheet>
    </>
  );
}

function Months({ month, onChange }: MonthChoiceProps): ReactElement {
  const firstMonth = useReceiptMonths().data?.at(-1)?.month;
  return (
    <ChipGroup>
      {[undefined, ...listMonths(firstMonth)].map((each) => (
        <Chip
          key={each ?? 'all'}
          label={each ? formatMonthAndYear(each) : t('receipts.allMonths')}
          selected={each === month}
          onPress={() => onChange(each)}
        />
      ))}
    </ChipGroup>
  );
}

/** Goes back a year from this month, or further if the user's first receipt is older. */
function listMonths(firstMonth: string | undefined): string[] {
  const months: string[] = [];
  let month = istMonth(serverNow());
  while (months.length < MIN_MONTHS || (firstMonth && month >= firstMonth)) {
    months.push(month);
    month = istMonth(addIstDays(istMonthSpan(month).from, -1));
  }
  return months;
}
