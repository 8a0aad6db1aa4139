import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { CollapsingHeader } from '@/components/library/collapsing-header';
import { LibraryResults } from '@/components/library/library-results';
import { ResultSummary } from '@/components/library/result-summary';
import { SearchField } from '@/components/library/search-bar';
import type { HeaderLayout } from '@/components/library/use-header-layout';
import { SharedLog } from '@/components/shared-topic/log/shared-log';
import { Pill } from '@/components/ui/pill';
import type { Topic } from '@/domain/topic';
import { useLibrary } from '@/hooks/library/use-library';
import type { TopicViewControls } from '@/hooks/topics/use-topic-view';
import { useJournal } from '@/hooks/use-journal';

/** The height at the default text size, used until the first layout. */
const INITIAL_CONTROLS_HEIGHT = 104;

interface EntriesTabProps extends TopicViewControls {
	readonly topic: Topic;
	/** The layout of the screen's header, which the tab's own controls extend. */
	readonly headerLayout: HeaderLayout;
}

export function EntriesTab({ topic, headerLayout, view, updateView }: EntriesTabProps): ReactNode {
	const { t } = useLingui();
	const library = useLibrary(topic.id);
	const { query, updateQuery, prepareSearch } = library;
	const isShared = useJournal((state) => state.sharedEntryListByTopicId.has(topic.id));
	const libraryViewOptions = [
		{ value: 'cards', label: t`Cards` },
		{ value: 'table', label: t`Table` },
	] as const;
	const logLabel = t({ message: 'Log', context: 'Noun: the list of a shared topic’s entries' });
	const sharedViewOptions = [{ value: 'log', label: logLabel }, ...libraryViewOptions] as const;
	const viewOptions = isShared ? sharedViewOptions : libraryViewOptions;
	const entryView = (viewOptions.find(({ value }) => value === view.entryView) ?? viewOptions[0])
		.value;
	const [controlsHeight, setControlsHeight] = useState(INITIAL_CONTROLS_HEIGHT);
	const layout = {
		...headerLayout,
		height: headerLayout.height + controlsHeight,
		collapseDistance: headerLayout.collapseDistance + controlsHeight,
	};
	return (
		<>
			<CollapsingHeader layout={layout} top={headerLayout.height}>
				<View
					className="gap-1 bg-background px-4 pb-2"
					onLayout={(event) => setControlsHeight(event.nativeEvent.layout.height)}
				>
					<View className="flex-row flex-wrap items-center justify-between">
						<View
							role="radiogroup"
							aria-label={t({
								message: 'View',
								context: 'Noun: how entries are shown',
							})}
							className="flex-row gap-2"
						>
							{viewOptions.map(({ value, label }) => (
								<Pill
									key={value}
									label={label}
									isSelected={value === entryView}
									onPress={() => updateView({ entryView: value })}
								/>
							))}
						</View>
						{entryView !== 'log' && <ResultSummary {...library} />}
					</View>
					{entryView !== 'log' && (
						<SearchField
							query={query}
							updateQuery={updateQuery}
							onFocus={prepareSearch}
						/>
					)}
				</View>
			</CollapsingHeader>
			{entryView === 'log' ? (
				<SharedLog topic={topic} headerLayout={layout} />
			) : (
				<LibraryResults library={library} view={entryView} headerLayout={layout} />
			)}
		</>
	);
}
