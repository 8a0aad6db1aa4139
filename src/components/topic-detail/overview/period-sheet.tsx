import type { ReactNode } from 'react';

import { type PillOption, PillPicker } from '@/components/ui/pill-picker';
import type { SheetControlProps } from '@/components/ui/sheet';
import type { BarUnit } from '@/domain/series/period';
import type { Overview } from '@/hooks/topics/use-overview';

import { SpanSheet } from './span-sheet';

const MODE_OPTIONS: readonly PillOption<'values' | BarUnit>[] = [
	{ value: 'values', label: 'Each value' },
	{ value: 'day', label: 'Daily totals' },
	{ value: 'week', label: 'Weekly totals' },
	{ value: 'month', label: 'Monthly totals' },
];

interface PeriodSheetProps extends SheetControlProps {
	readonly overview: Overview;
}

export function PeriodSheet({ overview, ...sheetProps }: PeriodSheetProps): ReactNode {
	const { settings, request, selectSpan, selectMode } = overview;
	const { span, modes } = settings;
	const modeOptions = MODE_OPTIONS.filter(({ value }) => modes.includes(value));

	function handleSelectMode(mode: 'values' | BarUnit): void {
		selectMode(mode);
		sheetProps.onClose();
	}

	return (
		<SpanSheet span={span} interval={request.interval} onSelect={selectSpan} {...sheetProps}>
			{modeOptions.length > 1 && (
				<PillPicker
					title="Show"
					options={modeOptions}
					selectedValue={request.barUnit ?? 'values'}
					onSelect={handleSelectMode}
				/>
			)}
		</SpanSheet>
	);
}
