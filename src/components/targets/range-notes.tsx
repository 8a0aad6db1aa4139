import { msg } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import type { Formatter } from '@/domain/format/formatter';
import type { OutsidePosition, OutsidePositions } from '@/domain/targets/range-position';
import type { ColumnTarget } from '@/domain/targets/topic-targets';
import { useFormatter } from '@/hooks/use-formatter';

import { formatBound } from './target-text';

function describePosition(
	formatter: Formatter,
	{ target: { min = 0, max = 0 }, column }: ColumnTarget,
	position: OutsidePosition,
): string {
	const limit = formatBound(formatter, column, position === 'below' ? min : max);
	const fieldName = column.name;
	return formatter.translate(
		position === 'below'
			? msg`${fieldName} is below your range, which starts at ${limit}.`
			: msg`${fieldName} is above your range, which ends at ${limit}.`,
	);
}

interface RangeNotesProps {
	readonly targets: readonly ColumnTarget[];
	readonly outsidePositions: OutsidePositions;
}

/** Explains each `RangeMark` of an entry. */
export function RangeNotes({ targets, outsidePositions }: RangeNotesProps): ReactNode {
	const formatter = useFormatter();
	return (
		<View className="gap-1 py-3">
			{targets.map((columnTarget) => {
				const { id } = columnTarget.column;
				const position = outsidePositions.get(id);
				return (
					position && (
						<Text key={id} variant="caption" tone="muted">
							{describePosition(formatter, columnTarget, position)}
						</Text>
					)
				);
			})}
		</View>
	);
}
