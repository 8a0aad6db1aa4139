import {
	DEFAULT_NEARBY_PORT,
	formatAddress,
	isLocalHost,
	parseAddress,
	parseRemoteAddress,
} from './nearby-address';

const OWN_ADDRESS = { host: '192.168.1.20', port: DEFAULT_NEARBY_PORT };

test.each(['192.168.1.21', '10.0.0.7:50123'])('formats "%s" as it was parsed', (text) => {
	expect(formatAddress(parseAddress(text))).toBe(text);
});

test.each([
	[' 192.168.1.21 ', '192.168.1.21', DEFAULT_NEARBY_PORT],
	['10.20.30.40:50123', '10.20.30.40', 50123],
	['172.16.0.2', '172.16.0.2', DEFAULT_NEARBY_PORT],
	['172.31.255.2', '172.31.255.2', DEFAULT_NEARBY_PORT],
	['169.254.7.9', '169.254.7.9', DEFAULT_NEARBY_PORT],
])('accepts the local address "%s"', (text, host, port) => {
	expect(parseRemoteAddress(text, OWN_ADDRESS)).toEqual({ host, port });
});

test.each([
	'',
	'phone.example',
	'10.0.0.1.example',
	'http://192.168.1.21',
	'192.168.1',
	'192.168.1.256',
	'010.0.0.1',
	'3232235797',
	'192.168.1.21:',
	'192.168.1.21:0',
	'192.168.1.21:65536',
])('rejects "%s" as malformed', (text) => {
	expect(parseRemoteAddress(text, OWN_ADDRESS)).toBe('malformed');
});

test.each(['203.0.113.9', '172.15.0.1', '172.32.0.1', '127.0.0.1', '0.0.0.0', '224.0.0.251'])(
	'rejects "%s" as outside the local network',
	(text) => {
		expect(parseRemoteAddress(text, OWN_ADDRESS)).toBe('not-local');
	},
);

test('rejects this phone’s own address', () => {
	expect(parseRemoteAddress('192.168.1.20', OWN_ADDRESS)).toBe('own-address');
});

test.each([
	['203.0.113.9', '203.0.113.4', true],
	['203.0.113.9', '198.51.100.4', false],
	['203.0.113.9', undefined, false],
	['fe80::1%en0', undefined, true],
	['fd12:3456::1', undefined, true],
	['2001:db8::1', undefined, false],
])('isLocalHost(%s, %s) is %s', (host, ownHost, expected) => {
	expect(isLocalHost(host, ownHost)).toBe(expected);
});
