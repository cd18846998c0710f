import 'react-native-gesture-handler/jestSetup';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));
// jest-expo passes for Expo Go, where the tests are of an installed build.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: jest.fn() }));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

// Nothing is laid out in Jest, and a list with no size shows no rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(100),
  };
});

jest.mock('expo-notifications', () => require('./notifications').expoNotifications);

jest.mock('expo-video', () => ({ useVideoPlayer: jest.fn(), VideoView: require('react-native').View }));

jest.mock('expo-image-picker', () => require('./camera').imagePicker);
jest.mock('expo-image-manipulator', () => require('./camera').imageManipulator);
jest.mock('expo-file-system', () => require('./camera').fileSystem);
jest.mock('react-native-compressor', () => require('./camera').compressor);

// Dragging needs the UI thread. The buttons that also reorder are tested.
jest.mock('react-native-sortables', () => {
  const { Fragment } = require('react');
  const Grid = ({ data, renderItem }) => data.map((item) => <Fragment key={item.id}>{renderItem({ item })}</Fragment>);
  return { __esModule: true, default: { Grid } };
});
