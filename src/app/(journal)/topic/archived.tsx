import { useLingui } from '@lingui/react/macro';
import Archive from 'lucide-react-native/icons/archive';
import type { ReactNode } from 'react';

import { PageTitle } from '@/components/layout/page-title';
import { Screen } from '@/components/layout/screen';
import { ScrollBody } from '@/components/layout/scroll-body';
import { TopBar } from '@/components/layout/top-bar';
import { ArchivedTopicRow } from '@/components/topics/archived-topic-row';
import { TopicMenu } from '@/components/topics/topic-menu';
import { ListGroup } from '@/components/ui/list-group';
import { StateMessage } from '@/components/ui/state-message';
import type { Topic } from '@/domain/topic';
import { useSheetItem } from '@/hooks/use-sheet-item';
import { useArchivedTopics } from '@/hooks/use-topics';

export default function ArchivedTopicsScreen(): ReactNode {
	const { t } = useLingui();
	const topics = useArchivedTopics();
	const { item: menuTopic, openSheet, sheetProps } = useSheetItem<Topic>();
	return (
		<Screen>
			<TopBar />
			<ScrollBody>
				<PageTitle
					title={t({
						message: 'Archived',
						comment: 'State of one topic, and title of the list of such topics',
					})}
					subtitle={t`These topics keep their entries, and send no reminders.`}
				/>
				{topics.length > 0 ? (
					<ListGroup>
						{topics.map((topic) => (
							<ArchivedTopicRow
								key={topic.id}
								topic={topic}
								onOpenMenu={() => openSheet(topic)}
							/>
						))}
					</ListGroup>
				) : (
					<StateMessage
						icon={Archive}
						title={t`Nothing is archived`}
						description={t`To put a topic away, hold its card in Topics.`}
					/>
				)}
			</ScrollBody>
			{menuTopic && <TopicMenu topic={menuTopic} {...sheetProps} />}
		</Screen>
	);
}
