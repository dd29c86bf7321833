import * as Location from 'expo-location';

const PATIENCE = 45_000;

/** `granted`, `denied`, or `undetermined` if the user would be asked. */
export const locationPermission = async () => (await Location.getForegroundPermissionsAsync()).status;

// Not `granted`, which a browser that allows it leaves false while it has no fix.
export const askToLocate = async () =>
  (await Location.requestForegroundPermissionsAsync()).status === 'granted';

/** Gives `{ lat, lon, accuracy }`, the last in metres; undefined if there is no fix to be had. */
export async function currentFix() {
  // High means satellites: at sea there are no masts or Wi-Fi to go by. The browser must not give a kept fix.
  const options = { accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: false, maximumAge: 0 };
  let timer;
  const { coords } = await new Promise((resolve) => {
    timer = setTimeout(resolve, PATIENCE, {});
    Location.getCurrentPositionAsync(options).then(resolve, () => resolve({}));
  });
  clearTimeout(timer);
  return coords && { lat: coords.latitude, lon: coords.longitude, accuracy: coords.accuracy };
}
