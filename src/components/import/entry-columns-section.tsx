import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactNode } from 'react';

import { Section } from '@/components/layout/section';
import { ListGroup } from '@/components/ui/list-group';
import type { ColumnMapping } from '@/domain/import/mapping/column-mapping';

import type { ColumnOption } from './cell-excerpts';
import { ColumnRow } from './column-row';

const NO_DATE_FOOTNOTE = 'Without a date column, every row gets the time of the import.';

interface EntryColumnsSectionProps {
	readonly options: readonly ColumnOption[];
	readonly mapping: ColumnMapping;
	readonly onChange: (mapping: ColumnMapping) => void;
}

export function EntryColumnsSection({
	options,
	mapping,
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
							timeIndex === undefined ? 'Noon, unless the date has a time' : undefined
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
