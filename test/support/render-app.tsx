import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { AppContext } from '@/providers/app-context';

const SETTLE_DURATION_MS = 250;

/** Lets pending writes and closing sheets finish. `renderApp` turns on Jest's fake timers. */
export async function settleApp(durationMs = SETTLE_DURATION_MS) {
	await act(() => jest.advanceTimersByTimeAsync(0));
	await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the real routes for a device from `createTestDevice`. */
export async function renderApp({ app }, initialUrl = '/') {
	function Wrapper({ children }) {
		return <AppContext value={app}>{children}</AppContext>;
	}

	renderRouter('./src/app', { initialUrl, wrapper: Wrapper });
	await settleApp();
}

export async function pressControl(role, name) {
	fireEvent.press(await screen.findByRole(role, { name }));
	await settleApp();
}

export function pressButton(name) {
	return pressControl('button', name);
}

export async function enterText(label, text) {
	fireEvent.changeText(await screen.findByLabelText(label), text);
	await settleApp();
}

export function getButton(name) {
	return screen.getByRole('button', { name });
}

/** Opens a picker with its button, and selects one of its options. */
export async function chooseOption(buttonName, optionName) {
	await pressButton(buttonName);
	await pressControl('radio', optionName);
}
