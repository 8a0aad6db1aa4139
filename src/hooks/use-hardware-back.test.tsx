import { renderHook } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { useHardwareBack } from './use-hardware-back';

const listeners = new Set();

/** Android calls the newest listener first, and stops at the first that handles the action. */
function pressBack() {
	return [...listeners].toReversed().some((listener) => listener());
}

beforeAll(() => {
	jest.replaceProperty(Platform, 'OS', 'android');
	jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
		listeners.add(listener);
		return { remove: () => listeners.delete(listener) };
	});
});

test('keeps the newest handler first when an older component renders again', () => {
	const onBack = jest.fn();
	const olderHook = renderHook(() => useHardwareBack(() => undefined));
	renderHook(() => useHardwareBack(onBack));

	olderHook.rerender({});
	pressBack();

	expect(onBack).toHaveBeenCalledTimes(1);
});

test('calls the handler of the latest render', () => {
	const onBack = jest.fn();
	const { rerender } = renderHook(useHardwareBack, { initialProps: jest.fn() });

	rerender(onBack);
	pressBack();

	expect(onBack).toHaveBeenCalledTimes(1);
});

test('leaves the action unhandled while disabled', () => {
	renderHook(() => useHardwareBack(jest.fn(), false));

	expect(pressBack()).toBe(false);
});
