import * as ImagePicker from 'expo-image-picker';

import type { DevicePhotos, PhotoResult, PickedPhoto } from '../device';

const OPTIONS: ImagePicker.ImagePickerOptions = {
  mediaTypes: 'images',
  quality: 0.7,
  // Without this an iPhone hands over HEIC, which the server cannot read.
  preferredAssetRepresentationMode:
    ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

const PORTRAIT_OPTIONS: ImagePicker.ImagePickerOptions = {
  ...OPTIONS,
  cameraType: ImagePicker.CameraType.front,
  allowsEditing: true,
  aspect: [1, 1],
};

function toPhoto({ assets }: ImagePicker.ImagePickerResult): PickedPhoto | null {
  const asset = assets?.[0];
  if (!asset) return null;
  const file = { uri: asset.uri, name: 'photo', type: asset.mimeType ?? 'image/jpeg' };
  return {
    previewUri: asset.uri,
    // React Native streams a part described like this from disk. The web's types know only Blob.
    appendTo: (form, field) => form.append(field, file as unknown as Blob),
  };
}

function toResult(picked: ImagePicker.ImagePickerResult): PhotoResult {
  const photo = toPhoto(picked);
  return photo ? { status: 'picked', photo } : { status: 'cancelled' };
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
      return toResult(await ImagePicker.launchImageLibraryAsync(options));
    } catch {
      return { status: 'unavailable' };
    }
  },

  async takePending() {
    const pending = await ImagePicker.getPendingResultAsync().catch(() => null);
    return pending && 'assets' in pending ? toPhoto(pending) : null;
  },
};
