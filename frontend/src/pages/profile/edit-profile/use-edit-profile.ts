import { zodResolver } from '@hookform/resolvers/zod';
import { nameSchema, type User } from '@humraah/contract';
import { useNavigation, useRoute } from '@react-navigation/native';
import type { ImageSource } from 'expo-image';
import { useEffect, useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { z } from 'zod';

import { api, withPhoto } from '@/api/api';
import { photoSource } from '@/api/photo-source';
import { useAction } from '@/api/use-action';
import { showToast } from '@/components';
import { usePhotoDraft, type PhotoDraft } from '@/features/photos/use-photo-draft';
import { t } from '@/i18n';
import type { ScreenProps } from '@/router/routes';

const formSchema = z.object({ name: nameSchema });

interface ProfileForm {
  control: Control<{ name: string }>;
  draft: PhotoDraft;
  /** This previews the photo that the profile will have after saving. */
  portrait: ImageSource | null;
  removePortrait: () => void;
  hasUnsavedChanges: boolean;
  isSaving: boolean;
  submit: () => void;
}

export function useEditProfile(me: User): ProfileForm {
  const navigation = useNavigation();
  const { params } = useRoute<ScreenProps<'EditProfile'>['route']>();
  const draft = usePhotoDraft({ subject: 'portrait' }, params?.recoveredPhoto);
  const [keepsOldPhoto, setKeepsOldPhoto] = useState(true);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: me.name },
  });

  const save = useAction(async (changes: { name: string }) => {
    await api.updateMe(changes);
    if (draft.photo) await withPhoto(draft.photo).setPhoto({}, draft.trackUpload());
    else if (!keepsOldPhoto) await api.removePhoto();
  });

  // Navigating from an effect lets the unsaved-changes guard switch off first.
  useEffect(() => {
    if (!save.isSuccess) return;
    showToast(t('profile.edit.saved'), { kind: 'success' });
    navigation.goBack();
  }, [save.isSuccess, navigation]);

  const oldPhotoUrl = keepsOldPhoto ? me.photoUrl : null;
  const hasChanges = formState.isDirty || draft.photo !== null || oldPhotoUrl !== me.photoUrl;
  return {
    control,
    draft,
    portrait: draft.photo ? { uri: draft.photo.previewUri } : photoSource(oldPhotoUrl),
    removePortrait: () => {
      draft.discard();
      setKeepsOldPhoto(false);
    },
    hasUnsavedChanges: hasChanges && !save.isSuccess,
    isSaving: save.isPending,
    submit: handleSubmit((changes) => save.mutate(changes)),
  };
}
