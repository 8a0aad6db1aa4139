import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SectionTitle } from '@/components/layout/section';
import { Pill } from '@/components/ui/pill';

export interface PillOption<Value> {
	readonly value: Value;
	readonly label: string;
	readonly accessibilityLabel?: string;
}

interface PillPickerProps<Value> {
	readonly title: string;
	readonly options: readonly PillOption<Value>[];
	readonly selectedValue: Value;
	readonly onSelect: (value: Value) => void;
}

/** A titled single choice whose pills wrap onto several lines. */
export function PillPicker<Value extends string>({
	title,
	options,
	selectedValue,
	onSelect,
}: PillPickerProps<Value>): ReactNode {
	return (
		<View className="gap-1">
			<SectionTitle title={title} />
			<View role="radiogroup" aria-label={title} className="flex-row flex-wrap gap-x-2">
				{options.map(({ value, ...labelProps }) => (
					<Pill
						key={value}
						{...labelProps}
						isSelected={value === selectedValue}
						onPress={() => onSelect(value)}
					/>
				))}
			</View>
		</View>
	);
}
