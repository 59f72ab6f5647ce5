import * as ImagePicker from 'expo-image-picker';

import { photos } from './photos';

jest.mock('expo-image-picker');

const native = jest.mocked(ImagePicker);
const licence = {
  canceled: false,
  assets: [{ uri: 'file:///licence.png', mimeType: 'image/png' }],
};

beforeEach(() => {
  jest.resetAllMocks();
  native.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  native.launchCameraAsync.mockResolvedValue(licence);
  native.launchImageLibraryAsync.mockResolvedValue(licence);
});

it('adds a photo to an upload as a file on disk', async () => {
  const form = { append: jest.fn() };
  const { photo } = await photos.pick('camera', 'document');

  photo.appendTo(form, 'image');

  expect(form.append).toHaveBeenCalledWith('image', {
    uri: 'file:///licence.png',
    name: 'photo',
    type: 'image/png',
  });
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

it('asks the library for a format that the server can read', async () => {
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

it('recovers the photo that was taken while Android had killed the app', async () => {
  native.getPendingResultAsync.mockResolvedValue(licence);

  expect(await photos.takePending()).toEqual({ uri: 'file:///licence.png', type: 'image/png' });
});

it.each([null, { code: 'ERR_FAILED', message: 'Failed' }])(
  'recovers nothing from %j',
  async (pending) => {
    native.getPendingResultAsync.mockResolvedValue(pending);

    expect(await photos.takePending()).toBeNull();
  },
);
