import { formatPhone, type User } from '@humraah/contract';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';

import { useMe } from '@/api/me';
import {
  Avatar,
  Button,
  Card,
  Column,
  FormTextField,
  MenuGroup,
  MenuRow,
  Row,
  Screen,
  Text,
} from '@/components';
import { UnsavedChanges } from '@/components/unsaved-changes';
import { PhotoProblemNotice } from '@/features/photos/photo-problem-notice';
import { UploadProgress } from '@/features/photos/upload-progress';
import { WaitingScreen } from '@/features/server-data/waiting-screen';
import { t } from '@/i18n';
import { useEditProfile } from './use-edit-profile';

export function EditProfilePage(): ReactElement {
  const me = useMe();
  if (me.data) return <Form me={me.data} />;
  return <WaitingScreen title={t('profile.edit.title')} query={me} />;
}

function Form({ me }: { me: User }): ReactElement {
  const { draft, ...form } = useEditProfile(me);
  const mayDrive = me.verificationStatus === 'approved';

  return (
    <Screen
      title={t('profile.edit.title')}
      footer={
        <>
          {form.isSaving && draft.photo && <UploadProgress progress={draft.progress} />}
          <Button label={t('common.save')} loading={form.isSaving} onPress={form.submit} />
        </>
      }
    >
      <Card>
        <Column gap="md" align="center">
          <Avatar name={me.name} source={form.portrait} size={112} square />
          <Text color="textSecondary" align="center">
            {t(mayDrive ? 'profile.edit.driverPhotoHint' : 'profile.edit.photoHint')}
          </Text>
          <Row gap="sm" justify="center" wrap>
            <Button
              variant="tonal"
              size="small"
              icon={Camera}
              label={t('profile.photo.take')}
              onPress={() => draft.pick('camera')}
            />
            <Button
              variant="tonal"
              size="small"
              icon={Images}
              label={t('profile.photo.choose')}
              onPress={() => draft.pick('library')}
            />
          </Row>
          {form.portrait && (
            <Button
              variant="quietDanger"
              size="small"
              label={t('profile.photo.remove')}
              onPress={form.removePortrait}
            />
          )}
        </Column>
      </Card>
      {draft.problem && <PhotoProblemNotice problem={draft.problem} />}

      <Card>
        <FormTextField
          control={form.control}
          name="name"
          label={t('profile.edit.name')}
          hint={t(me.idVerified ? 'profile.edit.verifiedNameHint' : 'profile.edit.nameHint')}
          autoCapitalize="words"
          autoComplete="name"
          autoCorrect={false}
          returnKeyType="done"
        />
      </Card>
      <MenuGroup>
        <MenuRow
          icon={Smartphone}
          tone="neutral"
          label={formatPhone(me.phone)}
          caption={t('profile.edit.phone')}
        />
      </MenuGroup>
      <UnsavedChanges exist={form.hasUnsavedChanges} />
    </Screen>
  );
}
