import { createTemporaryDatabase } from './temporary-database';

/** Jest's global setup: an unusable DATABASE_URL fails once, not in every test. */
export default async function checkDatabase(): Promise<void> {
	const database = await createTemporaryDatabase();
	await database.drop();
}
