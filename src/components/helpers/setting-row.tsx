import { type ReactNode, useState } from 'react';

import { ListRow } from '@/components/ui/list-row';
import { type Option, OptionSheet } from '@/components/ui/option-sheet';

interface SettingRowProps<Value> {
	readonly title: string;
	/** Shown in the sheet. */
	readonly description?: string;
	readonly options: readonly Option<Value>[];
	readonly selectedValue: Value;
	readonly onSelect: (value: Value) => void;
}

/** Shows the selected option, and opens a sheet with all of them. */
export function SettingRow<Value extends string>(props: SettingRowProps<Value>): ReactNode {
	const { title, options, selectedValue } = props;
	const [isSheetOpen, setIsSheetOpen] = useState(false);
	return (
		<>
			<ListRow
				title={title}
				valueText={options.find(({ value }) => value === selectedValue)?.title}
				onPress={() => setIsSheetOpen(true)}
			/>
			<OptionSheet {...props} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
		</>
	);
}
