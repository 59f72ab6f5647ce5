import { formatRupees } from '@humraah/contract';
import IndianRupee from 'lucide-react-native/icons/indian-rupee';
import QrCode from 'lucide-react-native/icons/qr-code';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState, type ReactElement, type ReactNode } from 'react';

import { Button, MenuGroup, MenuRow, Sheet, Text } from '@/components';
import { t } from '@/i18n';

import type { UpiRequest } from './upi-link';
import { UpiRequestQr } from './upi-qr';

/**
 * Explains how to pay a person by their QR code. The UPI app must do the scanning, because a code
 * that this app scanned would reach the bank as the same link that it refuses.
 */
export function ScanTheirQrButton({ request }: { request: UpiRequest }): ReactElement {
  const values = { name: request.name, amount: formatRupees(request.amountPaise) };
  return (
    <SheetButton label={t('money.upi.scan.title')}>
      <Text color="textSecondary">{t('money.upi.scan.why')}</Text>
      <MenuGroup>
        <MenuRow
          icon={QrCode}
          label={t('money.upi.scan.ask', values)}
          caption={t('money.upi.scan.askHint')}
        />
        <MenuRow icon={ScanLine} label={t('money.upi.scan.scan')} />
        <MenuRow icon={IndianRupee} label={t('money.upi.scan.pay', values)} />
      </MenuGroup>
    </SheetButton>
  );
}

/** Shows the operator's QR code, for a user whose UPI app is on another phone. */
export function ShowQrButton({ request }: { request: UpiRequest }): ReactElement {
  return (
    <SheetButton label={t('money.collect.showQr')}>
      <UpiRequestQr request={request} caption={t('money.upi.scanFromAnother')} />
    </SheetButton>
  );
}

function SheetButton({ label, children }: { label: string; children: ReactNode }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button grow variant="secondary" size="small" label={label} onPress={() => setIsOpen(true)} />
      <Sheet visible={isOpen} title={label} onClose={() => setIsOpen(false)}>
        {children}
      </Sheet>
    </>
  );
}
