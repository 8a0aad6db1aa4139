import { useLingui } from '@lingui/react/macro';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { StateMessage } from '@/components/ui/state-message';
import { DEFAULT_QUERY, hasFilters, NO_FILTERS } from '@/domain/query/library-query';
import type { Settings } from '@/domain/settings';
import type { Library } from '@/hooks/library/use-library';

import { CardView } from './card-view';
import { ResultList } from './result-list';
import { ResultSkeleton } from './result-skeleton';
import { SelectionScreen } from './selection/selection-screen';
import { TableView } from './table/table-view';
import { TimelineView } from './timeline/timeline-view';
import type { HeaderLayout } from './use-header-layout';

interface ResultMessageProps {
	readonly library: Library;
	readonly hasIcon: boolean;
}

function ResultMessage({ library, hasIcon }: ResultMessageProps): ReactNode {
	const { t } = useLingui();
	const { result, status, updateQuery } = library;
	if (status === 'failed') {
		return (
			<StateMessage
				icon={hasIcon ? CircleAlert : undefined}
				title={t`Couldn’t search your entries`}
				description={t`Nothing was lost. Start again with all entries.`}
			>
				<Button label={t`Show all entries`} onPress={() => updateQuery(DEFAULT_QUERY)} />
			</StateMessage>
		);
	}
	if (!result) return <ResultSkeleton />;

	const { query } = result.request;
	return (
		<StateMessage
			icon={hasIcon ? SearchX : undefined}
			title={t`No entries match`}
			description={
				hasFilters(query)
					? t`Remove a filter to see more.`
					: t`Search looks in notes, text values and topic names.`
			}
		>
			{hasFilters(query) && (
				<Button label={t`Clear filters`} onPress={() => updateQuery(NO_FILTERS)} />
			)}
			{query.searchText !== '' && (
				<Button
					variant="secondary"
					label={t`Show all entries`}
					onPress={() => updateQuery(DEFAULT_QUERY)}
				/>
			)}
		</StateMessage>
	);
}

interface ResultsProps {
	readonly library: Library;
	readonly view: Settings['libraryView'];
	readonly headerLayout: HeaderLayout;
}

function Results({ library, view, headerLayout }: ResultsProps): ReactNode {
	const { query, result, status, updateQuery } = library;
	if (!result || result.entryCount === 0 || status === 'failed') {
		return (
			<ResultList query={query} headerLayout={headerLayout} data={[]} renderItem={null}>
				<ResultMessage library={library} hasIcon={!headerLayout.isWindowShort} />
			</ResultList>
		);
	}
	const viewProps = { result, headerLayout, onLongPress: library.startSelection };
	switch (view) {
		case 'cards':
			return <CardView {...viewProps} />;
		case 'timeline':
			return <TimelineView {...viewProps} />;
		case 'table':
			return <TableView {...viewProps} onSort={(sortOrder) => updateQuery({ sortOrder })} />;
	}
}

interface LibraryResultsProps extends ResultsProps {
	/** Shown again above the list while entries are selected. */
	readonly filterPills?: ReactNode;
}

export function LibraryResults({ filterPills, ...resultsProps }: LibraryResultsProps): ReactNode {
	const { result, selectionStart, endSelection } = resultsProps.library;
	return (
		<>
			<Results {...resultsProps} />
			{result && selectionStart && (
				<SelectionScreen
					result={result}
					firstEntry={selectionStart.firstEntry}
					filterPills={filterPills}
					onClose={endSelection}
				/>
			)}
		</>
	);
}
