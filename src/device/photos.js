import * as ImagePicker from 'expo-image-picker';
import { shrinkPhoto } from './shrink';

const PHOTOS = { mediaTypes: ['images'] };

export class CameraUnavailable extends Error {}

async function shrunk(result, { maxSide, onChosen } = {}) {
  const asset = result?.assets?.[0];
  if (!asset) return undefined;
  onChosen?.();
  return { ...(await shrinkPhoto(asset.uri, maxSide)), name: asset.fileName };
}

// The camera's own name for a photo is a random one.
const unnamed = (photo) => photo && { ...photo, name: undefined };

/** Each of these gives `{ uri, type, size, name, originalUri }`, or nothing if the user backs out. */
export const pickPhoto = async (options) =>
  shrunk(await ImagePicker.launchImageLibraryAsync(PHOTOS), options);

export async function takePhoto(options) {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  const result = granted && (await ImagePicker.launchCameraAsync(PHOTOS).catch(() => undefined));
  if (!result) throw new CameraUnavailable();
  return unnamed(await shrunk(result, options));
}

/** The photo that was being taken when Android killed the app to make room for the camera. */
export const recoverPhoto = async (options) =>
  unnamed(await shrunk(await ImagePicker.getPendingResultAsync(), options));
