import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { TOPIC_GLYPHS } from '@/components/topic/topic-glyphs';
import { useTopicPalette } from '@/components/topic/topic-palette';
import { Pill } from '@/components/ui/pill';
import { PillGroup } from '@/components/ui/pill-picker';
import { toggleItem } from '@/domain/toggle-item';
import type { Topic } from '@/domain/topic';
import type { QueryControls } from '@/hooks/library/use-library';
import { useFormatter } from '@/hooks/use-formatter';
import { useTopics } from '@/hooks/use-topics';

import { listOptions, ORIGIN_LABELS } from './filter-text';

interface TopicPillProps extends QueryControls {
	readonly topic: Topic;
}

function TopicPill({ topic, query: { topicIds }, updateQuery }: TopicPillProps): ReactNode {
	const { accent } = useTopicPalette(topic.color);
	return (
		<Pill
			role="checkbox"
			label={topic.name}
			icon={TOPIC_GLYPHS[topic.icon]}
			iconColor={accent}
			isSelected={topicIds.includes(topic.id)}
			onPress={() => updateQuery({ topicIds: toggleItem(topicIds, topic.id) })}
		/>
	);
}

export function TopicFilter(controls: QueryControls): ReactNode {
	const { t } = useLingui();
	const topics = useTopics();
	return (
		<PillGroup title={t`Your topics`}>
			{topics.map((topic) => (
				<TopicPill key={topic.id} topic={topic} {...controls} />
			))}
		</PillGroup>
	);
}

export function SourceFilter({ query: { origins }, updateQuery }: QueryControls): ReactNode {
	const { t } = useLingui();
	const formatter = useFormatter();
	return (
		<PillGroup title={t`Source`}>
			{listOptions(formatter, ORIGIN_LABELS).map(({ value, label }) => (
				<Pill
					key={value}
					role="checkbox"
					label={label}
					isSelected={origins.includes(value)}
					onPress={() => updateQuery({ origins: toggleItem(origins, value) })}
				/>
			))}
		</PillGroup>
	);
}
