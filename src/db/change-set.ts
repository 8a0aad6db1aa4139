import type { CollectionName, Rows } from './schema';

export type RowLists = { readonly [Name in CollectionName]?: readonly Rows[Name][] };

/** The new version of each changed row by id; undefined for a removed row. */
export type RowChanges<Row> = ReadonlyMap<string, Row | undefined>;

/** Rows to put and remove, across collections. The last change to an id wins. */
export class ChangeSet {
	private readonly changesByName = new Map<CollectionName, Map<string, unknown>>();

	putRow<Name extends CollectionName>(name: Name, row: Rows[Name]): void {
		this.getMutableChanges(name).set(row.id, row);
	}

	putRows<Name extends CollectionName>(name: Name, rows: readonly Rows[Name][]): void {
		const changes = this.getMutableChanges(name);
		for (const row of rows) changes.set(row.id, row);
	}

	removeRow(name: CollectionName, id: string): void {
		this.getMutableChanges(name).set(id, undefined);
	}

	getChangedNames(): CollectionName[] {
		return [...this.changesByName.keys()];
	}

	getChanges<Name extends CollectionName>(name: Name): RowChanges<Rows[Name]> {
		return (this.changesByName.get(name) ?? new Map()) as RowChanges<Rows[Name]>;
	}

	private getMutableChanges(name: CollectionName): Map<string, unknown> {
		const changes = this.changesByName.get(name) ?? new Map<string, unknown>();
		this.changesByName.set(name, changes);
		return changes;
	}
}
