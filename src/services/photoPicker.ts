import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import type { PickedFile } from './documentPicker';

/** Every photo is an upright JPEG of at most MAX_PHOTO_PIXELS. A cancelled picker gives none. */
export type PhotoPicker = {
  takePhoto(): Promise<PickedFile[] | 'denied'>;
  pickPhotos(maxCount: number): Promise<PickedFile[] | 'denied'>;
  /** Returns the photo that was being taken when Android destroyed the app behind the camera. */
  recoverPendingPhotos(): Promise<PickedFile[]>;
};

const MAX_PHOTO_PIXELS = 2048;
const JPEG_QUALITY = 0.8;

// Always re-encodes, because the picker can label HEIC content as JPEG.
async function convertToJpeg(sourceUri: string): Promise<PickedFile> {
  const context = ImageManipulator.manipulate(sourceUri);
  // The picker's own dimensions can be zero, or those before the EXIF rotation.
  const original = await context.renderAsync();
  const { width, height } = original;
  if (Math.max(width, height) > MAX_PHOTO_PIXELS) {
    context.resize(width >= height ? { width: MAX_PHOTO_PIXELS } : { height: MAX_PHOTO_PIXELS });
  }
  const image = await context.renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // Otherwise each full-size bitmap stays in native memory until a garbage collection.
  [original, image, context].forEach((sharedObject) => sharedObject.release());
  return { uri, fileName: 'photo.jpg', mimeType: 'image/jpeg' };
}

// Sequential, so that only one full-size bitmap is being processed at a time.
async function convertResult(result: ImagePicker.ImagePickerResult): Promise<PickedFile[]> {
  const photos: PickedFile[] = [];
  for (const asset of result.assets ?? []) {
    photos.push(await convertToJpeg(asset.uri));
  }
  return photos;
}

export const nativePhotoPicker: PhotoPicker = {
  async takePhoto() {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    return granted ? convertResult(await ImagePicker.launchCameraAsync()) : 'denied';
  },

  async pickPhotos(maxCount) {
    const { granted } = await ImagePicker.requestMediaLibraryPermissionsAsync();
    const options = { allowsMultipleSelection: maxCount > 1, selectionLimit: maxCount };
    return granted ? convertResult(await ImagePicker.launchImageLibraryAsync(options)) : 'denied';
  },

  async recoverPendingPhotos() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? convertResult(result) : [];
  },
};
