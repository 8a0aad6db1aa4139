import { utf8ToBytes } from '@noble/hashes/utils.js';

import { findCapabilities } from '@/services/sharing/announcements';
import { CAPABILITIES } from '@tare/protocol/capabilities';
import { getCorrespondent, sendText } from '@test/support/nearby';
import {
	encodeTextRecord,
	listMessageStates,
	openManualConnection,
	receivePayload,
	setUpDevices,
} from '@test/support/peer-link';

import { encodeGreeting } from './greeting';
import { encodeSessionPayload } from './session-payload';

afterEach(() => jest.useRealTimers());

describe('versions', () => {
	const unknownRecord = utf8ToBytes('\x02{"kind":"from-a-later-release"}\x00');

	async function connectManually(greeting) {
		const { barista, coach } = await setUpDevices();
		const runHandshake = await openManualConnection(coach, barista);
		return { barista, coach, session: await runHandshake(greeting) };
	}

	test.each([
		['a current peer', encodeGreeting('Coach'), CAPABILITIES],
		['a 1.0 peer', undefined, []],
	])('stores the capabilities of %s', async (_, greeting, expectedCapabilities) => {
		const { barista, coach } = await connectManually(greeting);

		await jest.advanceTimersByTimeAsync(0);

		expect(findCapabilities(barista.state, getCorrespondent(coach).person)).toEqual(
			expectedCapabilities,
		);
	});

	test.each([
		['a record of an unknown kind', unknownRecord],
		['a record that is not JSON', utf8ToBytes('\x02{\x00')],
		['a text over the limit', encodeTextRecord('x'.repeat(2001))],
	])('refuses %s, and takes the next record', async (_, record) => {
		const { session } = await connectManually(encodeGreeting('Coach'));

		await session.sendPayload(record);
		await session.sendPayload(encodeTextRecord('Valid'));

		expect([await receivePayload(session), await receivePayload(session)]).toEqual([
			{ kind: 'refusal', code: 'unsupported' },
			{ kind: 'acknowledgement' },
		]);
	});

	test('closes the session of a peer that cannot take a refusal', async () => {
		const { session } = await connectManually(undefined);

		await session.sendPayload(unknownRecord);

		await expect(receivePayload(session)).rejects.toMatchObject({ code: 'disconnected' });
	});

	test('tells the user once about several records that it cannot decode', async () => {
		const { barista, session } = await connectManually(encodeGreeting('Coach'));

		await session.sendPayload(unknownRecord);
		await session.sendPayload(unknownRecord);
		await jest.advanceTimersByTimeAsync(0);

		expect([...barista.state.messages.values()]).toMatchObject([{ isUnreadable: true }]);
	});

	test('fails a refused message, and sends the next', async () => {
		const { barista, coach, session } = await connectManually(encodeGreeting('Coach'));
		for (const text of ['Refused', 'Stored']) await sendText(barista, coach, text);

		for (const answer of [
			{ kind: 'refusal', code: 'unsupported' },
			{ kind: 'acknowledgement' },
		]) {
			await receivePayload(session);
			await session.sendPayload(encodeSessionPayload(answer));
		}
		await jest.advanceTimersByTimeAsync(0);

		expect(listMessageStates(barista)).toEqual(['failed', 'delivered']);
	});

	test.each([
		[2, undefined],
		[3, { code: 'not-accepted' }],
	])(
		'after a 1.0 peer closes %i sessions on a record, its failure is %j',
		async (sessionCount, expectedFailure) => {
			const { barista, coach } = await setUpDevices();
			coach.adapters.appLifecycle.setForeground(false);
			await jest.advanceTimersByTimeAsync(0);
			await sendText(barista, coach, 'Hello');

			for (let index = 0; index < sessionCount; index++) {
				const session = await (await openManualConnection(coach, barista))();
				await receivePayload(session);
				session.close();
			}
			await jest.advanceTimersByTimeAsync(0);

			expect([...barista.state.outbox.values()].map(({ failure }) => failure)).toEqual([
				expectedFailure,
			]);
		},
	);
});
