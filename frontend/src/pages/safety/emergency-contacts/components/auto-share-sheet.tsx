import { AUTO_SHARE_CHOICES, type AutoShare, type EmergencyContact } from '@humraah/contract';
import type { LucideIcon } from 'lucide-react-native';
import Moon from 'lucide-react-native/icons/moon';
import Route from 'lucide-react-native/icons/route';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactElement } from 'react';

import { api } from '@/api/api';
import { useAction } from '@/api/use-action';
import { ChoiceRow, Column, Sheet } from '@/components';
import { t } from '@/i18n';

export const AUTO_SHARE_ICONS: Record<AutoShare, LucideIcon> = {
  never: Siren,
  night: Moon,
  always: Route,
};

interface AutoShareSheetProps {
  contact: EmergencyContact;
  onClose: () => void;
}

export function AutoShareSheet({ contact, onClose }: AutoShareSheetProps): ReactElement {
  const choose = useAction(
    (autoShare: AutoShare) => api.changeContact({ id: contact.id, autoShare }),
    { onSuccess: onClose },
  );
  const shown = choose.isPending ? choose.variables : contact.autoShare;

  return (
    <Sheet
      visible
      title={t('sos.autoShare.title', { name: contact.name })}
      subtitle={t('sos.autoShare.hint')}
      onClose={onClose}
    >
      <Column gap="sm" role="radiogroup">
        {AUTO_SHARE_CHOICES.map((choice) => (
          <ChoiceRow
            key={choice}
            icon={AUTO_SHARE_ICONS[choice]}
            label={t(`sos.autoShare.${choice}.label`)}
            caption={t(`sos.autoShare.${choice}.caption`)}
            selected={choice === shown}
            onPress={() => choose.mutate(choice)}
          />
        ))}
      </Column>
    </Sheet>
  );
}
