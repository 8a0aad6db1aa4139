import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { DateRangeRows } from '@/components/ui/date-range-rows';
import { type PillOption, PillPicker } from '@/components/ui/pill-picker';
import { Sheet, type SheetControlProps } from '@/components/ui/sheet';
import type { ChartSpan } from '@/domain/chart/chart-span';
import { createCustomRange } from '@/domain/query/date-range';
import type { TimeInterval } from '@/domain/series/period';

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

interface SpanSheetProps extends SheetControlProps {
	readonly span: ChartSpan;
	/** The days of `span`, from which "Choose dates" starts. */
	readonly interval: TimeInterval;
	readonly onSelect: (span: ChartSpan) => void;
	/** Further choices. */
	readonly children?: ReactNode;
}

/** A choice closes the sheet, except for dates, which take several taps. */
export function SpanSheet({
	span,
	interval,
	onSelect,
	isOpen,
	onClose,
	children,
}: SpanSheetProps): ReactNode {
	function handleSelectKind(kind: SpanKind): void {
		onSelect(kind === 'custom' ? createCustomRange(interval) : { kind });
		if (kind !== 'custom') onClose();
	}

	const spanProps = { selectedValue: span.kind, onSelect: handleSelectKind };
	return (
		<Sheet title="Period" isOpen={isOpen} onClose={onClose}>
			<View className="gap-4">
				<PillPicker title="Up to today" options={ROLLING_OPTIONS} {...spanProps} />
				<View>
					<PillPicker title="Calendar" options={CALENDAR_OPTIONS} {...spanProps} />
					{span.kind === 'custom' && <DateRangeRows range={span} onChange={onSelect} />}
				</View>
				{children}
				{span.kind === 'custom' && <Button label="Done" onPress={onClose} />}
			</View>
		</Sheet>
	);
}
