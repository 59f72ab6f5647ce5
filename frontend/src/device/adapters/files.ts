import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { DeviceFiles } from '../device';

const FOLDER = 'SharedFiles';

export const files: DeviceFiles = {
  // The copy stays afterwards, because the chosen app may read it after the sheet has closed.
  async share({ name, mimeType, base64 }) {
    const file = new File(Paths.cache, FOLDER, name);
    file.create({ intermediates: true, overwrite: true });
    file.write(base64, { encoding: 'base64' });
    await shareAsync(file.uri, { mimeType });
  },

  async deleteShared() {
    const folder = new Directory(Paths.cache, FOLDER);
    if (folder.exists) folder.delete();
  },
};
