import type { PhotoFile, PickedPhoto } from './types/photos';

export function photoFromFile({ uri, type }: PhotoFile): PickedPhoto {
  const part = { uri, name: 'photo', type };
  return {
    previewUri: uri,
    // React Native streams a part described like this from disk. The web's types know only Blob.
    appendTo: (form, field) => form.append(field, part as unknown as Blob),
  };
}
