import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { CollapsingHeader } from '@/components/library/collapsing-header';
import { LibraryResults } from '@/components/library/library-results';
import { ResultSummary } from '@/components/library/result-summary';
import { SearchField } from '@/components/library/search-bar';
import type { HeaderLayout } from '@/components/library/use-header-layout';
import { Pill } from '@/components/ui/pill';
import { useLibrary } from '@/hooks/library/use-library';
import type { TopicViewControls } from '@/hooks/topics/use-topic-view';

/** The height at the default text size, used until the first layout. */
const INITIAL_CONTROLS_HEIGHT = 104;

const VIEW_OPTIONS = [
	{ value: 'cards', label: 'Cards' },
	{ value: 'table', label: 'Table' },
] as const;

interface EntriesTabProps extends TopicViewControls {
	readonly topicId: string;
	/** The layout of the screen's header, which the tab's own controls extend. */
	readonly headerLayout: HeaderLayout;
}

export function EntriesTab({
	topicId,
	headerLayout,
	view,
	updateView,
}: EntriesTabProps): ReactNode {
	const library = useLibrary(topicId);
	const { query, updateQuery, prepareSearch } = library;
	const { entryView = 'cards' } = view;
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
					<SearchField query={query} updateQuery={updateQuery} onFocus={prepareSearch} />
					<View className="flex-row flex-wrap items-center justify-between">
						<View role="radiogroup" aria-label="View" className="flex-row gap-2">
							{VIEW_OPTIONS.map(({ value, label }) => (
								<Pill
									key={value}
									label={label}
									isSelected={value === entryView}
									onPress={() => updateView({ entryView: value })}
								/>
							))}
						</View>
						<ResultSummary {...library} />
					</View>
				</View>
			</CollapsingHeader>
			<LibraryResults library={library} view={entryView} headerLayout={layout} />
		</>
	);
}
