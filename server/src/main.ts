import { encodeInvitation } from '@tare/protocol/community/invitation';

import { printInvitation } from './cli/print-invitation';
import { runProgram } from './cli/run-program';
import { createServer } from './create-server';
import { connectPostgres } from './db/connect-postgres';
import { UsageError } from './errors';
import type { ServiceContext } from './services/context';
import { createInvitation } from './services/invitation-service';
import { readSettings } from './settings';

async function printFirstInvitation(context: ServiceContext): Promise<void> {
	const members = await context.store.listMembers();
	if (members.length > 0) return;

	const invitation = await createInvitation(context, { lifetimeDays: 1, maxUseCount: 1 });
	console.log('No one has joined yet. This invitation admits one person within 24 hours:');
	await printInvitation(encodeInvitation(invitation));
}

/** The listeners stay, since npm forwards a signal that the terminal has already sent. */
function waitForShutdownSignal(): Promise<unknown> {
	return new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}

async function runService(): Promise<void> {
	const { databaseUrl, community, host, port, trustedProxies } = readSettings(process.env);
	const { store, relay, close } = await connectPostgres(databaseUrl);
	const { app, io, context } = createServer({
		store,
		socketAdapter: relay.socketAdapter,
		community,
		trustedProxies,
		logStream: process.stderr,
	});
	// Reconnecting makes each phone authenticate and catch up.
	relay.onRecovery(() => io.local.disconnectSockets(true));

	const shutdownSignal = waitForShutdownSignal();
	await app.listen({ host, port }).catch((error: unknown) => {
		throw new UsageError(`Cannot listen on HOST ${host} and PORT ${port}: ${String(error)}`);
	});
	await printFirstInvitation(context);

	await shutdownSignal;
	await app.close();
	await close();
	app.log.info('Server stopped');
}

void runProgram(runService);
