import type { ExpoConfig } from 'expo/config'

const CANVAS = '#FBF6EC'
const NAVY = '#07152D'
const CAMERA = 'Hybrid School uses the camera to show a teacher to the students in a live class.'
const MICROPHONE =
  'Hybrid School uses the microphone so that students hear a teacher in a live class.'

const config: ExpoConfig = {
  name: 'Hybrid School',
  slug: 'hybrid-school',
  scheme: 'hybridschool',
  version: '0.1.0',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: 'org.hybridschool.app',
    supportsTablet: true,
    infoPlist: {
      // A school's own server often has no certificate, and its address is not known at build time.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: true },
      NSLocalNetworkUsageDescription:
        "Hybrid School connects to your school's server on this Wi-Fi.",
    },
  },
  android: {
    package: 'org.hybridschool.app',
    // A restored backup would bring another phone's queue and accounts without their tokens.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: NAVY,
    },
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    'expo-font',
    'expo-video',
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-camera',
      { cameraPermission: CAMERA, microphonePermission: MICROPHONE, barcodeScannerEnabled: false },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Hybrid School opens your videos so that you can add one to a class.',
        cameraPermission: CAMERA,
        microphonePermission: MICROPHONE,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: NAVY }],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 120, backgroundColor: CANVAS },
    ],
    ['expo-build-properties', { android: { usesCleartextTraffic: true } }],
  ],
  extra: { serverUrl: process.env.SERVER_URL },
}

export default config
