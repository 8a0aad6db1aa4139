import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useTopicPalette } from '@/components/topic/topic-palette';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { listScaleValues } from '@/domain/fields/field-behavior';
import { useColorScheme } from '@/hooks/use-color-scheme';
import { useFormatter } from '@/hooks/use-formatter';

import type { FieldControlProps } from './field-controls';

const MIN_STEP_WIDTH = 48;
/** The screen's and the card's padding, on both sides. */
const HORIZONTAL_INSET = 64;

/** Returns the fewest columns that keep `valueCount` steps on as few rows as fit `width`. */
function getColumnCount(valueCount: number, width: number): number {
	const rowCount = Math.ceil(valueCount / Math.floor(width / MIN_STEP_WIDTH));
	return Math.ceil(valueCount / rowCount);
}

/** One step per whole number, tinted up to the value. Pressing the selected step clears it. */
export function ScaleControl({ state, color, onChangeText }: FieldControlProps): ReactNode {
	const { field, value } = state;
	const { formatNumber } = useFormatter();
	const { tint, light, dark } = useTopicPalette(color);
	// The medium tones lack the contrast for text.
	const selectedColor = useColorScheme() === 'dark' ? light : dark;
	const stepValues = listScaleValues(field);
	const columnCount = getColumnCount(
		stepValues.length,
		useWindowDimensions().width - HORIZONTAL_INSET,
	);

	function renderStep(stepValue: number): ReactNode {
		const isSelected = stepValue === value;
		const isBelowValue = typeof value === 'number' && stepValue < value;
		return (
			<Touchable
				key={stepValue}
				role="radio"
				aria-label={`${field.name}: ${formatNumber(stepValue)}`}
				aria-checked={isSelected}
				onPress={() => onChangeText(isSelected ? '' : String(stepValue))}
				className="px-[3px] py-1"
				style={{ width: `${Math.floor(1000 / columnCount) / 10}%` }}
			>
				<View
					className="min-h-10 items-center justify-center rounded-full bg-default"
					style={[
						isBelowValue && { backgroundColor: tint },
						isSelected && { backgroundColor: selectedColor },
					]}
				>
					<Text
						variant="label"
						tone={isSelected ? 'inverse' : 'foreground'}
						numberOfLines={1}
					>
						{formatNumber(stepValue)}
					</Text>
				</View>
			</Touchable>
		);
	}

	return (
		<View className="w-full pb-3">
			<View
				role="radiogroup"
				aria-label={field.name}
				className="-mx-[3px] flex-row flex-wrap"
			>
				{stepValues.map(renderStep)}
			</View>
		</View>
	);
}
