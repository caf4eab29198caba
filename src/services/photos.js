import { fromByteArray, toByteArray } from 'base64-js';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { LIMITS } from '../domain/limits.js';

const JPEG_QUALITY = 0.8;

/** Encoding afresh also drops the place where the photo was taken. */
async function shrinkToJpeg({ uri, width, height }) {
  const editor = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > LIMITS.photoSide) {
    editor.resize({ [width >= height ? 'width' : 'height']: LIMITS.photoSide });
  }
  const image = await editor.renderAsync();
  const { base64 } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY, base64: true });
  return toByteArray(base64);
}

/** From 'camera' or 'library': `{ bytes }` of a JPEG, `{ denied: true }`, or `{}` if nothing was chosen. */
export async function obtainPhoto(from) {
  // The system's library picker needs no permission.
  if (from === 'camera' && !(await requestCameraPermissionsAsync()).granted) return { denied: true };
  const launch = from === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  const { canceled, assets } = await launch({ mediaTypes: ['images'] });
  return canceled ? {} : { bytes: await shrinkToJpeg(assets[0]) };
}

export const jpegUri = (bytes) => `data:image/jpeg;base64,${fromByteArray(bytes)}`;
