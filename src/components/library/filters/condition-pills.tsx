import type { ReactNode } from 'react';

import { findColumn } from '@/domain/query/library-query';
import type { QueryControls } from '@/hooks/library/use-library';
import { useFormatter } from '@/hooks/use-formatter';
import { useJournal } from '@/hooks/use-journal';

import { describeValueCondition } from './filter-text';
import { RemovablePill } from './removable-pill';

export function ConditionPills({ query: { conditions }, updateQuery }: QueryControls): ReactNode {
	const formatter = useFormatter();
	const topics = useJournal((state) => state.topics);
	return conditions.map((condition, index) => {
		const column = findColumn(topics, condition);
		const topic = topics.get(condition.topicId);
		if (!topic || !column) return null;
		return (
			<RemovablePill
				key={index}
				label={`${topic.name}: ${describeValueCondition(formatter, column, condition)}`}
				onRemove={() =>
					updateQuery({ conditions: conditions.filter((other) => other !== condition) })
				}
			/>
		);
	});
}
