import { showBanner } from '@humraah/dev-menu/banner';
import type { DeviceFiles } from '@humraah/frontend/src/device/device';

export const files: DeviceFiles = {
  async share({ name, mimeType, base64 }) {
    const link = document.createElement('a');
    link.href = `data:${mimeType};base64,${base64}`;
    link.download = name;
    link.click();
    showBanner({ title: 'Downloaded, where a phone would offer to share it', body: name });
  },
  deleteShared: async () => undefined,
};
