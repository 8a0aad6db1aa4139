import fc from 'fast-check';

import { decodeInvitation, encodeInvitation } from './invitation';

const CURRENT_TIME = Date.UTC(2026, 0, 1);
const INVITATION = {
	origin: 'https://coffee.example.org',
	name: 'Café ☕️',
	description: 'Home baristas.',
	mediaNotice: 'Anyone holding a photo’s link can fetch it.',
	token: 'ab'.repeat(32),
	expiresAt: CURRENT_TIME + 1,
};
const LINK = encodeInvitation(INVITATION);

function decodeWithOrigin(origin) {
	const value = Buffer.from(JSON.stringify({ ...INVITATION, origin })).toString('base64url');
	return decodeInvitation(`tare://join?invitation=${value}`, CURRENT_TIME);
}

test.each([
	['a link', LINK],
	['a link inside a message', `Join us: ${LINK}.\nSee you there!`],
	['the parameter of a deep link', new URL(LINK).searchParams.get('invitation')],
])('decodes %s', (_description, text) => {
	expect(decodeInvitation(text, CURRENT_TIME)).toEqual(INVITATION);
});

test('reports an invitation as expired from expiresAt onwards', () => {
	expect(() => decodeInvitation(LINK, INVITATION.expiresAt)).toThrow('expired');
});

test('reports every truncated link as malformed', () => {
	for (let length = 0; length < LINK.length; length += 1) {
		expect(() => decodeInvitation(LINK.slice(0, length), CURRENT_TIME)).toThrow('malformed');
	}
});

test('reports arbitrary text as malformed', () => {
	const property = fc.property(fc.string({ unit: 'binary' }), (text) => {
		expect(() => decodeInvitation(text, CURRENT_TIME)).toThrow('malformed');
	});

	fc.assert(property, { seed: 1 });
});

test.each(['http://localhost:8787', 'http://127.0.0.1', 'http://[::1]:8787'])(
	'allows HTTP to %s',
	(origin) => {
		expect(decodeWithOrigin(origin).origin).toBe(origin);
	},
);

test.each(['http://example.org', 'http://localhost.example.org', 'http://192.168.1.2'])(
	'reports %s as insecure',
	(origin) => {
		expect(() => decodeWithOrigin(origin)).toThrow('insecure-origin');
	},
);

test.each([
	'https://coffee.example.org@example.net',
	'https://example.net\\.coffee.example.org',
	'https://example.net/coffee.example.org',
	'https://c\u043effee.example.org',
	'ftp://example.org',
])('reports the misleading origin %s as malformed', (origin) => {
	expect(() => decodeWithOrigin(origin)).toThrow('malformed');
});
