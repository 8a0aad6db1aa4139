import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ValueRow } from '@/components/entry/value-row';
import { RangeMark } from '@/components/targets/range-mark';
import { RangeNotes } from '@/components/targets/range-notes';
import { Figure } from '@/components/ui/figure';
import { ListGroup } from '@/components/ui/list-group';
import { Text } from '@/components/ui/text';
import { type ColumnValue, getColumns, getColumnValues, isNumericField } from '@/domain/columns';
import { getSummaryValues } from '@/domain/entry-summary';
import { formatFigure } from '@/domain/format/figure-format';
import { findOutsidePositions } from '@/domain/targets/range-position';
import { useTargets } from '@/hooks/targets/use-targets';
import { useFormatter } from '@/hooks/use-formatter';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import type { FieldValues } from '@tare/protocol/field';
import type { TopicSnapshot } from '@tare/protocol/topic-snapshot';

interface EntryValuesProps {
	readonly topicId: string;
	readonly topic: TopicSnapshot;
	readonly values: FieldValues;
}

/** Every stored and calculated value of an entry, apart from its name. Its card's numbers lead. */
export function EntryValues({ topicId, topic, values }: EntryValuesProps): ReactNode {
	const formatter = useFormatter();
	const hasLargeText = useHasLargeText();
	const targets = useTargets(topicId);
	const outsidePositions = findOutsidePositions(targets, values);
	const summaryValues = getSummaryValues(topic, values);
	const summaryIds = summaryValues.map(({ column }) => column.id);
	const otherColumns = getColumns(topic).filter(
		({ id, isEntryName }) => !isEntryName && !summaryIds.includes(id),
	);
	const columnValues = [...summaryValues, ...getColumnValues(otherColumns, values)];
	const numericValues = columnValues.filter(({ column }) => isNumericField(column));
	if (columnValues.length === 0) return null;

	function renderFigure({ column, value }: ColumnValue): ReactNode {
		return (
			<View
				key={column.id}
				accessible
				className="max-w-full pr-3"
				style={{ minWidth: hasLargeText ? '50%' : '33.3%' }}
			>
				<View className="flex-row items-center gap-1">
					<Figure
						className="shrink"
						isSmall={!summaryIds.includes(column.id)}
						value={formatFigure(formatter, column, value)}
					/>
					<RangeMark position={outsidePositions.get(column.id)} />
				</View>
				<Text variant="caption" tone="muted">
					{column.name}
				</Text>
			</View>
		);
	}

	return (
		<ListGroup>
			{numericValues.length > 0 && (
				<View className="-mr-3 flex-row flex-wrap items-end gap-y-3 py-4">
					{numericValues.map(renderFigure)}
				</View>
			)}
			{outsidePositions.size > 0 && (
				<RangeNotes targets={targets} outsidePositions={outsidePositions} />
			)}
			{columnValues
				.filter(({ column }) => !isNumericField(column))
				.map(({ column, value }) => (
					<ValueRow
						key={column.id}
						label={column.name}
						value={formatFigure(formatter, column, value)}
					/>
				))}
		</ListGroup>
	);
}
