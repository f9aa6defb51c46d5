const PAGE_COLOR = '#0B0E1E';
const BRAND_COLOR = '#6B4EF0';
const APPLICATION_ID = process.env.APPLICATION_ID ?? 'app.tablemoot';

module.exports = {
  name: 'Tablemoot',
  slug: 'tablemoot',
  scheme: 'tablemoot',
  version: require('./package.json').version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: PAGE_COLOR,
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APPLICATION_ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    'expo-background-task',
    'expo-font',
    'expo-image',
    '@react-native-community/datetimepicker',
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 120, backgroundColor: PAGE_COLOR }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.ANDROID_GOOGLE_MAPS_API_KEY }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Tablemoot uses your location to show games, stores and players near you.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Tablemoot uses the photos you pick for your profile and your chats.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    [
      'expo-calendar',
      {
        calendarPermission: 'Tablemoot adds the games you choose to your calendar.',
        // expo-calendar's legacy module reads the reminders status when it loads on iOS, which requires this text.
        remindersPermission: 'Tablemoot does not use your reminders.',
      },
    ],
  ],
};
