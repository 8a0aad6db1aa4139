import { fireEvent, screen } from 'expo-router/testing-library';
import { io } from 'socket.io-client';

import { encodeInvitation } from '@tare/protocol/community/invitation';
import { enterText, pressButton, renderApp, settleApp } from '@test/support/render-app';
import { createTestDevice } from '@test/support/test-device';

jest.mock('socket.io-client', () => ({ io: jest.fn() }));

/** Never dialled: `fetch` and the socket are mocks. */
const INVITATION = {
	origin: 'https://coffee.test',
	name: 'Harbour Coffee Club',
	description: 'Home baristas comparing shots.',
	mediaNotice: 'Photos can be fetched by link.',
	token: '0'.repeat(64),
	expiresAt: Date.UTC(2100, 0),
};

beforeEach(() => {
	globalThis.fetch = jest.fn().mockRejectedValue(new TypeError('Network request failed'));
});

async function scanCode(device, text) {
	await renderApp(device, '/join');
	await pressButton('Scan a QR code');
	fireEvent(await screen.findByTestId('qr-scanner'), 'scan', text);
	await settleApp();
}

test('scanning an invitation and cancelling makes no connection and saves no community', async () => {
	const device = await createTestDevice();
	await scanCode(device, encodeInvitation(INVITATION));
	for (const text of [
		INVITATION.name,
		'coffee.test',
		INVITATION.description,
		`Anyone holding a photo’s link can fetch it. ${INVITATION.mediaNotice}`,
	]) {
		expect(screen.getByText(text)).toBeOnTheScreen();
	}

	await pressButton('Cancel');

	expect(screen.queryByText(INVITATION.name)).toBeNull();
	expect(fetch).not.toHaveBeenCalled();
	expect(io).not.toHaveBeenCalled();
	expect(device.state.communities.size).toBe(0);
});

test('"Use this service" makes the first request, without redirects or cookies', async () => {
	await scanCode(await createTestDevice(), encodeInvitation(INVITATION));

	await pressButton('Use this service');

	expect(fetch.mock.calls).toMatchObject([
		[{ url: 'https://coffee.test/info' }, { redirect: 'error', credentials: 'omit' }],
	]);
	expect(screen.getByText(/couldn’t reach this community/)).toBeOnTheScreen();
});

test.each([
	['malformed', 'tare://join?invitation=abc', /isn’t a Tare invitation/],
	['expired', encodeInvitation({ ...INVITATION, expiresAt: 0 }), /has expired/],
	[
		'not HTTPS',
		encodeInvitation({ ...INVITATION, origin: 'http://coffee.test' }),
		/no secure connection/,
	],
])(
	'an invitation that is %s gets its own message and no preview',
	async (_title, text, expectedMessage) => {
		await scanCode(await createTestDevice(), text);

		expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
		expect(screen.queryByText('Use this service')).toBeNull();
	},
);

describe('a link to a saved community', () => {
	async function openLink() {
		const device = await createTestDevice();
		const { origin, name, description, mediaNotice } = INVITATION;
		await device.putRows('communities', [
			{ id: origin, name, description, mediaNotice, joinedAt: 0 },
		]);
		await renderApp(device, encodeInvitation(INVITATION).replace('tare://', '/'));
	}

	test('says that the user has already joined', async () => {
		await openLink();

		expect(screen.getByText(/already joined/)).toBeOnTheScreen();
		expect(screen.queryByText('Use this service')).toBeNull();
	});

	test('shows its preview once the service says that the user is not a member', async () => {
		const refusal = { status: 403, code: 'not-a-member', reason: 'Not a member.' };
		let resolveResponse;
		fetch.mockReturnValue(new Promise((resolve) => (resolveResponse = resolve)));
		await openLink();

		resolveResponse(new Response(JSON.stringify(refusal), { status: refusal.status }));
		await settleApp();

		expect(await screen.findByText('Use this service')).toBeOnTheScreen();
	});
});

test('a link that is opened before onboarding shows its preview afterwards', async () => {
	const device = await createTestDevice({ displayName: null });
	await renderApp(device, encodeInvitation(INVITATION).replace('tare://', '/'));
	expect(screen.queryByText(INVITATION.name)).toBeNull();

	await enterText(/name/i, 'Roaster');
	await pressButton('Start my journal');

	expect(await screen.findByText(INVITATION.name)).toBeOnTheScreen();
	expect(fetch).not.toHaveBeenCalled();
});
