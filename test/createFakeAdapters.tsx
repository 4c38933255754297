import type { ReactElement } from 'react';
import { TextInput } from 'react-native';

import type { Adapters } from '@/services/adapters';
import type { DateTimePickerProps } from '@/services/dateTimePicker';
import type { PickedFile } from '@/services/documentPicker';
import type { FileStorage, StoredFile } from '@/services/fileStorage';
import type { QrViewfinderProps } from '@/services/qrScanner';

import { createFakePushNotifications } from './createFakePushNotifications';

/** The size of every picked or downloaded file. */
export const FAKE_FILE_BYTES = 2048;

const PICKED_PHOTO: PickedFile = {
  uri: 'file:///cache/photo.jpg',
  fileName: 'photo.jpg',
  mimeType: 'image/jpeg',
};
const PICKED_DOCUMENT: PickedFile = {
  uri: 'file:///cache/schedule.pdf',
  fileName: 'Schedule.pdf',
  mimeType: 'application/pdf',
};

/** Takes an ISO 8601 instant as text. */
function FakePicker({ onChange }: DateTimePickerProps): ReactElement {
  return (
    <TextInput aria-label="Picked instant" onChangeText={(text) => onChange(new Date(text))} />
  );
}

function FakeViewfinder({ onScan }: QrViewfinderProps): ReactElement {
  return <TextInput aria-label="QR code content" onChangeText={onScan} />;
}

function createFakeFileStorage(): FileStorage {
  const paths = new Set<string>();
  const listFiles = (directory: string): StoredFile[] =>
    [...paths]
      .filter((path) => path.startsWith(`${directory}/`))
      .map((path) => ({ path, sizeBytes: FAKE_FILE_BYTES }));

  return {
    importFile: jest.fn(async (_temporaryUri, path) => {
      paths.add(path);
      return { path, sizeBytes: FAKE_FILE_BYTES };
    }),
    downloadFile: jest
      .fn()
      .mockResolvedValue({ uri: 'file:///cache/download', sizeBytes: FAKE_FILE_BYTES }),
    getUri: async (path) => (paths.has(path) ? `file:///documents/${path}` : null),
    createFormPart: async (path) => new Blob([path]),
    listFiles: async (directory) => listFiles(directory),
    deleteFile: async (path) => void paths.delete(path),
    deleteDirectory: async (directory) =>
      listFiles(directory).forEach(({ path }) => paths.delete(path)),
  };
}

/** Returns adapters that succeed. Their methods are Jest mocks, and their storage is in memory. */
export function createFakeAdapters(): Adapters {
  const secureItems = new Map<string, string>();
  const createAction = (): jest.Mock => jest.fn().mockResolvedValue(undefined);
  return {
    calendar: { addEvent: jest.fn().mockResolvedValue('opened') },
    crashReporter: { setUserId: jest.fn(), recordError: jest.fn() },
    dateTimePicker: { isInline: false, Picker: FakePicker },
    documentPicker: { pickDocuments: jest.fn().mockResolvedValue([PICKED_DOCUMENT]) },
    fileStorage: createFakeFileStorage(),
    fileViewer: { openFile: createAction(), shareFile: createAction() },
    photoPicker: {
      takePhoto: jest.fn().mockResolvedValue([PICKED_PHOTO]),
      pickPhotos: jest.fn().mockResolvedValue([PICKED_PHOTO, PICKED_PHOTO]),
      recoverPendingPhotos: jest.fn().mockResolvedValue([]),
    },
    pushNotifications: createFakePushNotifications(),
    qrScanner: { requestPermission: jest.fn().mockResolvedValue(true), Viewfinder: FakeViewfinder },
    secureStorage: {
      getItem: jest.fn(async (key) => secureItems.get(key) ?? null),
      setItem: async (key, value) => void secureItems.set(key, value),
      deleteItem: async (key) => void secureItems.delete(key),
    },
    system: {
      openSettings: createAction(),
      openUrl: createAction(),
      copyText: createAction(),
      shareText: createAction(),
      clearImageCache: createAction(),
      setAppearance: jest.fn(),
      moveScreenReaderFocus: jest.fn(),
      interceptBackButton: jest.fn(() => jest.fn()),
    },
  };
}
