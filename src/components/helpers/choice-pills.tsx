import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Section } from '@/components/layout/section';
import { Pill } from '@/components/ui/pill';

interface ChoicePillsProps<Value> {
	readonly title: string;
	readonly choices: readonly { readonly value: Value; readonly label: string }[];
	readonly isSelected: (value: Value) => boolean;
	readonly onSelect: (value: Value) => void;
	readonly children?: ReactNode;
}

/** A titled single choice. The pills wrap, so that the selected one is always visible. */
export function ChoicePills<Value>({
	title,
	choices,
	isSelected,
	onSelect,
	children,
}: ChoicePillsProps<Value>): ReactNode {
	return (
		<Section title={title}>
			<View role="radiogroup" aria-label={title} className="-mt-1 flex-row flex-wrap gap-x-2">
				{choices.map(({ value, label }) => (
					<Pill
						key={label}
						label={label}
						isSelected={isSelected(value)}
						onPress={() => onSelect(value)}
					/>
				))}
			</View>
			{children}
		</Section>
	);
}
