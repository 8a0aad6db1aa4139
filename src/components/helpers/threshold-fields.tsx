import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { describeExpectedValue } from '@/components/entry/value-error-message';
import { ValueField } from '@/components/entry/value-field';
import { PillPicker } from '@/components/ui/pill-picker';
import type { Formatter } from '@/domain/format/formatter';
import type { HelperForm } from '@/hooks/helpers/use-helper-form';
import { useFormatter } from '@/hooks/use-formatter';

function describeError(
	formatter: Formatter,
	{ draft, errorCodes }: HelperForm,
): string | undefined {
	if (errorCodes.includes('threshold-too-large'))
		return formatter.translate(msg`Enter a number with fewer digits.`);
	return errorCodes.includes('invalid-threshold')
		? describeExpectedValue(formatter, draft.column)
		: undefined;
}

interface ThresholdFieldsProps {
	readonly form: HelperForm;
}

export function ThresholdFields({ form }: ThresholdFieldsProps): ReactNode {
	const { t } = useLingui();
	const formatter = useFormatter();
	const { draft, updateDraft } = form;
	const operatorOptions = [
		{ value: '>', label: t({ message: 'Above', context: 'Operator before a value' }) },
		{ value: '<', label: t({ message: 'Below', context: 'Operator before a value' }) },
		{ value: '≥', label: t`At or above` },
		{ value: '≤', label: t`At or below` },
	] as const;
	return (
		<View className="gap-2 py-4">
			<PillPicker
				title={t`Threshold`}
				options={operatorOptions}
				selectedValue={draft.operator}
				onSelect={(operator) => updateDraft({ operator })}
			/>
			<ValueField
				isLabelHidden
				isOnCard
				label={t`Threshold value`}
				field={draft.column}
				value={draft.thresholdText}
				onChangeText={(thresholdText) => updateDraft({ thresholdText })}
				errorMessage={form.areErrorsVisible ? describeError(formatter, form) : undefined}
			/>
		</View>
	);
}
