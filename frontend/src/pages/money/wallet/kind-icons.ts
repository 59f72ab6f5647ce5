import type { Payment } from '@humraah/contract';
import type { LucideIcon } from 'lucide-react-native';
import Archive from 'lucide-react-native/icons/archive';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import CircleX from 'lucide-react-native/icons/circle-x';
import Percent from 'lucide-react-native/icons/percent';
import Plus from 'lucide-react-native/icons/plus';
import Ticket from 'lucide-react-native/icons/ticket';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Users from 'lucide-react-native/icons/users';

export const KIND_ICONS: Record<Payment['kind'], LucideIcon> = {
  fare: CarTaxiFront,
  tolls: Ticket,
  cancellation_fee: CircleX,
  seat: Users,
  commission: Percent,
  handover: ArrowLeftRight,
  repayment: Undo2,
  topup: Plus,
  earlier_debt: Archive,
};
