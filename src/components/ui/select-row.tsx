import type { LucideIcon } from 'lucide-react-native';
import { type ReactNode, useState } from 'react';

import { ListRow } from './list-row';
import { type Option, OptionSheet } from './option-sheet';

interface SelectRowProps<Value> {
	readonly title: string;
	readonly icon?: LucideIcon;
	readonly description?: string;
	readonly sheetDescription?: string;
	readonly options: readonly Option<Value>[];
	readonly selectedValue: Value;
	readonly onSelect: (value: Value) => void;
}

/** Shows the selected option, and opens a sheet with all of them. */
export function SelectRow<Value extends string | number | undefined>({
	sheetDescription,
	options,
	selectedValue,
	onSelect,
	...rowProps
}: SelectRowProps<Value>): ReactNode {
	const [isSheetOpen, setIsSheetOpen] = useState(false);
	return (
		<>
			<ListRow
				{...rowProps}
				valueText={options.find(({ value }) => value === selectedValue)?.title}
				onPress={() => setIsSheetOpen(true)}
			/>
			<OptionSheet
				title={rowProps.title}
				description={sheetDescription}
				options={options}
				selectedValue={selectedValue}
				onSelect={onSelect}
				isOpen={isSheetOpen}
				onClose={() => setIsSheetOpen(false)}
			/>
		</>
	);
}
