import 'react-native-gesture-handler/jestSetup';
import 'react-native-unistyles/mocks';

import { configure } from '@testing-library/react-native';

import '@/theme/unistyles';

Object.assign(globalThis, globalThis.nodeNetworkGlobals);

// React's development build captures a stack for each element, and Jest's limit is 100 frames.
Error.stackTraceLimit = 10;

// `findBy` and `waitFor` wait for real requests to the emulators, cold starts of functions included.
configure({ asyncUtilTimeout: 30_000 });

// The emulator can miss a write that commits while it adds a listener; see docs/testing.md.
if (process.env.CI) jest.retryTimes(1, { logErrorsBeforeRetry: true });

// Responses update state at times that no act() scope can cover, and React would warn about each.
beforeAll(() => {
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// The mock has this function only on its default export. expo-router installs the mock again.
jest.mock('react-native-reanimated/mock', () => {
    const reanimatedMock = jest.requireActual('react-native-reanimated/mock');
    const { createAnimatedComponent } = reanimatedMock.default;
    return { ...reanimatedMock, createAnimatedComponent };
});

jest.mock('react-native-reanimated', () => jest.requireMock('react-native-reanimated/mock'));

jest.mock('react-native-keyboard-controller', () =>
    jest.requireActual('react-native-keyboard-controller/jest'),
);

jest.mock('@gorhom/bottom-sheet', () => ({
    __esModule: true,
    ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));

// FlashList renders no item until it has measured its layout.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
    measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 80 }),
}));
