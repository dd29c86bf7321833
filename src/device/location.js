import * as Location from 'expo-location';

export const mayLocate = async () => (await Location.getForegroundPermissionsAsync()).granted;

export const askToLocate = async () => (await Location.requestForegroundPermissionsAsync()).granted;

export async function currentFix() {
  // High means satellites: at sea there are no masts or Wi-Fi to go by. The browser must not give a kept fix.
  const options = { accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: false, maximumAge: 0 };
  const { coords } = await Location.getCurrentPositionAsync(options);
  return { lat: coords.latitude, lon: coords.longitude };
}
