import {
	completePairing,
	createEndpoint,
	getErrorCodes,
	startPairing,
} from '@test/nearby/endpoints';
import { connectStreams, connectThroughRelay } from '@test/nearby/stream-pairs';

import { acceptConnection } from './accept-connection';
import { initiatePairing } from './pairing-handshake';

async function requestPairing(responder, initiator = createEndpoint('Runner')) {
	return startPairing(await connectStreams(), { initiator, responder });
}

/** Takes the responder's key, which determines the code, and disconnects without revealing. */
async function abortAttempts(responder, attemptCount) {
	for (let index = 0; index < attemptCount; index++) {
		const relay = await connectThroughRelay({
			fromServer: () => {
				relay.client.close();
				return [];
			},
		});
		await getErrorCodes(
			initiatePairing(relay.client, createEndpoint('Unpaired')),
			acceptConnection(relay.server, responder),
		);
	}
}

test('refuses a second incoming pairing as busy', async () => {
	const coach = createEndpoint('Coach');
	await requestPairing(coach);

	await expect(requestPairing(coach)).rejects.toMatchObject({ code: 'busy' });
	expect(coach.pairingGuard.getStatus()).toBe('busy');
});

test('refuses a phone that pairs with itself', async () => {
	const coach = createEndpoint('Coach');

	await expect(requestPairing(coach, coach)).rejects.toMatchObject({ code: 'busy' });
});

test('reports the suspension at the fifth aborted attempt', async () => {
	const coach = createEndpoint('Coach');

	await abortAttempts(coach, 4);
	expect(coach.onSuspend).not.toHaveBeenCalled();

	await abortAttempts(coach, 1);
	expect(coach.onSuspend).toHaveBeenCalledTimes(1);
});

test('counts declined codes as aborted attempts', async () => {
	const runner = createEndpoint('Runner');

	for (let index = 0; index < 5; index++) {
		const { initiator, responder } = await requestPairing(createEndpoint('Coach'), runner);
		responder.cancel();
		await getErrorCodes(initiator.result);
	}

	expect(runner.pairingGuard.getStatus()).toBe('suspended');
});

test('does not count refused requests', async () => {
	const runner = createEndpoint('Runner');
	const coach = { ...createEndpoint('Coach'), isAcceptingPairing: () => false };

	for (let index = 0; index < 5; index++) {
		const { client, server } = await connectStreams();
		await getErrorCodes(initiatePairing(client, runner), acceptConnection(server, coach));
	}

	expect(runner.pairingGuard.getStatus()).toBe('idle');
	expect(coach.pairingGuard.getStatus()).toBe('idle');
});

test('resets the count after a confirmed pairing', async () => {
	const coach = createEndpoint('Coach');
	await abortAttempts(coach, 4);

	await completePairing(await connectStreams(), {
		initiator: createEndpoint('Runner'),
		responder: coach,
	});
	await abortAttempts(coach, 1);

	expect(coach.pairingGuard.getStatus()).toBe('idle');
});

describe('while suspended', () => {
	let coach;

	beforeEach(async () => {
		coach = createEndpoint('Coach');
		await abortAttempts(coach, 5);
	});

	test('refuses incoming pairings', async () => {
		await expect(requestPairing(coach)).rejects.toMatchObject({ code: 'not-accepting' });
	});

	test('refuses outgoing pairings', async () => {
		await expect(requestPairing(createEndpoint('Runner'), coach)).rejects.toMatchObject({
			code: 'suspended',
		});
	});

	test('pairs again after resumePairing', async () => {
		coach.pairingGuard.resumePairing();

		const { initiator, responder } = await requestPairing(coach);

		expect(responder.code).toBe(initiator.code);
	});
});
