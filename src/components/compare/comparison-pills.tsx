import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { TOPIC_GLYPHS } from '@/components/topic/topic-glyphs';
import { useTopicPalette } from '@/components/topic/topic-palette';
import { describeColumns, SPAN_LABELS } from '@/components/topic-detail/overview/overview-text';
import { SpanSheet } from '@/components/topic-detail/overview/span-sheet';
import { DropdownPill, DropdownPillRow } from '@/components/ui/dropdown-pill';
import { OptionSheet } from '@/components/ui/option-sheet';
import type { SheetControlProps } from '@/components/ui/sheet';
import type { Variable } from '@/domain/compare/variable';
import { isEntryCount } from '@/domain/series/count-columns';
import type { ComparisonControls } from '@/hooks/compare/use-comparison';
import { useFormatter } from '@/hooks/use-formatter';

import { VariableSheet } from './variable-sheet';
import { describePairing } from './variable-text';

interface VariablePillProps {
	readonly title: string;
	readonly variable: Variable;
	readonly renderSheet: (sheetProps: SheetControlProps) => ReactNode;
}

function VariablePill({
	variable: { source, column, entryName },
	...pillProps
}: VariablePillProps): ReactNode {
	const formatter = useFormatter();
	const { accent } = useTopicPalette(source.topic.color);
	const columnName =
		isEntryCount(column) && entryName ? undefined : describeColumns(formatter, [column]);
	return (
		<DropdownPill
			icon={TOPIC_GLYPHS[source.topic.icon]}
			iconColor={accent}
			valueText={[entryName, columnName].filter(Boolean).join(' · ')}
			{...pillProps}
		/>
	);
}

export function ComparisonPills(controls: ComparisonControls): ReactNode {
	const { t } = useLingui();
	const formatter = useFormatter();
	const { first, second, pairing, pairings, span, interval } = controls;
	const isDaily = second !== undefined && pairing !== 'same-entry';
	return (
		<DropdownPillRow>
			<VariablePill
				title={t`Compare`}
				variable={first}
				renderSheet={(sheetProps) => (
					<VariableSheet
						variable={first}
						other={second}
						isDaily={isDaily}
						canLimitName={isDaily || !second?.column.isEntryName}
						onChange={controls.selectFirst}
						{...sheetProps}
					/>
				)}
			/>
			{second && (
				<>
					<VariablePill
						title={t({
							message: 'With',
							comment: 'Label of the second side of a comparison',
						})}
						variable={second}
						renderSheet={(sheetProps) => (
							<VariableSheet
								variable={second}
								other={first}
								isDaily={isDaily}
								canLimitName={isDaily}
								onChange={(choice) =>
									controls.selectSecond({
										...choice,
										topicId: second.source.topic.id,
									})
								}
								{...sheetProps}
							/>
						)}
					/>
					<DropdownPill
						title={t({
							message: 'Match by',
							comment: 'How the values of a comparison are paired',
						})}
						valueText={describePairing(formatter, pairing, first, second)}
						renderSheet={(sheetProps) => (
							<OptionSheet
								title={t`Match by`}
								options={pairings.map((value) => ({
									value,
									title: describePairing(formatter, value, first, second),
								}))}
								selectedValue={pairing}
								onSelect={controls.selectPairing}
								{...sheetProps}
							/>
						)}
					/>
					<DropdownPill
						title={t`Period`}
						valueText={t(SPAN_LABELS[span.kind])}
						renderSheet={(sheetProps) => (
							<SpanSheet
								span={span}
								interval={interval}
								onSelect={controls.selectSpan}
								{...sheetProps}
							/>
						)}
					/>
				</>
			)}
		</DropdownPillRow>
	);
}
