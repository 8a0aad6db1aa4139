import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactNode } from 'react';

import { Section } from '@/components/layout/section';
import { ListGroup } from '@/components/ui/list-group';
import { probeDateTime } from '@/domain/import/cells/parse-date-time';
import { setTimestampColumns } from '@/domain/import/plan/edit-plan';
import { getSamples, type Sheet } from '@/domain/import/sheet';
import { useFormatter } from '@/hooks/use-formatter';

import { listColumnOptions } from './cell-excerpts';
import { ColumnRow } from './column-row';
import type { PlanEditorProps } from './plan-editor-props';

const NO_DATE_FOOTNOTE = msg`Without a date column, every row gets the time of the import.`;

function describeDefaultTime(sheet: Sheet, dateColumnIndex: number): MessageDescriptor {
	return getSamples(sheet, dateColumnIndex).some((cell) => probeDateTime(cell)?.time)
		? msg({ message: 'From the date', comment: 'The time of day is read from the date column' })
		: msg`Noon`;
}

export function EntryColumnsSection({ plan, onChange }: PlanEditorProps): ReactNode {
	const { t } = useLingui();
	const { sheet, mapping } = plan;
	const formatter = useFormatter();
	const options = listColumnOptions(formatter, sheet);
	const [dateIndex, timeIndex] = mapping.timestampColumnIndexes;

	function selectColumns(newDateIndex?: number, newTimeIndex?: number): void {
		const indexes = newDateIndex === undefined ? [] : [newDateIndex, newTimeIndex];
		onChange(
			setTimestampColumns(
				plan,
				indexes.filter((index) => index !== undefined),
				formatter.locale,
			),
		);
	}

	return (
		<Section
			title={t`Date and note`}
			footnote={dateIndex === undefined ? t(NO_DATE_FOOTNOTE) : undefined}
		>
			<ListGroup>
				<ColumnRow
					title={t`Date`}
					icon={Calendar}
					options={options}
					columnIndex={dateIndex}
					onSelect={(columnIndex) => selectColumns(columnIndex, timeIndex)}
				/>
				{dateIndex !== undefined && (
					<ColumnRow
						title={t`Time of day`}
						icon={Clock}
						options={options}
						columnIndex={timeIndex}
						description={
							timeIndex === undefined
								? t(describeDefaultTime(sheet, dateIndex))
								: undefined
						}
						onSelect={(columnIndex) => selectColumns(dateIndex, columnIndex)}
					/>
				)}
				<ColumnRow
					title={t`Note`}
					icon={PenLine}
					options={options}
					columnIndex={mapping.noteColumnIndex}
					onSelect={(noteColumnIndex) =>
						onChange({ ...plan, mapping: { ...mapping, noteColumnIndex } })
					}
				/>
			</ListGroup>
		</Section>
	);
}
