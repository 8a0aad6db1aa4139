import { readSettings } from './settings';

const ENVIRONMENT = {
	DATABASE_URL: 'postgres://tare@localhost/tare',
	PUBLIC_URL: 'https://coffee.example.org',
	COMMUNITY_NAME: 'Coffee Club',
	COMMUNITY_DESCRIPTION: 'Home baristas.',
};

test('listens on loopback by default', () => {
	expect(readSettings(ENVIRONMENT)).toMatchObject({ host: '127.0.0.1', port: 8080 });
});

test.each([
	['https://Coffee.Example.org:443/', 'https://coffee.example.org'],
	['https://café.example.org', 'https://xn--caf-dma.example.org'],
	['http://localhost:8080', 'http://localhost:8080'],
])('reads PUBLIC_URL %s as the origin %s', (url, expectedOrigin) => {
	expect(readSettings({ ...ENVIRONMENT, PUBLIC_URL: url }).community.origin).toBe(expectedOrigin);
});

test.each(Object.keys(ENVIRONMENT))('names %s when no setting is present', (name) => {
	expect(() => readSettings({})).toThrow(`${name} is not set`);
});

test.each([
	['DATABASE_URL', 'mysql://localhost/tare'],
	['PUBLIC_URL', 'coffee.example.org'],
	['PUBLIC_URL', 'http://coffee.example.org'],
	['PUBLIC_URL', 'https://example.org/coffee'],
	['COMMUNITY_NAME', 'a'.repeat(41)],
	['COMMUNITY_DESCRIPTION', ' '],
	['HOST', ''],
	['PORT', ''],
	['PORT', '65536'],
	['TRUSTED_PROXIES', '192.0.2.1, everyone'],
])('names %s when it is %j', (name, value) => {
	expect(() => readSettings({ ...ENVIRONMENT, [name]: value })).toThrow(`${name} is invalid`);
});
