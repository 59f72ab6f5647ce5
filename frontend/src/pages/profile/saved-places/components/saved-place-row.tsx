import type { SavedPlace } from '@humraah/contract';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';

import { api } from '@/api/api';
import { useAction } from '@/api/use-action';
import { IconButton, MenuRow, showToast } from '@/components';
import { nameSavedPlace, SAVED_PLACE_ICONS } from '@/features/places/saved-place';
import { t } from '@/i18n';
import { PickupNoteButton } from './pickup-note-button';

interface SavedPlaceRowProps {
  saved: SavedPlace;
  onPress: () => void;
}

export function SavedPlaceRow({ saved, onPress }: SavedPlaceRowProps): ReactElement {
  const name = nameSavedPlace(saved);
  const restore = useAction(api.savePlace);
  const undo = { label: t('profile.places.undo'), onPress: () => restore.mutate(saved) };
  const remove = useAction(api.removeSavedPlace, {
    onSuccess: () => showToast(t('profile.places.removed', { name }), { action: undo }),
  });

  return (
    <>
      <MenuRow
        icon={SAVED_PLACE_ICONS[saved.kind]}
        label={name}
        caption={[saved.place.label, saved.place.area].filter(Boolean).join(', ')}
        onPress={onPress}
        action={
          <IconButton
            icon={Trash2}
            label={t('profile.places.remove', { name })}
            loading={remove.isPending}
            onPress={() => remove.mutate({ id: saved.id })}
          />
        }
      />
      <PickupNoteButton saved={saved} />
    </>
  );
}
