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

const NO_DATE_FOOTNOTE = 'Without a date column, every row gets the time of the import.';

function describeDefaultTime(sheet: Sheet, dateColumnIndex: number): string {
	return getSamples(sheet, dateColumnIndex).some((cell) => probeDateTime(cell)?.time)
		? 'From the date'
		: 'Noon';
}

export function EntryColumnsSection({ plan, onChange }: PlanEditorProps): ReactNode {
	const { sheet, mapping } = plan;
	const { locale } = useFormatter();
	const options = listColumnOptions(sheet);
	const [dateIndex, timeIndex] = mapping.timestampColumnIndexes;

	function selectColumns(newDateIndex?: number, newTimeIndex?: number): void {
		const indexes = newDateIndex === undefined ? [] : [newDateIndex, newTimeIndex];
		onChange(
			setTimestampColumns(
				plan,
				indexes.filter((index) => index !== undefined),
				locale,
			),
		);
	}

	return (
		<Section
			title="Date and note"
			footnote={dateIndex === undefined ? NO_DATE_FOOTNOTE : undefined}
		>
			<ListGroup>
				<ColumnRow
					title="Date"
					icon={Calendar}
					options={options}
					columnIndex={dateIndex}
					onSelect={(columnIndex) => selectColumns(columnIndex, timeIndex)}
				/>
				{dateIndex !== undefined && (
					<ColumnRow
						title="Time of day"
						icon={Clock}
						options={options}
						columnIndex={timeIndex}
						description={
							timeIndex === undefined
								? describeDefaultTime(sheet, dateIndex)
								: undefined
						}
						onSelect={(columnIndex) => selectColumns(dateIndex, columnIndex)}
					/>
				)}
				<ColumnRow
					title="Note"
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
