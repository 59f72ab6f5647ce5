import type { Card, PaymentMethod } from '@humraah/contract';
import type { LucideIcon } from 'lucide-react-native';
import Banknote from 'lucide-react-native/icons/banknote';
import CreditCard from 'lucide-react-native/icons/credit-card';
import QrCode from 'lucide-react-native/icons/qr-code';
import Wallet from 'lucide-react-native/icons/wallet';

export const METHOD_ICONS: Record<PaymentMethod, LucideIcon> = {
  cash: Banknote,
  card: CreditCard,
  upi: QrCode,
  wallet: Wallet,
};

export function nameCard({ brand, last4 }: Pick<Card, 'brand' | 'last4'>): string {
  return `${brand} •••• ${last4}`;
}
