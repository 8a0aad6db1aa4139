import { startTopicWithTwoMembers } from './community';
import { openMemoryDatabase } from './memory-database';

// Loaded on demand: drizzle's hundreds of modules would slow the in-memory run.
const openDatabase =
	globalThis.TEST_STORE === 'postgres'
		? jest.requireActual('../../server/test/support/test-postgres-store').openTestDatabase
		: openMemoryDatabase;

/** Like `startTopicWithTwoMembers`, but on PostgreSQL under `npm run test:postgres`, and with backups. */
export async function startRestorableCommunity() {
	let database = await openDatabase();
	const store = { ...database.store };
	const scenario = await startTopicWithTwoMembers({ store });

	return {
		...scenario,
		createDump: () => database.createDump(),
		/** Drops every connection, as stopping the service does. */
		async restoreDump(dump) {
			scenario.community.setSwitches({ isOffline: true });
			database = await openDatabase(dump);
			Object.assign(store, database.store);
			scenario.community.setSwitches({ isOffline: false });
		},
	};
}
