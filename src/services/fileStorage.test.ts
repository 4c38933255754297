import { File, Paths } from 'expo-file-system';

import { nativeFileStorage } from './fileStorage';

function importContent(path, content = 'content') {
  const temporaryFile = new File(Paths.cache, 'temporary');
  temporaryFile.write(content);
  return nativeFileStorage.importFile(temporaryFile.uri, path);
}

afterEach(() => nativeFileStorage.deleteDirectory('downloads'));

it('moves an imported file into the document directory', async () => {
  await importContent('downloads/a/rules.pdf');

  expect(await nativeFileStorage.getUri('downloads/a/rules.pdf')).toContain(Paths.document.uri);
});

it('lists nested files with relative paths and sizes', async () => {
  await importContent('downloads/a/rules.pdf', '123');

  expect(await nativeFileStorage.listFiles('downloads')).toEqual([
    { path: 'downloads/a/rules.pdf', sizeBytes: 3 },
  ]);
});

it('has no URI for a deleted file', async () => {
  await importContent('downloads/a/rules.pdf');

  await nativeFileStorage.deleteFile('downloads/a/rules.pdf');

  expect(await nativeFileStorage.getUri('downloads/a/rules.pdf')).toBeNull();
});

it('deletes the partial file of a failed download', async () => {
  const download = jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, file) => {
    file.write('partial');
    throw new Error('connection reset');
  });

  await expect(
    nativeFileStorage.downloadFile({ url: 'https://foyer.test/media/1' }),
  ).rejects.toThrow('connection reset');

  expect(download.mock.lastCall[1].exists).toBe(false);
});
