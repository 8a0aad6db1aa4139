import { createListenerSet } from './listener-set';

export function createFakeAppLifecycle() {
	const listeners = createListenerSet();
	let isForeground = true;
	return {
		isForeground: () => isForeground,
		subscribeToForeground: listeners.addListener,
		setForeground(value) {
			if (value === isForeground) return;
			isForeground = value;
			listeners.emitEvent(value);
		},
	};
}
