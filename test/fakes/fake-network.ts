import { createListenerSet } from './listener-set';

/** `localAddress` is a label for the fake Nearby network; nothing dials it. */
export function createFakeNetwork(localAddress) {
	const listeners = createListenerSet();
	let state = { isConnected: true, isWifi: true };
	return {
		getState: async () => state,
		subscribeToState: listeners.addListener,
		getLocalAddress: async () => (state.isWifi ? localAddress : undefined),
		setState(nextState) {
			state = nextState;
			listeners.emitEvent(state);
		},
	};
}
