import Constants from 'expo-constants';
import { Platform } from 'react-native';

type Crashlytics = typeof import('@react-native-firebase/crashlytics');

/** Importing Crashlytics throws without its native module, which only a build with a Firebase file has. */
function startCrashlytics() {
  const platforms: string[] = Constants.expoConfig?.extra?.crashlyticsPlatforms ?? [];
  if (!platforms.includes(Platform.OS)) return null;
  try {
    // eslint-disable-next-line @typescript-eslint/no-require-imports
    const { getCrashlytics, recordError } = require('@react-native-firebase/crashlytics') as Crashlytics;
    const crashlytics = getCrashlytics();
    return (error: Error) => recordError(crashlytics, error);
  } catch {
    // Expo Go reads the same config but has no native module.
    return null;
  }
}

// Started with the app, since that is what installs its handler for uncaught errors.
const record = startCrashlytics();

export function reportCrash(error: Error): void {
  record?.(error);
}
