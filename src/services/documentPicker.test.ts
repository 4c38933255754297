import { getDocumentAsync } from 'expo-document-picker';

import { nativeDocumentPicker } from './documentPicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

it('gives a file of unknown type a generic MIME type', async () => {
  getDocumentAsync.mockResolvedValue({
    assets: [{ uri: 'file:///cache/1', name: 'Übersicht.csv' }],
  });

  expect(await nativeDocumentPicker.pickDocuments({ multiple: false })).toEqual([
    { uri: 'file:///cache/1', fileName: 'Übersicht.csv', mimeType: 'application/octet-stream' },
  ]);
});

it('returns no files when the picker is cancelled', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await nativeDocumentPicker.pickDocuments({ multiple: true })).toEqual([]);
});
