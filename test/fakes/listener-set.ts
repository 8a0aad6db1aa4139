export function createListenerSet() {
	const listeners = new Set();
	return {
		addListener(listener) {
			listeners.add(listener);
			return () => {
				listeners.delete(listener);
			};
		},
		emitEvent(event) {
			for (const listener of [...listeners]) listener(event);
		},
	};
}
