import { DeviceEventEmitter, NativeModules } from 'react-native';

jest.mock('@/adapters/native/local-network', () => ({ isWifiBypassed: async () => false }));

// Both libraries run their own JavaScript over these native modules, which they read on import.
const zeroconfModule = {
	scan: jest.fn(),
	stop: jest.fn(),
	registerService: jest.fn(),
	unregisterService: jest.fn(),
};
const tcpModule = {
	addListener: jest.fn(),
	removeListeners: jest.fn(),
	listen: jest.fn(),
	connect: jest.fn(),
	setNoDelay: jest.fn(),
	write: jest.fn(),
	destroy: jest.fn(),
};
Object.assign(NativeModules, { RNZeroconf: zeroconfModule, TcpSockets: tcpModule });
const transport = jest.requireActual('./native-nearby-transport').createNativeNearbyTransport();

const ADDRESS = { host: '127.0.0.1', port: 50000 };
const DENIED_ERROR = { message: 'Local Network access denied', code: -65570, domain: 'DNSSD' };

function flushPromises() {
	return new Promise((resolve) => setImmediate(resolve));
}

beforeEach(() => {
	jest.clearAllMocks();
});

describe('discovery', () => {
	const listener = { onFound: jest.fn(), onLost: jest.fn(), onError: jest.fn() };
	let discovery;

	function resolveService(overrides) {
		DeviceEventEmitter.emit('RNZeroconfResolved', {
			name: 'a1',
			port: ADDRESS.port,
			addresses: ['::1', ADDRESS.host],
			txt: { name: 'Coach' },
			...overrides,
		});
	}

	beforeEach(() => {
		discovery = transport.startDiscovery(listener);
	});

	afterEach(() => discovery.close());

	test('scans for _tare._tcp', () => {
		expect(zeroconfModule.scan.mock.lastCall.slice(1, 4)).toEqual(['tare', 'tcp', 'local.']);
	});

	test('reports a service with its IPv4 address and display name', () => {
		resolveService();

		expect(listener.onFound).toHaveBeenCalledWith({
			...ADDRESS,
			instanceName: 'a1',
			displayName: 'Coach',
		});
	});

	test('drops a display name over 40 characters', () => {
		resolveService({ txt: { name: 'a'.repeat(41) } });

		expect(listener.onFound).toHaveBeenCalledWith({ ...ADDRESS, instanceName: 'a1' });
	});

	test('ignores a service with no address', () => {
		resolveService({ addresses: [] });

		expect(listener.onFound).not.toHaveBeenCalled();
	});

	test('reports a lost service', () => {
		DeviceEventEmitter.emit('RNZeroconfRemove', { name: 'a1' });

		expect(listener.onLost).toHaveBeenCalledWith('a1');
	});

	test.each([
		['permission-denied', DENIED_ERROR],
		['failed', { message: 'Internal error', code: 0, domain: 'NsdManager' }],
	])('reports the error code %s', (expectedCode, error) => {
		DeviceEventEmitter.emit('RNZeroconfError', error);

		expect(listener.onError).toHaveBeenCalledWith(expectedCode);
	});

	test('ignores the failure to resolve one service', () => {
		DeviceEventEmitter.emit('RNZeroconfError', { code: 'TIMEOUT', serviceName: 'a1' });

		expect(listener.onError).not.toHaveBeenCalled();
	});

	test('stops scanning and reporting on close', () => {
		discovery.close();
		resolveService();

		expect(zeroconfModule.stop).toHaveBeenCalled();
		expect(listener.onFound).not.toHaveBeenCalled();
	});
});

describe('advertising', () => {
	const advertisement = { instanceName: 'a1', port: ADDRESS.port };
	const onError = jest.fn();

	beforeEach(() => {
		zeroconfModule.registerService.mockResolvedValue({ name: 'a1 (2)' });
	});

	test.each([
		['Coach', [['name', 'Coach']]],
		[undefined, []],
	])('publishes the display name %p as the TXT record %j', (displayName, expectedRecord) => {
		transport.startAdvertising({ ...advertisement, displayName }, onError);

		expect(zeroconfModule.registerService.mock.lastCall.slice(0, 6)).toEqual([
			'tare',
			'tcp',
			'local.',
			'a1',
			ADDRESS.port,
			expectedRecord,
		]);
	});

	test('unpublishes once, under the name that the system assigned', async () => {
		const advertising = transport.startAdvertising(advertisement, onError);
		await flushPromises();

		advertising.close();
		advertising.close();

		expect(zeroconfModule.unregisterService.mock.calls.map(([name]) => name)).toEqual([
			'a1 (2)',
		]);
	});

	test('unpublishes a service that was closed during its registration', async () => {
		transport.startAdvertising(advertisement, onError).close();
		await flushPromises();

		expect(zeroconfModule.unregisterService).toHaveBeenCalledTimes(1);
	});

	test('reports a denied permission', async () => {
		zeroconfModule.registerService.mockRejectedValue({ userInfo: DENIED_ERROR });

		transport.startAdvertising(advertisement, onError);
		await flushPromises();

		expect(onError).toHaveBeenCalledWith('permission-denied');
	});
});

describe('sockets', () => {
	test('writes only the bytes of a view', async () => {
		const opening = transport.openStream(ADDRESS);
		await flushPromises();
		const [id] = tcpModule.connect.mock.lastCall;
		DeviceEventEmitter.emit('connect', { id, connection: {} });

		const write = (await opening).writeChunk(Uint8Array.of(0, 1, 2, 3).subarray(1));
		DeviceEventEmitter.emit('written', { id, msgId: 0 });
		await write;

		expect(tcpModule.write).toHaveBeenCalledWith(id, 'AQID', 0);
	});

	test('rejects a connection that times out', async () => {
		const opening = transport.openStream(ADDRESS);
		await flushPromises();

		DeviceEventEmitter.emit('error', {
			id: tcpModule.connect.mock.lastCall[0],
			error: 'Timed out',
		});

		await expect(opening).rejects.toThrow('Timed out');
	});

	test('reports the port that the system chose', async () => {
		const starting = transport.startServer({ onConnection: jest.fn(), onError: jest.fn() });

		DeviceEventEmitter.emit('listening', {
			id: tcpModule.listen.mock.lastCall[0],
			connection: { localAddress: '0.0.0.0', localPort: ADDRESS.port },
		});

		expect((await starting).port).toBe(ADDRESS.port);
	});

	test('rejects a server that cannot listen', async () => {
		const starting = transport.startServer({ onConnection: jest.fn(), onError: jest.fn() });

		DeviceEventEmitter.emit('error', {
			id: tcpModule.listen.mock.lastCall[0],
			error: 'Bind failed',
		});

		await expect(starting).rejects.toThrow('Bind failed');
	});
});
