import type { ReceiptMonth } from '@humraah/contract';
import Briefcase from 'lucide-react-native/icons/briefcase';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState, type ReactElement } from 'react';

import { api } from '@/api/api';
import { useIsOnline } from '@/api/connection';
import { useReceiptMonths } from '@/api/receipts';
import type { TripFilter } from '@/api/trips';
import {
  Button,
  Chip,
  ChipRow,
  MenuGroup,
  Notice,
  Row,
  Sheet,
  SwitchRow,
  Text,
} from '@/components';
import { CompanyRow } from '@/features/receipts/company-row';
import { useShareFile } from '@/features/receipts/use-share-file';
import { OfflineReason } from '@/features/server-data/offline-reason';
import { QueryView } from '@/features/server-data/query-view';
import { t } from '@/i18n';
import { formatMonthAndYear } from '@/i18n/format';
import { useStyles } from '../trips.style';

/** Opens the sheet that shares a month's receipts, starting from what the list is filtered by. */
export function ShareMonthButton({ filter }: { filter: TripFilter }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        variant="quiet"
        size="small"
        icon={ReceiptText}
        label={t('receipts.title')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} title={t('receipts.shareMonth')} onClose={() => setIsOpen(false)}>
        <LoadedMonths filter={filter} />
      </Sheet>
    </>
  );
}

function LoadedMonths({ filter }: { filter: TripFilter }): ReactElement {
  return (
    <QueryView query={useReceiptMonths()}>
      {(months) => <ShareMonth months={months} filter={filter} />}
    </QueryView>
  );
}

interface ShareMonthProps {
  months: ReceiptMonth[];
  filter: TripFilter;
}

function ShareMonth({ months, filter }: ShareMonthProps): ReactElement {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const [chosenMonth, setChosenMonth] = useState(filter.month);
  const [tag, setTag] = useState(filter.tag);
  const share = useShareFile(api.getMonthOfReceipts);
  const month = chosenMonth ?? months[0]?.month;
  if (!month) return <Notice tone="neutral" message={t('receipts.noneYet')} />;

  const counts = months.find((each) => each.month === month);
  const count = (tag ? counts?.businessTrips : counts?.trips) ?? 0;
  return (
    <>
      <ChipRow>
        {months.map((each) => (
          <Chip
            key={each.month}
            label={formatMonthAndYear(each.month)}
            selected={each.month === month}
            onPress={() => setChosenMonth(each.month)}
          />
        ))}
      </ChipRow>
      <MenuGroup>
        <SwitchRow
          icon={Briefcase}
          tone="info"
          label={t('receipts.businessOnly')}
          value={tag === 'business'}
          onChange={(isOn) => setTag(isOn ? 'business' : undefined)}
          style={styles.switch}
        />
        <CompanyRow />
      </MenuGroup>
      <Text color="textSecondary" align="center">
        {t('receipts.countIn', { count, month: formatMonthAndYear(month) })}
      </Text>
      <OfflineReason />
      <Row gap="md">
        {(['csv', 'pdf'] as const).map((format) => (
          <Button
            key={format}
            grow
            variant={format === 'pdf' ? 'primary' : 'secondary'}
            label={t(`receipts.shareAs.${format}`)}
            disabled={count === 0 || !isOnline}
            loading={share.isPending && share.variables.format === format}
            onPress={() => share.mutate({ month, format, tag })}
          />
        ))}
      </Row>
    </>
  );
}
