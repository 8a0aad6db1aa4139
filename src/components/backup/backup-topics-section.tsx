import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { rollup } from 'd3-array';
import type { ReactNode } from 'react';

import { Section } from '@/components/layout/section';
import { TopicIcon } from '@/components/topic/topic-icon';
import { describeEntryCount } from '@/components/ui/common-text';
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
	const { t } = useLingui();
	const formatter = useFormatter();
	if (topics.length === 0) return null;

	const entryCountByTopicId = rollup(
		entries,
		({ length }) => length,
		({ topicId }) => topicId,
	);
	const unlistedCount = topics.length - MAX_LISTED_TOPIC_COUNT;
	const count = formatter.formatNumber(unlistedCount);
	return (
		<Section
			title={t`In this backup`}
			footnote={
				unlistedCount > 0
					? t`${plural(unlistedCount, {
							one: `And ${count} more topic.`,
							other: `And ${count} more topics.`,
						})}`
					: undefined
			}
		>
			<ListGroup>
				{topics.slice(0, MAX_LISTED_TOPIC_COUNT).map((topic) => (
					<ListRow
						key={topic.id}
						leading={<TopicIcon topic={topic} />}
						title={topic.name}
						valueText={describeEntryCount(
							formatter,
							entryCountByTopicId.get(topic.id) ?? 0,
						)}
					/>
				))}
			</ListGroup>
		</Section>
	);
}
