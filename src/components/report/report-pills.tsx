import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { describeInterval, describeSplit } from '@/components/topic-detail/overview/overview-text';
import { SpanSheet } from '@/components/topic-detail/overview/span-sheet';
import { DropdownPill, DropdownPillRow } from '@/components/ui/dropdown-pill';
import { OptionSheet } from '@/components/ui/option-sheet';
import { NO_SPLIT_ID } from '@/domain/topic-view';
import type { ReportControls } from '@/hooks/report/use-report-settings';
import { useFormatter } from '@/hooks/use-formatter';

import { FieldsSheet } from './fields-sheet';

export function ReportPills(controls: ReportControls): ReactNode {
	const { t } = useLingui();
	const { settings, updateChoices } = controls;
	const { source, span, interval, columns, splits, split, currentTime } = settings;
	const formatter = useFormatter();
	const splitOptions = splits.map((option) => ({
		value: option.id,
		title: describeSplit(formatter, option),
	}));
	const noteOptions = [
		{ value: 'excluded', title: t`No notes` },
		{
			value: 'included',
			title: t`With notes`,
			description: t`Each note appears whole, even if it mentions a field that you left out.`,
		},
	] as const;
	const noteOption = noteOptions[settings.choices.includesNotes ? 1 : 0];
	const fieldCount = columns.length;
	const count = formatter.formatNumber(fieldCount);
	return (
		<DropdownPillRow>
			<DropdownPill
				title={t`Dates`}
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
					title={t`Fields`}
					valueText={t`${plural(fieldCount, { one: `${count} field`, other: `${count} fields` })}`}
					renderSheet={(sheetProps) => <FieldsSheet {...controls} {...sheetProps} />}
				/>
			)}
			<DropdownPill
				title={t({ message: 'Split by', comment: 'Groups a chart’s entries by a field' })}
				valueText={split ? describeSplit(formatter, split) : t`No split`}
				renderSheet={(sheetProps) => (
					<OptionSheet
						title={t`Split by`}
						options={[...splitOptions, { value: NO_SPLIT_ID, title: t`Don’t split` }]}
						selectedValue={split?.id ?? NO_SPLIT_ID}
						onSelect={(splitId) => updateChoices({ splitId })}
						{...sheetProps}
					/>
				)}
			/>
			<DropdownPill
				title={t`Notes`}
				valueText={noteOption.title}
				renderSheet={(sheetProps) => (
					<OptionSheet
						title={t`Notes`}
						options={noteOptions}
						selectedValue={noteOption.value}
						onSelect={(value) => updateChoices({ includesNotes: value === 'included' })}
						{...sheetProps}
					/>
				)}
			/>
		</DropdownPillRow>
	);
}
