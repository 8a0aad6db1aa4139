import { Server } from 'socket.io';

import { connectPostgres } from '../db/connect-postgres';
import type { ServiceContext } from '../services/context';
import { readSettings } from '../settings';
import { broadcastChange, type SocketServer } from '../socket/broadcast';

/** Runs one command against the database, and relays its changes to the running instances. */
export async function runWithContext(
	command: (context: ServiceContext) => Promise<void>,
): Promise<void> {
	const { databaseUrl, community } = readSettings(process.env);
	const { store, relay } = await connectPostgres(databaseUrl);
	// This server listens on no port: it only publishes through the adapter.
	const io: SocketServer = new Server({ adapter: relay.socketAdapter });

	await command({
		store,
		community,
		getCurrentTime: Date.now,
		broadcastChange: (change, checkpoint) => broadcastChange(io, change, checkpoint),
	});
	await relay.flushEvents();
}
