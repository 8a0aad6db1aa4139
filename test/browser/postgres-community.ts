import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';

import { decodeInvitation, encodeInvitation } from '@tare/protocol/community/invitation';

import { buildEnvironment, spawnScript } from '../../server/test/support/processes';
import { createTemporaryDatabase, runQuery } from '../../server/test/support/temporary-database';

export interface PostgresCommunity {
	readonly url: string;
	readonly invitationLink: string;
	/** Resolves to every row of every table as text, followed by each envelope's decoded bytes. */
	dumpDatabase(): Promise<string>;
}

/** The service signs for its public address, so it must know its port before it listens. */
async function findFreePort(): Promise<number> {
	const server = createServer().listen(0, '127.0.0.1');
	await once(server, 'listening');
	const { port } = server.address() as AddressInfo;
	await once(server.close(), 'close');
	return port;
}

async function dumpDatabase(databaseUrl: string): Promise<string> {
	const tables = (await runQuery(
		databaseUrl,
		"select tablename from pg_tables where schemaname = 'public'",
	)) as { tablename: string }[];
	const queries = [
		...tables.map(({ tablename }) => `select t::text from "${tablename}" t`),
		"select encode(decode(ciphertext, 'base64'), 'escape') from envelopes",
	];
	return JSON.stringify(await runQuery(databaseUrl, queries.join(' union all ')));
}

/** Runs `task` against the real service, in its own process, on a temporary database of DATABASE_URL. */
export async function runWithPostgresCommunity(
	task: (community: PostgresCommunity) => Promise<void>,
): Promise<void> {
	const database = await createTemporaryDatabase();
	const port = await findFreePort();
	const url = `http://127.0.0.1:${port}`;
	const environment = { ...buildEnvironment(database.url), PUBLIC_URL: url, PORT: String(port) };
	const service = spawnScript(['src/main.ts'], environment);
	try {
		await service.waitForUrl();
		const cli = spawnScript(
			['src/cli/main.ts', 'invitations', 'create', '--uses', '2'],
			environment,
		);
		await cli.waitForExit();
		const invitationLink = encodeInvitation(decodeInvitation(cli.output.stdout, Date.now()));
		await task({ url, invitationLink, dumpDatabase: () => dumpDatabase(database.url) });
	} finally {
		await service.stop('SIGTERM');
		await database.drop();
	}
}
