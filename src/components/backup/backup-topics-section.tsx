import { rollup } from 'd3-array';
import type { ReactNode } from 'react';

import { Section } from '@/components/layout/section';
import { TopicIcon } from '@/components/topic/topic-icon';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import type { Backup } from '@/domain/backup/backup-format';
import { useFormatter } from '@/hooks/use-formatter';

const MAX_LISTED_TOPIC_COUNT = 20;

interface BackupTopicsSectionProps {
	readonly backup: Backup;
}

export function BackupTopicsSection({
	backup: { topics, entries },
}: BackupTopicsSectionProps): ReactNode {
	const { formatCount } = useFormatter();
	if (topics.length === 0) return null;

	const entryCountByTopicId = rollup(
		entries,
		({ length }) => length,
		({ topicId }) => topicId,
	);
	const unlistedCount = topics.length - MAX_LISTED_TOPIC_COUNT;
	return (
		<Section
			title="In this backup"
			footnote={
				unlistedCount > 0
					? `And ${formatCount(unlistedCount, 'more topic', 'more topics')}.`
					: undefined
			}
		>
			<ListGroup>
				{topics.slice(0, MAX_LISTED_TOPIC_COUNT).map((topic) => (
					<ListRow
						key={topic.id}
						leading={<TopicIcon topic={topic} />}
						title={topic.name}
						valueText={formatCount(
							entryCountByTopicId.get(topic.id) ?? 0,
							'entry',
							'entries',
						)}
					/>
				))}
			</ListGroup>
		</Section>
	);
}
