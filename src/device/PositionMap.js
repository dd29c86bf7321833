import Constants from 'expo-constants';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import { colours } from '@/src/theme';
import Coastline from './Coastline';

// Without a Maps key the view crashes an Android build.
const HAS_SYSTEM_MAP = Platform.OS !== 'android' || Constants.expoConfig.extra.hasAndroidMapsKey;

/** The system's map needs tiles, so with no link the coastline takes its place. */
export function PositionMap({ lat, lon, online }) {
  if (!HAS_SYSTEM_MAP || !online) return <Coastline marks={[{ lat, lon }]} />;
  const coordinate = { latitude: lat, longitude: lon };
  return (
    <MapView
      style={StyleSheet.absoluteFill}
      region={{ ...coordinate, latitudeDelta: 3, longitudeDelta: 3 }}
      userInterfaceStyle="dark"
      loadingEnabled
      loadingBackgroundColor={colours.ground}
      scrollEnabled={false}
      toolbarEnabled={false}
    >
      <Marker coordinate={coordinate} pinColor={colours.accent} />
    </MapView>
  );
}
