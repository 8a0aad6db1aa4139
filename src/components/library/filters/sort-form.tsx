import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { PillPicker } from '@/components/ui/pill-picker';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { getColumns } from '@/domain/columns';
import {
	type FieldReference,
	findColumn,
	getInitialDirection,
	isTopicIncluded,
} from '@/domain/query/library-query';
import type { QueryControls } from '@/hooks/library/use-library';
import { useFormatter } from '@/hooks/use-formatter';
import { useJournal } from '@/hooks/use-journal';
import { useTopics } from '@/hooks/use-topics';
import type { FieldType } from '@tare/protocol/field';

import { DIRECTION_LABELS, listOptions } from './filter-text';

export function SortForm({ query, updateQuery }: QueryControls): ReactNode {
	const { t } = useLingui();
	const formatter = useFormatter();
	const { topicIds, sortOrder } = query;
	const topicById = useJournal((state) => state.topics);
	const topics = useTopics().filter(({ id }) => isTopicIncluded(topicIds, id));

	function getSortType(field?: FieldReference): FieldType {
		return (field && findColumn(topicById, field))?.type ?? 'date';
	}

	function selectField(field?: FieldReference): void {
		const type = getSortType(field);
		const isSameType = type === getSortType(sortOrder.field);
		const direction = isSameType ? sortOrder.direction : getInitialDirection(type);
		updateQuery({ sortOrder: { field, direction } });
	}

	return (
		<>
			<SegmentedControl
				accessibilityLabel={t({ message: 'Order', context: 'Sort order' })}
				segments={listOptions(formatter, DIRECTION_LABELS[getSortType(sortOrder.field)])}
				selectedValue={sortOrder.direction}
				onSelect={(direction) => updateQuery({ sortOrder: { ...sortOrder, direction } })}
			/>
			<PillPicker
				title={t`All entries`}
				options={[{ value: 'date', label: t`Date` }]}
				selectedValue={sortOrder.field ? '' : 'date'}
				onSelect={() => selectField(undefined)}
			/>
			{topics.map((topic) => (
				<PillPicker
					key={topic.id}
					title={topic.name}
					options={getColumns(topic).map(({ id, name }) => ({ value: id, label: name }))}
					selectedValue={
						sortOrder.field?.topicId === topic.id ? sortOrder.field.fieldId : ''
					}
					onSelect={(fieldId) => selectField({ topicId: topic.id, fieldId })}
				/>
			))}
		</>
	);
}
