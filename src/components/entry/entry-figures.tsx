import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from 'tailwind-variants';

import { RangeMark } from '@/components/targets/range-mark';
import { Figure } from '@/components/ui/figure';
import { Text, type Tone } from '@/components/ui/text';
import { isNumericField } from '@/domain/columns';
import { getSummaryValues } from '@/domain/entry-summary';
import { formatFigure } from '@/domain/format/figure-format';
import { formatValueText } from '@/domain/format/value-format';
import type { OutsidePositions } from '@/domain/targets/range-position';
import { useFormatter } from '@/hooks/use-formatter';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import type { FieldValues } from '@tare/protocol/field';
import type { TopicSnapshot } from '@tare/protocol/topic-snapshot';

interface EntryFiguresProps {
	readonly topic: TopicSnapshot;
	readonly values: FieldValues;
	/** A field or formula to show even if it is not among the summary values. */
	readonly featuredFieldId?: string;
	readonly outsidePositions?: OutsidePositions;
	readonly tone?: Tone;
}

/** An entry's summary values, side by side. */
export function EntryFigures({
	topic,
	values,
	featuredFieldId,
	outsidePositions,
	tone,
}: EntryFiguresProps): ReactNode {
	const formatter = useFormatter();
	const gapClassName = useHasLargeText() ? 'pr-7' : 'pr-3';
	const summaryValues = getSummaryValues(topic, values, featuredFieldId);
	if (summaryValues.length === 0) return null;

	return (
		<View className="flex-row flex-wrap items-end gap-y-2">
			{summaryValues.map(({ column, value }, index) => (
				<View
					key={column.id}
					className={cn(
						'max-w-full',
						index < summaryValues.length - 1 && ['min-w-[33%]', gapClassName],
					)}
				>
					{isNumericField(column) ? (
						<View className="flex-row items-center gap-1">
							<Figure
								value={formatFigure(formatter, column, value)}
								tone={tone}
								className="shrink"
							/>
							<RangeMark position={outsidePositions?.get(column.id)} />
						</View>
					) : (
						<Text variant="label" tone={tone} numberOfLines={1} className="pb-1">
							{formatValueText(formatter, column, value)}
						</Text>
					)}
					<Text variant="caption" tone={tone ?? 'muted'} numberOfLines={1}>
						{column.name}
					</Text>
				</View>
			))}
		</View>
	);
}
