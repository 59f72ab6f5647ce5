import * as ImagePicker from 'expo-image-picker';

import type { DevicePhotos, PhotoFile, PhotoResult } from '../device';
import { photoFromFile } from '../photo-file';
import { deletePhotoFiles, shrinkPhoto } from './photo-files';

const OPTIONS: ImagePicker.ImagePickerOptions = {
  mediaTypes: 'images',
  // An iPhone then converts HEIC and RAW photos itself.
  preferredAssetRepresentationMode:
    ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

const PORTRAIT_OPTIONS: ImagePicker.ImagePickerOptions = {
  ...OPTIONS,
  cameraType: ImagePicker.CameraType.front,
  allowsEditing: true,
  aspect: [1, 1],
};

async function toFile({ assets }: ImagePicker.ImagePickerResult): Promise<PhotoFile | null> {
  const asset = assets?.[0];
  return asset ? shrinkPhoto(asset.uri) : null;
}

async function toResult(picked: ImagePicker.ImagePickerResult): Promise<PhotoResult> {
  const file = await toFile(picked);
  return file ? { status: 'picked', photo: photoFromFile(file) } : { status: 'cancelled' };
}

async function takePhoto(options: ImagePicker.ImagePickerOptions): Promise<PhotoResult> {
  const { granted, canAskAgain } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) return { status: canAskAgain ? 'denied' : 'blocked' };
  return toResult(await ImagePicker.launchCameraAsync(options));
}

export const photos: DevicePhotos = {
  async pick(source, subject) {
    const options = subject === 'portrait' ? PORTRAIT_OPTIONS : OPTIONS;
    try {
      if (source === 'camera') return await takePhoto(options);
      // The system's picker shares only the chosen photo, so it needs no permission.
      return await toResult(await ImagePicker.launchImageLibraryAsync(options));
    } catch {
      return { status: 'unavailable' };
    }
  },

  async takePending() {
    const pending = await ImagePicker.getPendingResultAsync().catch(() => null);
    return pending && 'assets' in pending ? toFile(pending).catch(() => null) : null;
  },

  deleteAll: deletePhotoFiles,
};
