import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { PhotoFile } from '../device';

/** The server keeps no more of a document than this. */
const MAX_SIDE_PX = 2048;
const JPEG_QUALITY = 0.8;
/** The two libraries write every photo to these folders of the app's cache, and delete none. */
const CACHE_FOLDERS = ['ImagePicker', 'ImageManipulator'];

/** Replaces the picker's copy of a photo with a JPEG that is small enough for a weak signal. */
export async function shrinkPhoto(pickedUri: string): Promise<PhotoFile> {
  const editor = ImageManipulator.manipulate(pickedUri);
  const whole = await editor.renderAsync();
  if (Math.max(whole.width, whole.height) > MAX_SIDE_PX) {
    editor.resize(whole.width > whole.height ? { width: MAX_SIDE_PX } : { height: MAX_SIDE_PX });
  }
  const shrunk = await editor.renderAsync();
  const { uri } = await shrunk.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });

  // A whole photo takes tens of megabytes, which a cheap phone cannot leave to garbage collection.
  [editor, whole, shrunk].forEach((bitmap) => bitmap.release());
  new File(pickedUri).delete();
  return { uri, type: 'image/jpeg' };
}

export function deletePhotoFiles(): void {
  for (const name of CACHE_FOLDERS) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}
