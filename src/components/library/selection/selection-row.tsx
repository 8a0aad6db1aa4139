import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from 'tailwind-variants';

import { Figure } from '@/components/ui/figure';
import { ChoiceMark } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import {
	type Column,
	getColumns,
	getColumnValues,
	getHeadlineColumns,
	isNumericField,
} from '@/domain/columns';
import type { Entry } from '@/domain/entry';
import { getSummaryValues } from '@/domain/entry-summary';
import { getEntryName } from '@/domain/fields/entry-name';
import { formatFigure } from '@/domain/format/figure-format';
import { formatValueText, joinHeadlineValues } from '@/domain/format/value-format';
import type { QueryRequest } from '@/domain/query/run-query';
import { useEntryValues } from '@/hooks/use-entry-values';
import { useFormatter } from '@/hooks/use-formatter';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { useJournal } from '@/hooks/use-journal';
import { findEntryTopic } from '@/stores/selectors';
import type { TopicSnapshot } from '@tare/protocol/topic-snapshot';

/** Returns the sorted column, or else the headline. A pair stays whole only if it has one unit. */
function getFigureColumns(topic: TopicSnapshot, sortedFieldId?: string): Column[] {
	const sortedColumn = getColumns(topic).find(({ id }) => id === sortedFieldId);
	if (sortedColumn && isNumericField(sortedColumn)) return [sortedColumn];
	const columns = getHeadlineColumns(topic).filter(isNumericField);
	const [first, second] = columns;
	return first?.unit && first.unit === second?.unit ? columns : columns.slice(0, 1);
}

interface SelectionRowProps {
	readonly entry: Entry;
	readonly request: QueryRequest;
	readonly isSelected: boolean;
	readonly isFirst: boolean;
	readonly isLast: boolean;
	readonly onPress: (entry: Entry) => void;
}

export function SelectionRow({
	entry,
	request: { query, currentTime },
	isSelected,
	isFirst,
	isLast,
	onPress,
}: SelectionRowProps): ReactNode {
	const formatter = useFormatter();
	const hasLargeText = useHasLargeText();
	const topic = useJournal((state) => findEntryTopic(state, entry));
	const values = useEntryValues(entry);
	if (!topic) return null;

	const sortedFieldId = query.sortOrder.field?.fieldId;
	const figureColumns = getFigureColumns(topic, sortedFieldId);
	const figure = joinHeadlineValues(
		getColumnValues(figureColumns, values).map(({ column, value }) =>
			formatFigure(formatter, column, value),
		),
	);
	const details = [
		`${formatter.formatShortDate(entry.measuredAt, currentTime)}, ${formatter.formatTime(entry.measuredAt)}`,
		...(entry.source ? [entry.source.authorName] : []),
		...getSummaryValues(topic, values, sortedFieldId)
			.filter(({ column }) => !figureColumns.includes(column))
			.map(
				({ column, value }) =>
					`${column.name}\u00a0${formatValueText(formatter, column, value)}`,
			),
	];
	return (
		<Touchable
			role="checkbox"
			aria-checked={isSelected}
			onPress={() => onPress(entry)}
			className={cn('bg-surface px-4', isFirst && 'rounded-t-3xl', isLast && 'rounded-b-3xl')}
		>
			{!isFirst && <View className="h-px bg-separator" />}
			<View className="min-h-17 flex-row items-center gap-3 py-3">
				<ChoiceMark role="radio" isSelected={isSelected} />
				<View className={cn('flex-1', !hasLargeText && 'flex-row items-center gap-3')}>
					<View className={cn(!hasLargeText && 'flex-1')}>
						<Text variant="label" numberOfLines={hasLargeText ? 2 : 1}>
							{getEntryName(topic, values) ?? topic.name}
						</Text>
						<Text variant="small" tone="muted" numberOfLines={2}>
							{details.join(' · ')}
						</Text>
					</View>
					{figure && (
						<Figure
							isSmall
							value={figure}
							className={cn(!hasLargeText && 'max-w-[55%]')}
						/>
					)}
				</View>
			</View>
		</Touchable>
	);
}
