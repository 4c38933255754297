import { delay, range } from 'es-toolkit';

import { createLocalFile } from '@/services/localFiles';
import { USER_ID } from '@test/fixtures/users';
import { advanceTime, renderScreen } from '@test/renderScreen';

import { useUploadPhotos } from './useFormFiles';

const UPLOAD_DURATION_MS = 1000;
const PICKED_PHOTO = { uri: 'file:///photo.jpg', fileName: 'photo.jpg', mimeType: 'image/jpeg' };

async function prepareUpload(photoCount) {
  const captureHook = jest.fn(() => null);
  const Screen = () => captureHook(useUploadPhotos());
  const stubs = { 'POST /media': () => delay(UPLOAD_DURATION_MS).then(() => ({ key: 'new-key' })) };
  const { api, adapters } = await renderScreen(Screen, { stubs });
  const photos = await Promise.all(
    range(photoCount).map(() => createLocalFile(adapters.fileStorage, USER_ID, PICKED_PHOTO)),
  );
  return { api, photos, uploadPhotos: captureHook.mock.lastCall[0] };
}

it('uploads one photo at a time', async () => {
  const { api, photos, uploadPhotos } = await prepareUpload(6);

  void uploadPhotos(photos);
  await advanceTime(1.5 * UPLOAD_DURATION_MS);

  expect(api.listRequests('POST /media')).toHaveLength(2);
});

it('resolves to the keys of new and stored photos in order', async () => {
  const { photos, uploadPhotos } = await prepareUpload(1);

  const keys = uploadPhotos([...photos, 'stored-key']);
  await advanceTime(2 * UPLOAD_DURATION_MS);

  expect(await keys).toEqual(['new-key', 'stored-key']);
});
