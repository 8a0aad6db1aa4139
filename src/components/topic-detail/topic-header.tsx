import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PageTitle } from '@/components/layout/page-title';
import { CollapsingHeader } from '@/components/library/collapsing-header';
import type { HeaderLayout } from '@/components/library/use-header-layout';
import { type Segment, SegmentedControl } from '@/components/ui/segmented-control';
import type { TopicTab } from '@/domain/topic-view';

/** The height of the tabs with their margins, used until the first layout. */
export const INITIAL_TABS_HEIGHT = 60;

interface TopicHeaderProps {
	readonly title: string;
	readonly subtitle?: string;
	readonly layout: HeaderLayout;
	readonly tab: TopicTab;
	readonly onSelectTab: (tab: TopicTab) => void;
}

/** The title scrolls away, and the tabs stay. */
export function TopicHeader({
	title,
	subtitle,
	layout,
	tab,
	onSelectTab,
}: TopicHeaderProps): ReactNode {
	const { t } = useLingui();
	const { setTitleHeight, setControlsHeight } = layout;
	const tabSegments: readonly Segment<TopicTab>[] = [
		{ value: 'overview', label: t`Overview` },
		{ value: 'entries', label: t`Entries` },
		{ value: 'helpers', label: t`Helpers` },
	];
	return (
		<CollapsingHeader layout={layout}>
			<View
				className="bg-background px-4 pb-1"
				onLayout={(event) => setTitleHeight(event.nativeEvent.layout.height)}
			>
				<PageTitle title={title} subtitle={subtitle} />
			</View>
			<View
				className="bg-background px-4 pt-1 pb-3"
				onLayout={(event) => setControlsHeight(event.nativeEvent.layout.height)}
			>
				<SegmentedControl
					accessibilityLabel={t`Section`}
					segments={tabSegments}
					selectedValue={tab}
					onSelect={onSelectTab}
				/>
			</View>
		</CollapsingHeader>
	);
}
