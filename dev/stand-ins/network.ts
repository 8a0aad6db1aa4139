import type { Network, NetworkState } from '@/adapters/network';

import { type AnswerStore, subscribeToAnswer } from './answers';
import { getPreviewHost } from './nearby/preview-nearby-transport';

/** Reports the connection type only. It does not block the page's requests. */
export function createPreviewNetwork(deviceName: string, answerStore: AnswerStore): Network {
	function getNetworkState(): NetworkState {
		const { connectionType } = answerStore.getState();
		return { isConnected: connectionType !== 'none', isWifi: connectionType === 'wifi' };
	}

	return {
		getState: () => Promise.resolve(getNetworkState()),
		subscribeToState: (listener) =>
			subscribeToAnswer(answerStore, 'connectionType', () => listener(getNetworkState())),
		getLocalAddress: () =>
			Promise.resolve(getNetworkState().isWifi ? getPreviewHost(deviceName) : undefined),
	};
}
