import { asyncNoop, noop } from 'es-toolkit';

import type { DeviceAdapters } from '@/services/adapters';
import { nativeDocumentPicker } from '@/services/documentPicker';
import { nativePhotoPicker } from '@/services/photoPicker';
import { nativeSystem } from '@/services/system';

import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserFileStorage, readBlob } from './browserFileStorage';
import { BrowserViewfinder } from './BrowserViewfinder';
import { logDeviceAction, readPreviewSetting } from './previewSettings';

function isCameraPermitted(): boolean {
  return readPreviewSetting('cameraPermission') !== 'denied';
}

async function saveAsDownload(path: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(await readBlob(path));
  link.download = path.slice(path.lastIndexOf('/') + 1);
  link.click();
}

export const browserDeviceAdapters: DeviceAdapters = {
  calendar: {
    addEvent: (event) => logDeviceAction('addCalendarEvent', event).then(() => 'opened'),
  },
  dateTimePicker: { isInline: true, Picker: BrowserDateTimePicker },
  // Expo's pickers open a file input in a browser.
  documentPicker: nativeDocumentPicker,
  photoPicker: {
    ...nativePhotoPicker,
    takePhoto: async () => (isCameraPermitted() ? nativePhotoPicker.pickPhotos(1) : 'denied'),
  },
  fileStorage: browserFileStorage,
  fileViewer: { openFile: saveAsDownload, shareFile: saveAsDownload },
  qrScanner: { requestPermission: async () => isCameraPermitted(), Viewfinder: BrowserViewfinder },
  secureStorage: {
    getItem: async (key) => localStorage.getItem(`secure.${key}`),
    setItem: async (key, value) => localStorage.setItem(`secure.${key}`, value),
    deleteItem: async (key) => localStorage.removeItem(`secure.${key}`),
  },
  system: {
    copyText: nativeSystem.copyText,
    openSettings: () => logDeviceAction('openSettings'),
    openUrl: (url) => logDeviceAction('openUrl', url),
    shareText: (text) => logDeviceAction('shareText', text),
    clearImageCache: asyncNoop,
    setAppearance: noop,
    moveScreenReaderFocus: noop,
    interceptBackButton: () => noop,
  },
};
