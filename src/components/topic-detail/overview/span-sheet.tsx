import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { DateRangeRows } from '@/components/ui/date-range-rows';
import { type PillOption, PillPicker } from '@/components/ui/pill-picker';
import { Sheet, type SheetControlProps } from '@/components/ui/sheet';
import type { ChartSpan } from '@/domain/chart/chart-span';
import type { Formatter } from '@/domain/format/formatter';
import { createCustomRange } from '@/domain/query/date-range';
import type { TimeInterval } from '@/domain/series/period';
import { useFormatter } from '@/hooks/use-formatter';

import { SPAN_LABELS } from './overview-text';

type SpanKind = ChartSpan['kind'];

function listSpanOptions(
	{ translate }: Formatter,
	kinds: readonly SpanKind[],
): PillOption<SpanKind>[] {
	return kinds.map((value) => ({
		value,
		label: translate(value === 'custom' ? msg`Choose dates` : SPAN_LABELS[value]),
	}));
}

const ROLLING_KINDS = ['7-days', '14-days', '30-days', '3-months', '12-months', 'all'] as const;
const CALENDAR_KINDS = ['week', 'month', 'year', 'custom'] as const;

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
	const { t } = useLingui();
	const formatter = useFormatter();
	function handleSelectKind(kind: SpanKind): void {
		onSelect(kind === 'custom' ? createCustomRange(interval) : { kind });
		if (kind !== 'custom') onClose();
	}

	const spanProps = { selectedValue: span.kind, onSelect: handleSelectKind };
	return (
		<Sheet title={t`Period`} isOpen={isOpen} onClose={onClose}>
			<View className="gap-4">
				<PillPicker
					title={t`Up to today`}
					options={listSpanOptions(formatter, ROLLING_KINDS)}
					{...spanProps}
				/>
				<View>
					<PillPicker
						title={t`Calendar`}
						options={listSpanOptions(formatter, CALENDAR_KINDS)}
						{...spanProps}
					/>
					{span.kind === 'custom' && <DateRangeRows range={span} onChange={onSelect} />}
				</View>
				{children}
				{span.kind === 'custom' && <Button label={t`Done`} onPress={onClose} />}
			</View>
		</Sheet>
	);
}
