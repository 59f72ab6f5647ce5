import { zodResolver } from '@hookform/resolvers/zod';
import { nameSchema, type User } from '@humraah/contract';
import { useNavigation, useRoute } from '@react-navigation/native';
import type { ImageSource } from 'expo-image';
import { useEffect, useRef, useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { z } from 'zod';

import { api, withPhoto } from '@/api/api';
import { describeFailure, showFailure } from '@/api/describe-failure';
import { setMe } from '@/api/me';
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
  const isPhotoSaved = useRef(false);
  const { control, handleSubmit, formState, setError } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: me.name },
  });

  async function savePhoto(): Promise<void> {
    const { photo } = draft;
    setMe(await (photo ? withPhoto(photo).setPhoto({}, draft.trackUpload()) : api.removePhoto()));
    draft.discard();
    setKeepsOldPhoto(true);
    isPhotoSaved.current = true;
  }

  async function saveChanges(changes: { name: string }): Promise<void> {
    isPhotoSaved.current = false;
    // The photo goes first. It is the likelier to fail, and a new name costs the verified tick.
    if (draft.photo || !keepsOldPhoto) await savePhoto();
    if (changes.name !== me.name) await api.updateMe(changes);
  }

  function explainFailure(error: Error): void {
    if (!isPhotoSaved.current) return showFailure(error);
    setError('name', { message: `${t('profile.edit.onlyPhotoSaved')} ${describeFailure(error)}` });
  }

  const save = useAction(saveChanges, { onError: explainFailure });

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
