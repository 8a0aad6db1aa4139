import { useLingui } from '@lingui/react/macro';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { type ReactNode, useState } from 'react';

import { IconButton } from '@/components/ui/icon-button';
import { PillPicker } from '@/components/ui/pill-picker';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { UNIT_CHOICE_GROUPS } from '@/domain/units/unit-choices';
import { useFormatter } from '@/hooks/use-formatter';

import { describeUnit, DIMENSION_LABELS } from './unit-labels';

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
	const { t } = useLingui();
	const formatter = useFormatter();
	const [isPickerOpen, setIsPickerOpen] = useState(false);

	function selectUnit(unitText: string): void {
		setIsPickerOpen(false);
		inputProps.onChangeText(unitText);
	}

	return (
		<>
			<TextField
				label={t`Unit`}
				{...inputProps}
				placeholder={t({ message: 'None', context: 'No unit' })}
				value={text}
				autoCapitalize="none"
				autoCorrect={false}
				hint={unit === text.trim() ? undefined : t`Saved as ${unit}`}
				trailing={
					<IconButton
						icon={ChevronsUpDown}
						accessibilityLabel={t`Choose a unit`}
						onPress={() => setIsPickerOpen(true)}
					/>
				}
			/>
			<Sheet
				title={t`Units`}
				description={t`Tare converts between the units in a group. You can also type any other unit, such as % or reps.`}
				isOpen={isPickerOpen}
				onClose={() => setIsPickerOpen(false)}
			>
				{UNIT_CHOICE_GROUPS.map(({ dimension, units }) => (
					<PillPicker
						key={dimension}
						title={t(DIMENSION_LABELS[dimension])}
						options={units.map((choice) => ({
							value: choice.symbol,
							label: choice.symbol,
							accessibilityLabel: describeUnit(formatter, choice),
						}))}
						selectedValue={unit}
						onSelect={selectUnit}
					/>
				))}
			</Sheet>
		</>
	);
}
