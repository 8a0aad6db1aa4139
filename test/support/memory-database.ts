import { createMemoryStore } from '../../dev/community/memory-store';
import { MemoryTables } from '../../dev/community/memory-tables';

/** Rows are immutable, so the copy shares them. */
function copyTables(tables) {
	return Object.fromEntries(
		Object.entries(tables).map(([name, table]) => [
			name,
			Array.isArray(table) ? [...table] : new Map(table),
		]),
	);
}

/** Opens a community store on a copy of `dump`. */
export function openMemoryDatabase(dump = new MemoryTables()) {
	const tables = copyTables(dump);
	return { store: createMemoryStore(tables), createDump: () => copyTables(tables) };
}
