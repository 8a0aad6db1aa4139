import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { DateRangeRows } from '@/components/ui/date-range-rows';
import { type PillOption, PillPicker } from '@/components/ui/pill-picker';
import { Sheet, type SheetControlProps } from '@/components/ui/sheet';
import type { ChartSpan } from '@/domain/chart/chart-span';
import { createCustomRange } from '@/domain/query/date-range';
import type { BarUnit } from '@/domain/series/period';
import type { Overview } from '@/hooks/topics/use-overview';

import { SPAN_LABELS } from './overview-text';

type SpanKind = ChartSpan['kind'];

function listSpanOptions(...kinds: SpanKind[]): PillOption<SpanKind>[] {
	return kinds.map((value) => ({
		value,
		label: value === 'custom' ? 'Choose dates' : SPAN_LABELS[value],
	}));
}

const ROLLING_OPTIONS = listSpanOptions(
	'7-days',
	'14-days',
	'30-days',
	'3-months',
	'12-months',
	'all',
);
const CALENDAR_OPTIONS = listSpanOptions('week', 'month', 'year', 'custom');

const MODE_OPTIONS: readonly PillOption<'values' | BarUnit>[] = [
	{ value: 'values', label: 'Each value' },
	{ value: 'day', label: 'Daily totals' },
	{ value: 'week', label: 'Weekly totals' },
	{ value: 'month', label: 'Monthly totals' },
];

interface PeriodSheetProps extends SheetControlProps {
	readonly overview: Overview;
}

/** A choice closes the sheet, except for dates, which take several taps. */
export function PeriodSheet({ overview, isOpen, onClose }: PeriodSheetProps): ReactNode {
	const { settings, request, selectSpan, selectMode } = overview;
	const { span, modes } = settings;
	const modeOptions = MODE_OPTIONS.filter(({ value }) => modes.includes(value));

	function handleSelectKind(kind: SpanKind): void {
		selectSpan(kind === 'custom' ? createCustomRange(request.interval) : { kind });
		if (kind !== 'custom') onClose();
	}

	function handleSelectMode(mode: 'values' | BarUnit): void {
		selectMode(mode);
		onClose();
	}

	const spanProps = { selectedValue: span.kind, onSelect: handleSelectKind };
	return (
		<Sheet title="Period" isOpen={isOpen} onClose={onClose}>
			<View className="gap-4">
				<PillPicker title="Up to today" options={ROLLING_OPTIONS} {...spanProps} />
				<View>
					<PillPicker title="Calendar" options={CALENDAR_OPTIONS} {...spanProps} />
					{span.kind === 'custom' && <DateRangeRows range={span} onChange={selectSpan} />}
				</View>
				{modeOptions.length > 1 && (
					<PillPicker
						title="Show"
						options={modeOptions}
						selectedValue={request.barUnit ?? 'values'}
						onSelect={handleSelectMode}
					/>
				)}
				{span.kind === 'custom' && <Button label="Done" onPress={onClose} />}
			</View>
		</Sheet>
	);
}
