import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { type PillOption, PillPicker } from '@/components/ui/pill-picker';
import type { SheetControlProps } from '@/components/ui/sheet';
import type { BarUnit } from '@/domain/series/period';
import type { Overview } from '@/hooks/topics/use-overview';

import { SpanSheet } from './span-sheet';

interface PeriodSheetProps extends SheetControlProps {
	readonly overview: Overview;
}

export function PeriodSheet({ overview, ...sheetProps }: PeriodSheetProps): ReactNode {
	const { t } = useLingui();
	const { settings, request, selectSpan, selectMode } = overview;
	const { span, modes } = settings;
	const allModeOptions: readonly PillOption<'values' | BarUnit>[] = [
		{ value: 'values', label: t`Each value` },
		{ value: 'day', label: t`Daily totals` },
		{ value: 'week', label: t`Weekly totals` },
		{ value: 'month', label: t`Monthly totals` },
	];
	const modeOptions = allModeOptions.filter(({ value }) => modes.includes(value));

	function handleSelectMode(mode: 'values' | BarUnit): void {
		selectMode(mode);
		sheetProps.onClose();
	}

	return (
		<SpanSheet span={span} interval={request.interval} onSelect={selectSpan} {...sheetProps}>
			{modeOptions.length > 1 && (
				<PillPicker
					title={t({
						message: 'Show',
						context: 'Heading: what a chart or a helper shows',
					})}
					options={modeOptions}
					selectedValue={request.barUnit ?? 'values'}
					onSelect={handleSelectMode}
				/>
			)}
		</SpanSheet>
	);
}
