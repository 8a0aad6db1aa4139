import type { ReactNode } from 'react';

import { describeInterval, describeSplit } from '@/components/topic-detail/overview/overview-text';
import { SpanSheet } from '@/components/topic-detail/overview/span-sheet';
import { DropdownPill, DropdownPillRow } from '@/components/ui/dropdown-pill';
import { OptionSheet } from '@/components/ui/option-sheet';
import { NO_SPLIT_ID } from '@/domain/topic-view';
import type { ReportControls } from '@/hooks/report/use-report-settings';
import { useFormatter } from '@/hooks/use-formatter';

import { FieldsSheet } from './fields-sheet';

const NOTE_OPTIONS = [
	{ value: 'excluded', title: 'No notes' },
	{
		value: 'included',
		title: 'With notes',
		description: 'Each note appears whole, even if it mentions a field that you left out.',
	},
] as const;

export function ReportPills(controls: ReportControls): ReactNode {
	const { settings, updateChoices } = controls;
	const { source, span, interval, columns, splits, split, currentTime } = settings;
	const formatter = useFormatter();
	const splitOptions = splits.map((option) => ({
		value: option.id,
		title: describeSplit(option),
	}));
	const noteOption = NOTE_OPTIONS[settings.choices.includesNotes ? 1 : 0];
	return (
		<DropdownPillRow>
			<DropdownPill
				title="Dates"
				valueText={describeInterval(formatter, interval, currentTime)}
				renderSheet={(sheetProps) => (
					<SpanSheet
						span={span}
						interval={interval}
						onSelect={(nextSpan) => updateChoices({ span: nextSpan })}
						{...sheetProps}
					/>
				)}
			/>
			{source.topic.fields.length > 0 && (
				<DropdownPill
					title="Fields"
					valueText={formatter.formatCount(columns.length, 'field', 'fields')}
					renderSheet={(sheetProps) => <FieldsSheet {...controls} {...sheetProps} />}
				/>
			)}
			<DropdownPill
				title="Split by"
				valueText={split ? describeSplit(split) : 'No split'}
				renderSheet={(sheetProps) => (
					<OptionSheet
						title="Split by"
						options={[...splitOptions, { value: NO_SPLIT_ID, title: 'Don’t split' }]}
						selectedValue={split?.id ?? NO_SPLIT_ID}
						onSelect={(splitId) => updateChoices({ splitId })}
						{...sheetProps}
					/>
				)}
			/>
			<DropdownPill
				title="Notes"
				valueText={noteOption.title}
				renderSheet={(sheetProps) => (
					<OptionSheet
						title="Notes"
						options={NOTE_OPTIONS}
						selectedValue={noteOption.value}
						onSelect={(value) => updateChoices({ includesNotes: value === 'included' })}
						{...sheetProps}
					/>
				)}
			/>
		</DropdownPillRow>
	);
}
