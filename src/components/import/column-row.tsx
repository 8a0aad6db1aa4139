import type { LucideIcon } from 'lucide-react-native';
import { type ReactNode, useState } from 'react';

import { ListRow } from '@/components/ui/list-row';
import { OptionSheet } from '@/components/ui/option-sheet';

import type { ColumnOption } from './cell-excerpts';

interface ColumnRowProps {
	readonly title: string;
	readonly icon: LucideIcon;
	readonly options: readonly ColumnOption[];
	readonly columnIndex: number | undefined;
	/** Replaces the column's first cells. */
	readonly description?: string;
	readonly onSelect: (columnIndex: number | undefined) => void;
}

/** Shows the column that fills one part of an entry, and opens a list of the other columns. */
export function ColumnRow({
	title,
	icon,
	options,
	columnIndex,
	description,
	onSelect,
}: ColumnRowProps): ReactNode {
	const [isOpen, setIsOpen] = useState(false);
	const selectedOption = options.find(({ value }) => value === columnIndex);
	return (
		<>
			<ListRow
				icon={icon}
				title={title}
				description={description ?? selectedOption?.description}
				valueText={selectedOption?.title}
				onPress={() => setIsOpen(true)}
			/>
			<OptionSheet
				title={title}
				description="Choose the column to read it from."
				isOpen={isOpen}
				onClose={() => setIsOpen(false)}
				options={options}
				selectedValue={columnIndex}
				onSelect={onSelect}
			/>
		</>
	);
}
