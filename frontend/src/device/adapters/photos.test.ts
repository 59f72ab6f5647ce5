import { Directory, File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { photos } from './photos';

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-file-system', () => ({
  Directory: jest.fn(),
  File: jest.fn(),
  Paths: { cache: 'cache' },
}));

const native = jest.mocked(ImagePicker);
const licence = {
  canceled: false,
  assets: [{ uri: 'file:///licence.png', mimeType: 'image/png' }],
};

const editor = { renderAsync: jest.fn(), resize: jest.fn(), release: jest.fn() };
let deleted;

function givePhotoSize(width, height) {
  const saveAsync = async () => ({ uri: 'file:///small.jpg' });
  editor.renderAsync.mockResolvedValue({ width, height, saveAsync, release: jest.fn() });
}

function onDisk(...path) {
  return { exists: true, delete: () => deleted.push(path.join('/')) };
}

beforeEach(() => {
  jest.resetAllMocks();
  deleted = [];
  jest.mocked(File).mockImplementation(onDisk);
  jest.mocked(Directory).mockImplementation(onDisk);
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(editor);
  givePhotoSize(4000, 3000);
  native.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  native.launchCameraAsync.mockResolvedValue(licence);
  native.launchImageLibraryAsync.mockResolvedValue(licence);
});

it('adds the shrunken photo to an upload as a file on disk', async () => {
  const form = { append: jest.fn() };
  const { photo } = await photos.pick('camera', 'document');

  photo.appendTo(form, 'image');

  expect(form.append).toHaveBeenCalledWith('image', {
    uri: 'file:///small.jpg',
    name: 'photo',
    type: 'image/jpeg',
  });
});

it.each([
  [4000, 3000, [[{ width: 2048 }]]],
  [3000, 4000, [[{ height: 2048 }]]],
  [1600, 1200, []],
])('fits a photo of %i by %i into 2,048 pixels', async (width, height, resizes) => {
  givePhotoSize(width, height);

  await photos.pick('camera', 'document');

  expect(editor.resize.mock.calls).toEqual(resizes);
});

it('deletes the picker’s copy once it is shrunk', async () => {
  await photos.pick('library', 'document');

  expect(deleted).toEqual(['file:///licence.png']);
});

it('deletes the folders of both libraries', () => {
  photos.deleteAll();

  expect(deleted).toEqual(['cache/ImagePicker', 'cache/ImageManipulator']);
});

it.each([
  ['denied', true],
  ['blocked', false],
])('reports a %s camera as a result', async (status, canAskAgain) => {
  native.requestCameraPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain });

  expect(await photos.pick('camera', 'document')).toEqual({ status });
});

it('opens the library even when the camera is refused', async () => {
  native.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await photos.pick('library', 'document')).toMatchObject({ status: 'picked' });
});

it('asks the library for a common format', async () => {
  await photos.pick('library', 'document');

  expect(native.launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ preferredAssetRepresentationMode: 'compatible' }),
  );
});

it('takes a portrait square, with the front camera', async () => {
  await photos.pick('camera', 'portrait');

  expect(native.launchCameraAsync).toHaveBeenCalledWith(
    expect.objectContaining({ cameraType: 'front', allowsEditing: true, aspect: [1, 1] }),
  );
});

it('reports a change of mind as cancelled', async () => {
  native.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photos.pick('camera', 'document')).toEqual({ status: 'cancelled' });
});

it('reports a phone with no camera app', async () => {
  native.launchCameraAsync.mockRejectedValue(new Error('No activity to handle the intent'));

  expect(await photos.pick('camera', 'document')).toEqual({ status: 'unavailable' });
});

it('reports a library photo that cannot be shrunk', async () => {
  editor.renderAsync.mockRejectedValue(new Error('Could not load the image'));

  expect(await photos.pick('library', 'document')).toEqual({ status: 'unavailable' });
});

it('recovers the photo that was taken while Android had killed the app', async () => {
  native.getPendingResultAsync.mockResolvedValue(licence);

  expect(await photos.takePending()).toEqual({ uri: 'file:///small.jpg', type: 'image/jpeg' });
});

it.each([null, { code: 'ERR_FAILED', message: 'Failed' }])(
  'recovers nothing from %j',
  async (pending) => {
    native.getPendingResultAsync.mockResolvedValue(pending);

    expect(await photos.takePending()).toBeNull();
  },
);
