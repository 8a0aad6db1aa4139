import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { type ReactNode, useState } from 'react';

import { IconButton } from '@/components/ui/icon-button';
import { PillPicker } from '@/components/ui/pill-picker';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { type Dimension, UNIT_CHOICE_GROUPS } from '@/domain/units/unit-choices';

const DIMENSION_LABELS: Readonly<Record<Dimension, string>> = {
	mass: 'Weight',
	volume: 'Volume',
	length: 'Length',
	time: 'Time',
	temperature: 'Temperature',
	energy: 'Energy',
	speed: 'Speed',
	pressure: 'Pressure',
	power: 'Power',
};

interface UnitFieldProps {
	readonly label?: string;
	readonly text: string;
	/** The unit that `text` is saved as. */
	readonly unit?: string;
	readonly isOnCard?: boolean;
	readonly errorMessage?: string;
	readonly onChangeText: (text: string) => void;
}

/** A free-text unit, with a picker of the convertible ones. */
export function UnitField({ text, unit = '', ...inputProps }: UnitFieldProps): ReactNode {
	const [isPickerOpen, setIsPickerOpen] = useState(false);

	function selectUnit(unitText: string): void {
		setIsPickerOpen(false);
		inputProps.onChangeText(unitText);
	}

	return (
		<>
			<TextField
				label="Unit"
				{...inputProps}
				placeholder="None"
				value={text}
				autoCapitalize="none"
				autoCorrect={false}
				hint={unit === text.trim() ? undefined : `Saved as ${unit}`}
				trailing={
					<IconButton
						icon={ChevronsUpDown}
						accessibilityLabel="Choose a unit"
						onPress={() => setIsPickerOpen(true)}
					/>
				}
			/>
			<Sheet
				title="Units"
				description="Tare converts between the units in a group. You can also type any other unit, such as % or reps."
				isOpen={isPickerOpen}
				onClose={() => setIsPickerOpen(false)}
			>
				{UNIT_CHOICE_GROUPS.map(({ dimension, units }) => (
					<PillPicker
						key={dimension}
						title={DIMENSION_LABELS[dimension]}
						options={units.map(({ symbol, name }) => ({
							value: symbol,
							label: symbol,
							accessibilityLabel: `${symbol}, ${name}`,
						}))}
						selectedValue={unit}
						onSelect={selectUnit}
					/>
				))}
			</Sheet>
		</>
	);
}
