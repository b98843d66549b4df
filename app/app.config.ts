import type { ExpoConfig } from 'expo/config'
import prompts from './assets/permission-prompts.json'

const CANVAS = '#FBF6EC'
const NAVY = '#07152D'

/** The system's own prompts, which are built into the app and so are outside the catalogues. */
const { en: PROMPTS } = prompts

/** Apple gives an id to one developer only, so each school that builds the app names its own. */
const APP_ID = process.env.APP_ID || 'org.hybridschool.app'

const config: ExpoConfig = {
  name: 'Hybrid School',
  slug: 'hybrid-school',
  scheme: 'hybridschool',
  version: '0.1.0',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  locales: Object.fromEntries(Object.entries(prompts).map(([tag, ios]) => [tag, { ios }])),
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: {
      // A school's own server often has no certificate, and its address is not known at build time.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: true },
      NSLocalNetworkUsageDescription: PROMPTS.NSLocalNetworkUsageDescription,
    },
  },
  android: {
    package: APP_ID,
    // A restored backup would bring another phone's queue and accounts without their tokens.
    allowBackup: false,
    // Libraries ask for these. The system's pickers need no access to storage, and there is no push.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: NAVY,
    },
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    // First, since the first plugin has the last word.
    './plugins/withPrivateIos',
    './plugins/withRoomForWork',
    'expo-background-task',
    'expo-font',
    'expo-video',
    ['expo-localization', { supportedLocales: Object.keys(prompts) }],
    // Android 12 copies an app to a new phone despite `allowBackup`. These rules leave our data out.
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: true }],
    // The ready-built camera module has Google's ML Kit in it, so package.json asks for its source.
    [
      'expo-camera',
      {
        cameraPermission: PROMPTS.NSCameraUsageDescription,
        microphonePermission: PROMPTS.NSMicrophoneUsageDescription,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: PROMPTS.NSPhotoLibraryUsageDescription,
        cameraPermission: PROMPTS.NSCameraUsageDescription,
        microphonePermission: PROMPTS.NSMicrophoneUsageDescription,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: NAVY }],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 120, backgroundColor: CANVAS },
    ],
    [
      'expo-build-properties',
      {
        android: { usesCleartextTraffic: true },
        // An app built with Xcode 27 does not start without scenes.
        ios: { enableSceneSupport: true },
      },
    ],
  ],
  extra: { serverUrl: process.env.SERVER_URL },
}

export default config
