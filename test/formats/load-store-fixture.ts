import { openJournal } from '@/stores/journal';
import { createFakeAdapters } from '@test/fakes/create-fake-adapters';

/** Opens the journal alone, because the app's services would dial the stored community. */
export async function loadStoreFixture({ values, secrets }) {
	const adapters = createFakeAdapters();
	await adapters.keyValueStorage.setMany(values);
	await adapters.secureStorage.setSecret('database-key', secrets['database-key']);
	return (await openJournal(adapters)).getLoadedState();
}
