import { useLingui } from '@lingui/react/macro';
import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';

import { LIST_PADDING, PAGE_ENTRY_COUNT } from '@/components/library/result-list';
import { ListCell } from '@/components/ui/list-cell';
import { StateMessage } from '@/components/ui/state-message';
import type { Entry } from '@/domain/entry';
import type { QueryResult } from '@/domain/query/run-query';
import type { EntrySelection } from '@/hooks/library/use-entry-selection';
import { useQueryState } from '@/hooks/library/use-query-state';

import { SelectionRow } from './selection-row';

/** The number of rows that are visible above the long-pressed entry. */
const PRECEDING_ROW_COUNT = 2;

function getInitialIndex(result: QueryResult, firstEntry?: Entry): number {
	const entryIndex = firstEntry ? result.getAll().indexOf(firstEntry) : 0;
	return Math.max(entryIndex - PRECEDING_ROW_COUNT, 0);
}

interface SelectionListProps {
	readonly result: QueryResult;
	readonly selection: EntrySelection;
	readonly firstEntry?: Entry;
}

export function SelectionList({ result, selection, firstEntry }: SelectionListProps): ReactNode {
	const { t } = useLingui();
	const { query } = result.request;
	const queryKey = JSON.stringify(query);
	const [start] = useState(() => ({ queryKey, index: getInitialIndex(result, firstEntry) }));
	const [entryLimit, setEntryLimit] = useQueryState(query, start.index + PAGE_ENTRY_COUNT);
	const entries = result.getFirst(entryLimit);
	if (entries.length === 0) {
		return (
			<StateMessage
				icon={SearchX}
				title={t`No entries match`}
				description={t`Remove a filter to see more.`}
			/>
		);
	}

	return (
		<FlashList
			key={queryKey}
			CellRendererComponent={ListCell}
			data={entries}
			initialScrollIndex={
				queryKey === start.queryKey && start.index > 0 ? start.index : undefined
			}
			renderItem={({ item: entry, index }) => (
				<SelectionRow
					entry={entry}
					request={result.request}
					isSelected={selection.isSelected(entry)}
					isFirst={index === 0}
					isLast={index === result.entryCount - 1}
					onPress={selection.toggleEntry}
				/>
			)}
			keyExtractor={(entry) => entry.id}
			onEndReached={() => setEntryLimit(entries.length + PAGE_ENTRY_COUNT)}
			onEndReachedThreshold={3}
			maintainVisibleContentPosition={{ disabled: true }}
			contentContainerStyle={{ paddingHorizontal: LIST_PADDING, paddingBottom: LIST_PADDING }}
		/>
	);
}
