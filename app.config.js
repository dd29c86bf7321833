const GROUND = '#0A0F16';
const IDENTIFIER = process.env.APP_IDENTIFIER || 'app.middlewatch';
const MAPS_KEY = process.env.ANDROID_MAPS_KEY;

const PERMISSIONS = [
  'INTERNET',
  // A change of network is the hint to try the link again.
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  // Receipts, invoices, certificates and crew. Before Android 10 the camera needs storage too.
  'CAMERA',
  'WRITE_EXTERNAL_STORAGE',
  // A captain's location is the vessel's position, while the app is open.
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  // Critical alerts and certificate reminders.
  'POST_NOTIFICATIONS',
  'VIBRATE',
  // The background task that sends waiting work, and the reminder of it, also after a restart.
  'WAKE_LOCK',
  'RECEIVE_BOOT_COMPLETED',
];

// Libraries ask for these, for features that the app does not use.
const UNUSED_PERMISSIONS = [
  'DOWNLOAD_WITHOUT_NOTIFICATION',
  'READ_EXTERNAL_STORAGE',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // A push vendor needs this.
  'com.google.android.c2dm.permission.RECEIVE',
  // A count on the app's icon, in each maker's launcher.
  'READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/** `assets` is the way from the Expo project to the folder of pictures. */
export const appConfig = (assets) => ({
  name: 'Middlewatch',
  slug: 'middlewatch',
  description: 'Offline-first fleet operations for motor yachts and ships',
  version: '1.1.0',
  scheme: 'middlewatch',
  userInterfaceStyle: 'dark',
  backgroundColor: GROUND,
  icon: `${assets}/icon.png`,
  ios: {
    bundleIdentifier: IDENTIFIER,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // For "Save Image" in the share sheet.
      NSPhotoLibraryAddUsageDescription:
        'Middlewatch adds a copy of a receipt or document to your photos when you choose to save it there.',
    },
  },
  android: {
    package: IDENTIFIER,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: `${assets}/mark.png`,
      monochromeImage: `${assets}/mark.png`,
      backgroundColor: GROUND,
    },
    permissions: PERMISSIONS,
    blockedPermissions: UNUSED_PERMISSIONS,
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
        // The App Store wants a reason for the motion API, which this library always links.
        motionUsagePermission:
          'Middlewatch does not read your motion or fitness activity, and never asks to.',
      },
    ],
    ['expo-status-bar', { style: 'light' }],
    ['expo-notifications', { icon: `${assets}/mark.png`, color: '#62A8E8' }],
    ['react-native-maps', { androidGoogleMapsApiKey: MAPS_KEY }],
    '@react-native-community/datetimepicker',
    'expo-background-task',
    'expo-localization',
    'expo-web-browser',
  ],
});

export default appConfig('./assets');
