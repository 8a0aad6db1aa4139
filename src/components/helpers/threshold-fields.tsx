import type { ReactNode } from 'react';

import { getKeyboardType } from '@/components/entry/keyboard-type';
import { describeValueError } from '@/components/entry/value-error-message';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import type { Formatter } from '@/domain/format/formatter';
import type { HelperForm } from '@/hooks/helpers/use-helper-form';
import { useFormatter } from '@/hooks/use-formatter';

import { SettingRow } from './setting-row';

const OPERATOR_OPTIONS = [
	{ value: '>', title: 'Above' },
	{ value: '<', title: 'Below' },
	{ value: '≥', title: 'At or above' },
	{ value: '≤', title: 'At or below' },
] as const;

function describeError(
	formatter: Formatter,
	{ draft, errorCodes }: HelperForm,
): string | undefined {
	if (errorCodes.includes('threshold-too-large')) return 'Enter a number with fewer digits.';
	if (!errorCodes.includes('invalid-threshold')) return undefined;
	const { column } = draft;
	return describeValueError(formatter, column, {
		code: 'invalid-type',
		expectedType: column.type,
	});
}

interface ThresholdFieldsProps {
	readonly form: HelperForm;
}

export function ThresholdFields({ form }: ThresholdFieldsProps): ReactNode {
	const formatter = useFormatter();
	const { draft, updateDraft } = form;
	const { column } = draft;
	return (
		<>
			<SettingRow
				title="Threshold"
				options={OPERATOR_OPTIONS}
				selectedValue={draft.operator}
				onSelect={(operator) => updateDraft({ operator })}
			/>
			<TextField
				isLabelHidden
				isOnCard
				className="pb-4"
				label="Threshold value"
				placeholder={column.type === 'duration' ? 'Such as 30 s or 45 min' : 'Value'}
				keyboardType={getKeyboardType(column)}
				autoCapitalize="none"
				autoCorrect={false}
				returnKeyType="done"
				value={draft.thresholdText}
				onChangeText={(thresholdText) => updateDraft({ thresholdText })}
				errorMessage={form.areErrorsVisible ? describeError(formatter, form) : undefined}
				trailing={
					column.unit !== undefined && (
						<Text tone="muted" className="max-w-[50%] pr-4">
							{column.unit}
						</Text>
					)
				}
			/>
		</>
	);
}
