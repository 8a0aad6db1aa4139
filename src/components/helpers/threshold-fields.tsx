import type { ReactNode } from 'react';
import { View } from 'react-native';

import { describeExpectedValue } from '@/components/entry/value-error-message';
import { ValueField } from '@/components/entry/value-field';
import { PillPicker } from '@/components/ui/pill-picker';
import type { Formatter } from '@/domain/format/formatter';
import type { HelperForm } from '@/hooks/helpers/use-helper-form';
import { useFormatter } from '@/hooks/use-formatter';

const OPERATOR_OPTIONS = [
	{ value: '>', label: 'Above' },
	{ value: '<', label: 'Below' },
	{ value: '≥', label: 'At or above' },
	{ value: '≤', label: 'At or below' },
] as const;

function describeError(
	formatter: Formatter,
	{ draft, errorCodes }: HelperForm,
): string | undefined {
	if (errorCodes.includes('threshold-too-large')) return 'Enter a number with fewer digits.';
	return errorCodes.includes('invalid-threshold')
		? describeExpectedValue(formatter, draft.column)
		: undefined;
}

interface ThresholdFieldsProps {
	readonly form: HelperForm;
}

export function ThresholdFields({ form }: ThresholdFieldsProps): ReactNode {
	const formatter = useFormatter();
	const { draft, updateDraft } = form;
	return (
		<View className="gap-2 py-4">
			<PillPicker
				title="Threshold"
				options={OPERATOR_OPTIONS}
				selectedValue={draft.operator}
				onSelect={(operator) => updateDraft({ operator })}
			/>
			<ValueField
				isLabelHidden
				isOnCard
				label="Threshold value"
				field={draft.column}
				value={draft.thresholdText}
				onChangeText={(thresholdText) => updateDraft({ thresholdText })}
				errorMessage={form.areErrorsVisible ? describeError(formatter, form) : undefined}
			/>
		</View>
	);
}
