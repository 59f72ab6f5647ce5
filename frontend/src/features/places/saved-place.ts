import type { SavedPlace } from '@humraah/contract';
import type { LucideIcon } from 'lucide-react-native';
import Briefcase from 'lucide-react-native/icons/briefcase';
import House from 'lucide-react-native/icons/house';
import Star from 'lucide-react-native/icons/star';

import { t } from '@/i18n';

export const SAVED_PLACE_ICONS: Record<SavedPlace['kind'], LucideIcon> = {
  home: House,
  work: Briefcase,
  other: Star,
};

export function nameSavedPlace({ kind, name, place }: SavedPlace): string {
  return kind === 'other' ? name || place.label : t(`places.${kind}`);
}
