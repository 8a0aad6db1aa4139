import { describeOnPlatform } from '@test/native/describe-on-platform';
import { networkModel } from '@test/native/network-model';

import { createNativeNetwork } from './native-network';
import { createNativeNearbyTransport } from './nearby/native-nearby-transport';

const LOCAL_HOST = '192.0.2.7';
const CELLULAR_HOST = '198.51.100.9';
const network = createNativeNetwork();

test('counts Wi-Fi without internet as connected', async () => {
	networkModel.setNetwork('WIFI', { wlan0: LOCAL_HOST }, false);

	expect(await network.getState()).toEqual({ isConnected: true, isWifi: true });
});

describe('the local address', () => {
	test.each([
		['an Android hotspot', { rmnet0: CELLULAR_HOST, ap0: LOCAL_HOST }],
		['a Samsung hotspot', { rmnet0: CELLULAR_HOST, swlan0: LOCAL_HOST }],
		['an iPhone hotspot', { pdp_ip0: CELLULAR_HOST, bridge100: LOCAL_HOST }],
		['the Wi-Fi of an iPhone with a USB cable', { en0: LOCAL_HOST, en2: '169.254.3.4' }],
		['the Wi-Fi of a phone that is also a hotspot', { ap0: '203.0.113.1', wlan0: LOCAL_HOST }],
	])('is that of %s', async (_description, hostByInterfaceName) => {
		networkModel.setNetwork('CELLULAR', hostByInterfaceName);

		expect(await network.getLocalAddress()).toBe(LOCAL_HOST);
	});

	test.each([
		['mobile data', { rmnet0: CELLULAR_HOST }],
		['a VPN', { tun0: LOCAL_HOST }],
		['a link-local address', { en2: '169.254.3.4' }],
		['IPv6-only Wi-Fi', { en0: '192.0.0.2' }],
	])('is absent with only %s', async (_description, hostByInterfaceName) => {
		networkModel.setNetwork('CELLULAR', hostByInterfaceName);

		expect(await network.getLocalAddress()).toBeUndefined();
	});
});

describe('a subscription', () => {
	const wifi = ['WIFI', { wlan0: LOCAL_HOST }];

	async function recordStates(networks) {
		const states = [];
		const unsubscribe = network.subscribeToState((state) => states.push(state));
		for (const networkArguments of networks) {
			networkModel.setNetwork(...networkArguments);
			await new Promise(setImmediate);
		}
		unsubscribe();
		return states;
	}

	test('ignores changes of signal strength', async () => {
		expect(await recordStates([wifi, wifi, wifi])).toHaveLength(1);
	});

	test('reports a change to mobile data', async () => {
		const states = await recordStates([wifi, ['CELLULAR', {}]]);

		expect(states[1]).toEqual({ isConnected: true, isWifi: false });
	});

	test('reports a change to another Wi-Fi', async () => {
		expect(await recordStates([wifi, ['WIFI', { wlan0: '203.0.113.5' }]])).toHaveLength(2);
	});

	test('reports that the Wi-Fi has reached the internet', async () => {
		expect(await recordStates([[...wifi, false], wifi])).toHaveLength(2);
	});
});

describeOnPlatform('android', () => {
	const { openStream } = createNativeNearbyTransport();
	const peerAddress = { host: '127.0.0.1', port: 50000 };

	test.each([
		['Wi-Fi', 'WIFI', { wlan0: LOCAL_HOST }],
		['Wi-Fi without internet', 'CELLULAR', { rmnet0: CELLULAR_HOST, wlan0: LOCAL_HOST }],
		['its own hotspot', 'CELLULAR', { rmnet0: CELLULAR_HOST, ap0: LOCAL_HOST }],
	])('Nearby reaches a peer on %s', async (_description, type, hostByInterfaceName) => {
		networkModel.setNetwork(type, hostByInterfaceName);

		await expect(openStream(peerAddress)).resolves.toHaveProperty('writeChunk');
	});

	test.each([
		['succeeds', true],
		['fails', false],
	])('other sockets keep mobile data after a dial %s', async (_outcome, isPeerListening) => {
		networkModel.setNetwork('CELLULAR', { wlan0: LOCAL_HOST });
		networkModel.isPeerListening = isPeerListening;

		await Promise.allSettled([openStream(peerAddress)]);

		expect(networkModel.isProcessBound).toBe(false);
	});
});
