import type { Adapters } from '@/adapters/adapters';
import { ChangeSet } from '@/db/change-set';
import type { CollectionName, Rows } from '@/db/schema';
import { RecordNotFoundError } from '@/domain/errors';

import { createJournalState, type JournalState, type RowMaps, updateRowMap } from './journal-state';

/** One atomic change under construction. Its getters see its own changes; `state` does not. */
export class Transaction extends ChangeSet {
	constructor(
		readonly state: JournalState,
		readonly currentTime: number,
		readonly createUuid: () => string,
	) {
		super();
	}

	findRow<Name extends CollectionName>(name: Name, id: string): Rows[Name] | undefined {
		const changes = this.getChanges(name);
		return changes.has(id) ? changes.get(id) : this.getCommittedRows(name).get(id);
	}

	/** Throws `RecordNotFoundError` if the row is absent. */
	getRow<Name extends CollectionName>(name: Name, id: string): Rows[Name] {
		const row = this.findRow(name, id);
		if (!row) throw new RecordNotFoundError(name, id);
		return row;
	}

	/** Costs O(n). For entries, prefer the lists in `state`. */
	getRows<Name extends CollectionName>(name: Name): Rows[Name][] {
		return [...updateRowMap(this.getCommittedRows(name), this.getChanges(name)).values()];
	}

	removeMatchingRows<Name extends CollectionName>(
		name: Name,
		isMatch: (row: Rows[Name]) => boolean,
	): void {
		for (const row of this.getRows(name)) {
			if (isMatch(row)) this.removeRow(name, row.id);
		}
	}

	private getCommittedRows<Name extends CollectionName>(name: Name): RowMaps[Name] {
		const rowMaps: RowMaps = this.state;
		return rowMaps[name];
	}
}

export function createTransaction(
	{ clock, cryptography }: Pick<Adapters, 'clock' | 'cryptography'>,
	state = createJournalState(),
): Transaction {
	return new Transaction(state, clock.getTime(), cryptography.createUuid);
}
