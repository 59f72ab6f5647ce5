import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactElement } from 'react';

import { Notice } from '@/components/notice';
import { device } from '@/device/current';
import { t } from '@/i18n';
import type { PhotoProblem } from './use-photo-draft';

export function PhotoProblemNotice({ problem }: { problem: PhotoProblem }): ReactElement {
  const openSettings = {
    label: t('common.openSettings'),
    onPress: () => device().links.openSettings(),
  };
  return (
    <Notice
      tone="warning"
      icon={CameraOff}
      message={t(`profile.photo.${problem}`)}
      action={problem === 'blocked' ? openSettings : undefined}
    />
  );
}
