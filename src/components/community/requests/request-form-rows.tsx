import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { type ReactNode, useState } from 'react';

import { ListRow } from '@/components/ui/list-row';
import { type Option, OptionSheet } from '@/components/ui/option-sheet';
import { useAdapters } from '@/hooks/use-app';
import { useColorScheme } from '@/hooks/use-color-scheme';
import { useFormatter } from '@/hooks/use-formatter';

interface SelectRowProps {
	readonly title: string;
	readonly options: readonly Option<string>[];
	readonly selectedValue: string;
	readonly onSelect: (value: string) => void;
}

export function SelectRow(props: SelectRowProps): ReactNode {
	const { title, options, selectedValue } = props;
	const [isOpen, setIsOpen] = useState(false);
	return (
		<>
			<ListRow
				title={title}
				valueText={options.find(({ value }) => value === selectedValue)?.title}
				onPress={() => setIsOpen(true)}
			/>
			<OptionSheet {...props} isOpen={isOpen} onClose={() => setIsOpen(false)} />
		</>
	);
}

interface DateRowProps {
	readonly title: string;
	/** In `YYYY-MM-DD` form. */
	readonly date: string;
	readonly onChange: (date: string) => void;
}

export function DateRow({ title, date, onChange }: DateRowProps): ReactNode {
	const { DateTimePicker } = useAdapters();
	const formatter = useFormatter();
	const colorScheme = useColorScheme();
	const value = parseISO(date);
	return (
		<ListRow
			title={title}
			trailing={
				<DateTimePicker
					mode="date"
					value={value}
					accessibilityLabel={title}
					colorScheme={colorScheme}
					valueLabel={formatter.formatDate(value.getTime(), 'dayMonthYear')}
					onChange={(nextValue) =>
						onChange(formatISO(nextValue, { representation: 'date' }))
					}
				/>
			}
		/>
	);
}
