import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { SeparatedList } from './list-group';
import { ChoiceRow } from './list-row';
import { Sheet, type SheetControlProps } from './sheet';

export interface Option<Value> {
	readonly value: Value;
	readonly title: string;
	readonly description?: string;
	readonly icon?: LucideIcon;
	readonly leading?: ReactNode;
}

interface OptionSheetProps<Value> extends SheetControlProps {
	readonly title: string;
	readonly description?: string;
	readonly options: readonly Option<Value>[];
	readonly selectedValue: Value | undefined;
	readonly onSelect: (value: Value) => void;
}

/** A single choice. Choosing an option closes the sheet. */
export function OptionSheet<Value extends string | number | undefined>({
	options,
	selectedValue,
	onSelect,
	...sheetProps
}: OptionSheetProps<Value>): ReactNode {
	function handleSelect(value: Value): void {
		sheetProps.onClose();
		onSelect(value);
	}

	return (
		<Sheet {...sheetProps}>
			<SeparatedList>
				{options.map(({ value, ...rowProps }) => (
					<ChoiceRow
						key={String(value)}
						{...rowProps}
						role="radio"
						isSelected={value === selectedValue}
						onPress={() => handleSelect(value)}
					/>
				))}
			</SeparatedList>
		</Sheet>
	);
}
