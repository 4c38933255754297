import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { nativePhotoPicker } from './photoPicker';

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const PICKER_RESULT = { assets: [{ uri: 'file:///cache/photo.heic' }] };

function setPermissions(granted) {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted });
  ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted });
}

function stubCameraPhoto(width, height) {
  const saveAsync = async ({ format }) => ({ uri: `file:///cache/converted.${format}` });
  const release = jest.fn();
  const renderAsync = async () => ({ width, height, saveAsync, release });
  const context = { resize: jest.fn(), renderAsync, release };
  ImageManipulator.manipulate.mockReturnValue(context);
  ImagePicker.launchCameraAsync.mockResolvedValue(PICKER_RESULT);
  setPermissions(true);
  return context;
}

it.each([
  [4000, 3000, [[{ width: 2048 }]]],
  [3000, 4000, [[{ height: 2048 }]]],
  [2048, 1000, []],
])('limits a photo of %i by %i to 2048 pixels', async (width, height, expectedCalls) => {
  const context = stubCameraPhoto(width, height);

  await nativePhotoPicker.takePhoto();

  expect(context.resize.mock.calls).toEqual(expectedCalls);
});

it('re-encodes a small photo as JPEG', async () => {
  stubCameraPhoto(640, 480);

  expect(await nativePhotoPicker.takePhoto()).toMatchObject([
    { uri: 'file:///cache/converted.jpeg' },
  ]);
});

it('releases the context and both of its bitmaps', async () => {
  const { release } = stubCameraPhoto(4000, 3000);

  await nativePhotoPicker.takePhoto();

  expect(new Set(release.mock.contexts).size).toBe(3);
});

it.each(['takePhoto', 'pickPhotos'])('%s reports a denied permission', async (method) => {
  setPermissions(false);

  expect(await nativePhotoPicker[method](1)).toBe('denied');
});

it('returns no photos when the gallery is cancelled', async () => {
  setPermissions(true);
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await nativePhotoPicker.pickPhotos(3)).toEqual([]);
});

it.each([
  [PICKER_RESULT, 1],
  [{ code: 'ERR_FAILED' }, 0],
  [null, 0],
])('recovers the pending result %j as %i photos', async (result, expectedCount) => {
  stubCameraPhoto(640, 480);
  ImagePicker.getPendingResultAsync.mockResolvedValue(result);

  expect(await nativePhotoPicker.recoverPendingPhotos()).toHaveLength(expectedCount);
});
