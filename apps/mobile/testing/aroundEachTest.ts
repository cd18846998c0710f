import { cleanupAsync, configure } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { closeApps } from './phone';

configure({ asyncUtilTimeout: 20_000 });

const screenSize = { width: 390, height: 844, scale: 3, fontScale: 1 };
Dimensions.set({ window: screenSize, screen: screenSize });

// Replies come from a real server in their own time, so their updates cannot be wrapped in act().
const logError = console.error;
console.error = (...logged) => {
  if (!String(logged[0]).includes('not wrapped in act')) logError(...logged);
};

afterEach(async () => {
  await cleanupAsync();
  closeApps();
});
