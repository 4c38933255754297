import type { DeviceAdapters } from './adapters';
import { nativeCalendar } from './calendar';
import { nativeDateTimePicker } from './dateTimePicker';
import { nativeDocumentPicker } from './documentPicker';
import { nativeFileStorage } from './fileStorage';
import { nativeFileViewer } from './fileViewer';
import { nativePhotoPicker } from './photoPicker';
import { nativeQrScanner } from './qrScanner';
import { nativeSecureStorage } from './secureStorage';
import { nativeSystem } from './system';

export const nativeDeviceAdapters: DeviceAdapters = {
  calendar: nativeCalendar,
  dateTimePicker: nativeDateTimePicker,
  documentPicker: nativeDocumentPicker,
  fileStorage: nativeFileStorage,
  fileViewer: nativeFileViewer,
  photoPicker: nativePhotoPicker,
  qrScanner: nativeQrScanner,
  secureStorage: nativeSecureStorage,
  system: nativeSystem,
};
