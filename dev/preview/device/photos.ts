import type { DevicePhotos } from '@humraah/frontend/src/device/device';

import { requestPermission } from './phone-store';

function chooseFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

export const photos: DevicePhotos = {
  async pick(source) {
    const status = source === 'camera' ? requestPermission('camera') : 'granted';
    if (status === 'denied' || status === 'blocked') return { status };

    const file = await chooseFile();
    if (!file) return { status: 'cancelled' };
    return {
      status: 'picked',
      photo: {
        previewUri: URL.createObjectURL(file),
        appendTo: (form, field) => form.append(field, file),
      },
    };
  },
  takePending: async () => null,
  // A browser makes no copy of a chosen file.
  deleteAll() {},
};
