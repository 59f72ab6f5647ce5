import type { DocType, VerificationStatus } from '@humraah/contract';
import type { LucideIcon } from 'lucide-react-native';
import FileText from 'lucide-react-native/icons/file-text';
import IdCard from 'lucide-react-native/icons/id-card';
import SquareUserRound from 'lucide-react-native/icons/square-user-round';

import type { Tone } from '@/theme';

export const DOCUMENT_ICONS: Record<DocType, LucideIcon> = {
  id: SquareUserRound,
  licence: IdCard,
  vehicle_rc: FileText,
};

export const STATUS_TONES: Record<VerificationStatus, Tone> = {
  none: 'neutral',
  pending: 'warning',
  approved: 'brand',
  rejected: 'danger',
};
