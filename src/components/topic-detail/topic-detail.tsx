import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { HelperSection } from '@/components/helpers/helper-section';
import { Screen } from '@/components/layout/screen';
import { useHeaderLayout } from '@/components/library/use-header-layout';
import { ReminderSection } from '@/components/reminders/reminder-section';
import { TopicLinkNotices } from '@/components/shared-topic/topic-link-notices';
import { isActiveTopic, type Topic } from '@/domain/topic';
import { useTopicView } from '@/hooks/topics/use-topic-view';
import { useJournal } from '@/hooks/use-journal';
import { getSeriesSource } from '@/stores/series-source';

import { EntriesTab } from './entries-tab';
import { NoEntriesCard } from './no-entries-card';
import { OverviewTab } from './overview/overview-tab';
import { TabScrollView } from './tab-scroll-view';
import { INITIAL_TABS_HEIGHT, TopicHeader } from './topic-header';
import { TopicTopBar } from './topic-top-bar';

interface TopicDetailProps {
	readonly topic: Topic;
}

export function TopicDetail({ topic }: TopicDetailProps): ReactNode {
	const { t } = useLingui();
	const headerLayout = useHeaderLayout(INITIAL_TABS_HEIGHT);
	const viewControls = useTopicView(topic.id);
	const { tab = 'overview' } = viewControls.view;
	const isEmpty = useJournal(
		(state) => state.isFullyLoaded && getSeriesSource(state, topic).entryList.entryCount === 0,
	);

	function renderSections(): ReactNode {
		if (tab === 'helpers') {
			return (
				<>
					<HelperSection topic={topic} />
					<ReminderSection topic={topic} />
				</>
			);
		}
		return isEmpty ? (
			<NoEntriesCard topic={topic} />
		) : (
			<OverviewTab topic={topic} {...viewControls} />
		);
	}

	return (
		<Screen>
			<TopicTopBar topic={topic} headerLayout={headerLayout} />
			<View className="flex-1 overflow-hidden">
				<TopicHeader
					title={topic.name}
					subtitle={
						isActiveTopic(topic)
							? undefined
							: t({
									message: 'Archived',
									comment:
										'State of one topic, and title of the list of such topics',
								})
					}
					layout={headerLayout}
					tab={tab}
					onSelectTab={(nextTab) => viewControls.updateView({ tab: nextTab })}
				/>
				{tab === 'entries' && !isEmpty ? (
					<EntriesTab topic={topic} headerLayout={headerLayout} {...viewControls} />
				) : (
					<TabScrollView key={tab} headerLayout={headerLayout}>
						<TopicLinkNotices topicId={topic.id} />
						{renderSections()}
					</TabScrollView>
				)}
			</View>
		</Screen>
	);
}
