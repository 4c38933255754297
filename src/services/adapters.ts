import type { Calendar } from './calendar';
import type { CrashReporter } from './crashReporter';
import type { DateTimePicker } from './dateTimePicker';
import type { DocumentPicker } from './documentPicker';
import type { FileStorage } from './fileStorage';
import type { FileViewer } from './fileViewer';
import type { PhotoPicker } from './photoPicker';
import type { PushNotifications } from './pushNotifications';
import type { QrScanner } from './qrScanner';
import type { SecureStorage } from './secureStorage';
import type { System } from './system';

/** Everything that only a phone can do. The entry point supplies the implementations. */
export type Adapters = {
  calendar: Calendar;
  crashReporter: CrashReporter;
  dateTimePicker: DateTimePicker;
  documentPicker: DocumentPicker;
  fileStorage: FileStorage;
  fileViewer: FileViewer;
  photoPicker: PhotoPicker;
  pushNotifications: PushNotifications;
  qrScanner: QrScanner;
  secureStorage: SecureStorage;
  system: System;
};

/** The adapters that need no account with Apple or Google. */
export type DeviceAdapters = Omit<Adapters, 'crashReporter' | 'pushNotifications'>;
