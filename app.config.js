const GROUND = '#0A0F16';
const IDENTIFIER = process.env.APP_IDENTIFIER || 'app.middlewatch';
const MAPS_KEY = process.env.ANDROID_MAPS_KEY;

// Libraries ask for these. What stays: the network and its state, the camera (with WRITE_EXTERNAL_STORAGE, which
// it needs before Android 10), location while the app is open, and notifications with their vibration.
const UNUSED_PERMISSIONS = [
  'DOWNLOAD_WITHOUT_NOTIFICATION',
  'READ_EXTERNAL_STORAGE',
  'RECEIVE_BOOT_COMPLETED',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'WAKE_LOCK',
];

/** `assets` is the way from the Expo project to the folder of pictures. */
export const appConfig = (assets) => ({
  name: 'Middlewatch',
  slug: 'middlewatch',
  description: 'Offline-first fleet operations for motor yachts and ships',
  version: '1.0.0',
  scheme: 'middlewatch',
  userInterfaceStyle: 'dark',
  backgroundColor: GROUND,
  icon: `${assets}/icon.png`,
  ios: { bundleIdentifier: IDENTIFIER, supportsTablet: true, config: { usesNonExemptEncryption: false } },
  android: {
    package: IDENTIFIER,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: `${assets}/mark.png`,
      monochromeImage: `${assets}/mark.png`,
      backgroundColor: GROUND,
    },
    blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
  },
  web: { bundler: 'metro', output: 'single' },
  extra: { hasAndroidMapsKey: Boolean(MAPS_KEY) },
  plugins: [
    ['expo-splash-screen', { image: `${assets}/mark.png`, imageWidth: 200, backgroundColor: GROUND }],
    [
      'expo-image-picker',
      {
        cameraPermission:
          'Middlewatch uses the camera to photograph receipts, invoices, certificates and crew.',
        photosPermission:
          'Middlewatch attaches the photos that you choose to receipts, certificates and profiles.',
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          "Middlewatch reports a captain's location as the vessel's position while the app is open.",
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-notifications', { icon: `${assets}/mark.png`, color: '#62A8E8' }],
    ['react-native-maps', { androidGoogleMapsApiKey: MAPS_KEY }],
    '@react-native-community/datetimepicker',
    'expo-localization',
    'expo-web-browser',
  ],
});

export default appConfig('./assets');
