// React, Reanimated and the fake timers capture a stack for every element, worklet and timer. At
// Jest's depth of 100 frames, that takes a third of a route test's time.
Error.stackTraceLimit = 10;

jest.mock('react-native-worklets', () => ({
	...require('react-native-worklets/lib/module/mock'),
	isRNRuntime: () => true,
}));
jest.mock('react-native-keyboard-controller', () =>
	require('react-native-keyboard-controller/jest'),
);
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
	...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
	measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
	measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
	measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));
// expo-router/testing-library replaces react-native-reanimated with this module, which lacks useReducedMotion and SharedValue.modify.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));
// Jest does not compile global.css, so theme variables are undefined.
jest.mock('uniwind', () => ({
	...jest.requireActual('uniwind'),
	useCSSVariable: (names) => (Array.isArray(names) ? names.map(() => '#808080') : '#808080'),
}));
jest.mock('@gorhom/bottom-sheet', () => ({
	__esModule: true,
	...require('@gorhom/bottom-sheet/mock'),
}));
