import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SectionTitle } from '@/components/layout/section';

import { Pill } from './pill';

interface PillGroupProps {
	readonly title: string;
	readonly role?: 'group' | 'radiogroup';
	readonly children: ReactNode;
}

/** Titled pills that wrap onto several lines. */
export function PillGroup({ title, role = 'group', children }: PillGroupProps): ReactNode {
	return (
		<View className="gap-1">
			<SectionTitle title={title} />
			<View role={role} aria-label={title} className="flex-row flex-wrap gap-x-2">
				{children}
			</View>
		</View>
	);
}

export interface PillOption<Value> {
	readonly value: Value;
	readonly label: string;
	readonly accessibilityLabel?: string;
}

export function listNamedOptions(
	items: readonly { readonly id: string; readonly name: string }[],
): PillOption<string>[] {
	return items.map(({ id, name }) => ({ value: id, label: name }));
}

interface PillPickerProps<Value> {
	readonly title: string;
	readonly options: readonly PillOption<Value>[];
	readonly selectedValue: Value;
	readonly onSelect: (value: Value) => void;
}

/** A `PillGroup` with a single choice. */
export function PillPicker<Value extends string>({
	title,
	options,
	selectedValue,
	onSelect,
}: PillPickerProps<Value>): ReactNode {
	return (
		<PillGroup title={title} role="radiogroup">
			{options.map(({ value, ...labelProps }) => (
				<Pill
					key={value}
					{...labelProps}
					isSelected={value === selectedValue}
					onPress={() => onSelect(value)}
				/>
			))}
		</PillGroup>
	);
}
