import type { ReactNode } from 'react';

import { describeExpectedValue } from '@/components/entry/value-error-message';
import { ValueField } from '@/components/entry/value-field';
import { SelectRow } from '@/components/ui/select-row';
import type { HelperForm } from '@/hooks/helpers/use-helper-form';

const OPERATOR_OPTIONS = [
	{ value: '>', title: 'Above' },
	{ value: '<', title: 'Below' },
	{ value: '≥', title: 'At or above' },
	{ value: '≤', title: 'At or below' },
] as const;

function describeError({ draft, errorCodes }: HelperForm): string | undefined {
	if (errorCodes.includes('threshold-too-large')) return 'Enter a number with fewer digits.';
	return errorCodes.includes('invalid-threshold')
		? describeExpectedValue(draft.column)
		: undefined;
}

interface ThresholdFieldsProps {
	readonly form: HelperForm;
}

export function ThresholdFields({ form }: ThresholdFieldsProps): ReactNode {
	const { draft, updateDraft } = form;
	return (
		<>
			<SelectRow
				title="Threshold"
				options={OPERATOR_OPTIONS}
				selectedValue={draft.operator}
				onSelect={(operator) => updateDraft({ operator })}
			/>
			<ValueField
				isLabelHidden
				isOnCard
				className="pb-4"
				label="Threshold value"
				field={draft.column}
				value={draft.thresholdText}
				onChangeText={(thresholdText) => updateDraft({ thresholdText })}
				errorMessage={form.areErrorsVisible ? describeError(form) : undefined}
			/>
		</>
	);
}
