import * as ImagePicker from 'expo-image-picker';

const PHOTOS = { mediaTypes: ['images'] };

export class CameraUnavailable extends Error {}

const picksIn = (result) =>
  (result?.assets ?? []).map(({ uri, fileName }) => ({ uri, name: fileName, isPhoto: true }));

// The camera's own name for a photo is a random one.
const unnamed = (pick) => ({ ...pick, name: undefined });

/** Each of these gives picks, as `[{ uri, name, isPhoto }]`: none if the user backs out. */
export const pickPhotos = async ({ several }) =>
  picksIn(
    await ImagePicker.launchImageLibraryAsync({
      ...PHOTOS,
      allowsMultipleSelection: Boolean(several),
      orderedSelection: true,
    }),
  );

export async function takePhoto() {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  const result = granted && (await ImagePicker.launchCameraAsync(PHOTOS).catch(() => undefined));
  if (!result) throw new CameraUnavailable();
  return picksIn(result).map(unnamed);
}

/** The photo that was being taken when Android killed the app to make room for the camera. */
export const recoverPhoto = async () => picksIn(await ImagePicker.getPendingResultAsync()).map(unnamed);
