import { useLingui } from '@lingui/react/macro';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { SelectRow } from '@/components/ui/select-row';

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
	const { t } = useLingui();
	const selectedOption = options.find(({ value }) => value === columnIndex);
	return (
		<SelectRow
			icon={icon}
			title={title}
			description={description ?? selectedOption?.description}
			sheetDescription={t`Choose the column to read it from.`}
			options={options}
			selectedValue={columnIndex}
			onSelect={onSelect}
		/>
	);
}
