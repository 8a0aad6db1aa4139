import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { Section } from '@/components/layout/section';
import { TopicIcon } from '@/components/topic/topic-icon';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Pill } from '@/components/ui/pill';
import { PillGroup } from '@/components/ui/pill-picker';
import { createTopicChoice } from '@/domain/compare/resolve-variables';
import { chooseDailyColumn, listComparableColumns, type Variable } from '@/domain/compare/variable';
import { isEntryCount } from '@/domain/series/count-columns';
import type { Topic } from '@/domain/topic';
import type { SecondChoice } from '@/hooks/compare/use-comparison';
import { useSeriesSource } from '@/hooks/topics/use-series-source';
import { useFormatter } from '@/hooks/use-formatter';
import { useTopics } from '@/hooks/use-topics';

import { describeDailyValue } from './variable-text';

interface TopicRowProps {
	readonly topic: Topic;
	readonly onSelect: (choice: SecondChoice) => void;
}

function TopicRow({ topic, onSelect }: TopicRowProps): ReactNode {
	const formatter = useFormatter();
	const source = useSeriesSource(topic);
	const column = chooseDailyColumn(source);
	return (
		<ListRow
			leading={<TopicIcon topic={topic} />}
			title={topic.name}
			description={[column.name, describeDailyValue(formatter, column)]
				.filter(Boolean)
				.join(' · ')}
			onPress={() => onSelect({ ...createTopicChoice(source), topicId: topic.id })}
		/>
	);
}

interface CandidateListProps {
	readonly ownVariable: Variable;
	readonly second?: Variable;
	readonly onSelect: (choice: SecondChoice) => void;
}

/** The topic's other fields, and the other topics. */
export function CandidateList({ ownVariable, second, onSelect }: CandidateListProps): ReactNode {
	const { t } = useLingui();
	const { topic } = ownVariable.source;
	const columns = listComparableColumns(topic, ownVariable).filter(
		(column) => !isEntryCount(column),
	);
	const otherTopics = useTopics().filter(
		({ id }) => id !== topic.id && id !== second?.source.topic.id,
	);
	return (
		<>
			{columns.length > 0 && (
				<PillGroup title={t`With another field`} role="radiogroup">
					{columns.map(({ id, name }) => (
						<Pill
							key={id}
							label={name}
							isSelected={
								second?.source.topic.id === topic.id && id === second.column.id
							}
							onPress={() => onSelect({ topicId: topic.id, columnId: id })}
						/>
					))}
				</PillGroup>
			)}
			{otherTopics.length > 0 && (
				<Section title={t`With another topic`}>
					<ListGroup>
						{otherTopics.map((otherTopic) => (
							<TopicRow key={otherTopic.id} topic={otherTopic} onSelect={onSelect} />
						))}
					</ListGroup>
				</Section>
			)}
		</>
	);
}
