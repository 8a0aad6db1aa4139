import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { NewEntryButton } from '@/components/entry/new-entry-button';
import { PageTitle } from '@/components/layout/page-title';
import { type Segment, SegmentedControl } from '@/components/ui/segmented-control';
import type { Settings } from '@/domain/settings';
import { useLibrary } from '@/hooks/library/use-library';
import { useServices } from '@/hooks/use-app';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useJournal } from '@/hooks/use-journal';
import { updateSettings } from '@/services/settings-service';
import { getSettings } from '@/stores/selectors';

import { CollapsingHeader } from './collapsing-header';
import { FilterPills } from './filters/filter-pills';
import { QuerySheets, type SheetName } from './filters/query-sheets';
import { LibraryResults } from './library-results';
import { ResultSummary } from './result-summary';
import { SearchBar } from './search-bar';
import { useHeaderLayout } from './use-header-layout';

/** The Library of a journal that has entries. */
export function LibraryBrowser(): ReactNode {
	const { t } = useLingui();
	const services = useServices();
	const library = useLibrary();
	const { query, updateQuery } = library;
	// The round button would cover the buttons of such a message.
	const hasMessage = library.status === 'failed' || library.result?.entryCount === 0;
	const headerLayout = useHeaderLayout();
	const { setTitleHeight, setControlsHeight } = headerLayout;
	const [sheetName, setSheetName] = useState<SheetName>();
	const view = useJournal((state) => getSettings(state).libraryView);
	const viewAction = useAsyncAction(
		(libraryView: Settings['libraryView']) => updateSettings(services, { libraryView }),
		t`Couldn’t change the view`,
	);
	const filterPills = (
		<FilterPills query={query} updateQuery={updateQuery} onOpenSheet={setSheetName} />
	);
	const viewSegments: readonly Segment<Settings['libraryView']>[] = [
		{ value: 'cards', label: t`Cards` },
		{ value: 'table', label: t`Table` },
		{ value: 'timeline', label: t`Timeline` },
	];

	return (
		<View className="flex-1 overflow-hidden">
			<CollapsingHeader layout={headerLayout}>
				<View
					className="bg-background px-4 pt-4 pb-1"
					onLayout={(event) => setTitleHeight(event.nativeEvent.layout.height)}
				>
					<PageTitle
						title={t`Library`}
						trailing={
							<View className="pt-3">
								<ResultSummary {...library} />
							</View>
						}
					/>
				</View>
				<View
					className="gap-1 bg-background px-4 pt-1 pb-3"
					onLayout={(event) => setControlsHeight(event.nativeEvent.layout.height)}
				>
					<SearchBar
						query={query}
						updateQuery={updateQuery}
						onFocus={library.prepareSearch}
						onOpenSheet={setSheetName}
					/>
					{filterPills}
					<SegmentedControl
						accessibilityLabel={t({
							message: 'View',
							context: 'Noun: how entries are shown',
						})}
						segments={viewSegments}
						selectedValue={view}
						onSelect={viewAction.run}
					/>
				</View>
			</CollapsingHeader>
			<LibraryResults
				library={library}
				view={view}
				headerLayout={headerLayout}
				filterPills={filterPills}
			/>
			{!hasMessage && <NewEntryButton scrollOffset={headerLayout.scrollOffset} />}
			<QuerySheets library={library} sheetName={sheetName} onChangeSheet={setSheetName} />
		</View>
	);
}
