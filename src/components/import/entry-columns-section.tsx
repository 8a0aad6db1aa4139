import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactNode } from 'react';

import { Section } from '@/components/layout/section';
import { ListGroup } from '@/components/ui/list-group';
import { probeDateTime } from '@/domain/import/cells/parse-date-time';
import type { ImportPlan } from '@/domain/import/import-plan';
import type { ColumnMapping } from '@/domain/import/mapping/column-mapping';
import { getSamples, type Sheet } from '@/domain/import/sheet';

import type { ColumnOption } from './cell-excerpts';
import { ColumnRow } from './column-row';

const NO_DATE_FOOTNOTE = 'Without a date column, every row gets the time of the import.';

function describeDefaultTime(sheet: Sheet, dateColumnIndex: number): string {
	return getSamples(sheet, dateColumnIndex).some((cell) => probeDateTime(cell)?.time)
		? 'From the date'
		: 'Noon';
}

interface EntryColumnsSectionProps {
	readonly plan: ImportPlan;
	readonly options: readonly ColumnOption[];
	readonly onChange: (mapping: ColumnMapping) => void;
}

export function EntryColumnsSection({
	plan: { sheet, mapping },
	options,
	onChange,
}: EntryColumnsSectionProps): ReactNode {
	const [dateIndex, timeIndex] = mapping.timestampColumnIndexes;

	function setTimestampColumns(newDateIndex?: number, newTimeIndex?: number): void {
		const indexes = newDateIndex === undefined ? [] : [newDateIndex, newTimeIndex];
		onChange({
			...mapping,
			timestampColumnIndexes: indexes.filter((index) => index !== undefined),
		});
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
					onSelect={(columnIndex) => setTimestampColumns(columnIndex, timeIndex)}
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
						onSelect={(columnIndex) => setTimestampColumns(dateIndex, columnIndex)}
					/>
				)}
				<ColumnRow
					title="Note"
					icon={PenLine}
					options={options}
					columnIndex={mapping.noteColumnIndex}
					onSelect={(noteColumnIndex) => onChange({ ...mapping, noteColumnIndex })}
				/>
			</ListGroup>
		</Section>
	);
}
