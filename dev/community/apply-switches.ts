import { setTimeout as waitFor } from 'node:timers/promises';

import type { FastifyInstance } from 'fastify';

import type { Acknowledgement } from '@tare/protocol/community/events';
import type { Refusal } from '@tare/protocol/community/refusal';

import type { Switches } from './switches';
import type { SocketServer } from '../../server/src/socket/broadcast';
import { HANDSHAKE_PATH } from '../../server/src/socket/handshake-limit';

const AUTHENTICATION_URLS = ['/challenges', '/sessions'];

const REFUSAL: Refusal = {
	status: 403,
	code: 'refused',
	reason: 'This community is not accepting anything at the moment.',
};

async function waitForDelay({ delayMs }: Switches): Promise<void> {
	if (delayMs > 0) await waitFor(delayMs, undefined, { ref: false });
}

export function applyHttpSwitches(app: FastifyInstance, getSwitches: () => Switches): void {
	app.addHook('onRequest', async ({ url, method, socket }, reply) => {
		// `applySocketSwitches` covers handshakes.
		if (url.startsWith('/dev/') || url === HANDSHAKE_PATH) return;
		await waitForDelay(getSwitches());

		const { isOffline, isRefusing } = getSwitches();
		const isWrite = method !== 'GET' && !AUTHENTICATION_URLS.includes(url);
		if (isOffline) {
			reply.hijack();
			socket.destroy();
		} else if (isRefusing && isWrite) {
			await reply.code(REFUSAL.status).send(REFUSAL);
		}
	});
}

export function applySocketSwitches(io: SocketServer, getSwitches: () => Switches): void {
	io.engine.use((_request: unknown, _response: unknown, next: (error?: Error) => void) => {
		next(getSwitches().isOffline ? new Error('isOffline is true') : undefined);
	});

	io.use((socket, next) => {
		void waitForDelay(getSwitches()).then(() => {
			if (getSwitches().isOffline) socket.conn.close(true);
			else next();
		});
	});

	io.on('connection', (socket) => {
		socket.use((packet, next) => {
			const acknowledge = packet[2] as ((result: Acknowledgement) => void) | undefined;
			void waitForDelay(getSwitches()).then(() => {
				if (getSwitches().isRefusing)
					acknowledge?.({ isAccepted: false, refusal: REFUSAL });
				else next();
			});
		});
	});
}
