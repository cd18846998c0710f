import type { ExpoConfig } from 'expo/config';
import firebaseFiles from './firebaseFiles';

const BLACK = '#0c0c0e';
const appId = process.env.APP_ID ?? 'uk.horsemarketplace.app';
/** The host that serves share links, such as horses.example.com. The installed app then opens them. */
const linkHost = process.env.APP_LINK_HOST;
const crashlyticsPlatforms = (['android', 'ios'] as const).filter((platform) => firebaseFiles[platform]);

const firebasePlugins: ExpoConfig['plugins'] = [];
if (crashlyticsPlatforms.length > 0)
  firebasePlugins.push('@react-native-firebase/app', '@react-native-firebase/crashlytics');
// Firebase comes to iOS as a Swift package, and stops `pod install` unless pods are linked dynamically.
if (firebaseFiles.ios) firebasePlugins.push(['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }]);

const config: ExpoConfig = {
  name: 'Horse Marketplace',
  slug: 'horse-marketplace',
  scheme: 'horsemarketplace',
  version: '0.2.0',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    googleServicesFile: firebaseFiles.ios,
    // Even an empty list would ask for the entitlement.
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : undefined,
    infoPlist: { NSLocalNetworkUsageDescription: 'Reach a marketplace server that runs on your own network.' },
  },
  android: {
    package: appId,
    googleServicesFile: firebaseFiles.android,
    // Expo's template asks to draw over other apps, which this one never does.
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BLACK,
    },
    intentFilters: linkHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: ['/public/horses/', '/horse/'].map((pathPrefix) => ({ scheme: 'https', host: linkHost, pathPrefix })),
          },
        ]
      : [],
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 200, backgroundColor: BLACK }],
    [
      'expo-image-picker',
      {
        photosPermission: 'Choose photos and videos of your horse for its listing, or a picture for your seller page.',
        cameraPermission: 'Take photos and videos of your horse for its listing.',
        microphonePermission: 'Record sound with the videos that you take of your horse.',
      },
    ],
    ['expo-notifications', { icon: './assets/mark.png', color: '#cf2551' }],
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-video',
    'expo-web-browser',
    ...firebasePlugins,
  ],
  extra: { crashlyticsPlatforms },
};

export default config;
