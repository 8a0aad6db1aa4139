import { useState } from 'react';

import type { Entry } from '@/domain/entry';
import type { LibraryQuery } from '@/domain/query/library-query';
import type { QueryResult } from '@/domain/query/run-query';
import { toggleItem } from '@/domain/toggle-item';

/** Holds only the exceptions, so that a tap costs the same in a result of any size. */
interface SelectionState {
	readonly query: LibraryQuery;
	readonly isInverted: boolean;
	readonly toggledIds: readonly string[];
}

export interface EntrySelection {
	readonly entryCount: number;
	readonly isSelected: (entry: Entry) => boolean;
	readonly listEntries: () => Entry[];
	readonly toggleEntry: (entry: Entry) => void;
	readonly setAllSelected: (isSelected: boolean) => void;
}

/** Selects among the entries of `result`. Another query starts with none selected. */
export function useEntrySelection(result: QueryResult, firstEntry?: Entry): EntrySelection {
	const { query } = result.request;
	const emptyState: SelectionState = { query, isInverted: false, toggledIds: [] };
	const [state, setState] = useState<SelectionState>({
		...emptyState,
		toggledIds: firstEntry ? [firstEntry.id] : [],
	});
	const { isInverted, toggledIds } = state.query === query ? state : emptyState;
	const toggledIdSet = new Set(toggledIds);
	const isSelected = ({ id }: Entry): boolean => toggledIdSet.has(id) !== isInverted;
	return {
		entryCount: isInverted ? result.entryCount - toggledIds.length : toggledIds.length,
		isSelected,
		listEntries: () => result.getAll().filter(isSelected),
		toggleEntry: ({ id }) =>
			setState({ query, isInverted, toggledIds: toggleItem(toggledIds, id) }),
		setAllSelected: (areAllSelected) => setState({ ...emptyState, isInverted: areAllSelected }),
	};
}
