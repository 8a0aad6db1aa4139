import { type ReactNode, useState } from 'react';

import { SelectRow } from '@/components/ui/select-row';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { MAX_WINDOW_DAYS } from '@/domain/helpers/validate-helper';
import type { HelperForm } from '@/hooks/helpers/use-helper-form';
import { useFormatter } from '@/hooks/use-formatter';

const CUSTOM_VALUE = 'custom';
const WINDOW_OPTIONS = [
	{ value: '1', title: 'Today' },
	{ value: '7', title: '7 days' },
	{ value: '30', title: '30 days' },
	{ value: '90', title: '90 days' },
	{ value: '365', title: '365 days' },
	{ value: CUSTOM_VALUE, title: 'Other' },
];

interface WindowFieldsProps {
	readonly form: HelperForm;
}

export function WindowFields({ form }: WindowFieldsProps): ReactNode {
	const formatter = useFormatter();
	const { draft, updateDraft } = form;
	const [selectedValue, setSelectedValue] = useState(
		WINDOW_OPTIONS.find(({ value }) => value === draft.windowText)?.value ?? CUSTOM_VALUE,
	);
	const rangeText = `Enter a whole number from 1 to ${formatter.formatNumber(MAX_WINDOW_DAYS)}.`;
	const hasError = form.areErrorsVisible && form.errorCodes.includes('invalid-window');

	function selectOption(value: string): void {
		setSelectedValue(value);
		if (value !== CUSTOM_VALUE) updateDraft({ windowText: value });
	}

	return (
		<>
			<SelectRow
				title="Window"
				sheetDescription={
					draft.kind === 'alert'
						? 'The days in which matching entries are counted. Every new entry is checked.'
						: 'The days that count, up to and including today.'
				}
				options={WINDOW_OPTIONS}
				selectedValue={selectedValue}
				onSelect={selectOption}
			/>
			{selectedValue === CUSTOM_VALUE && (
				<TextField
					isLabelHidden
					isOnCard
					className="pb-4"
					label="Number of days"
					keyboardType="number-pad"
					returnKeyType="done"
					value={draft.windowText}
					onChangeText={(windowText) => updateDraft({ windowText })}
					hint={rangeText}
					errorMessage={hasError ? rangeText : undefined}
					trailing={
						<Text tone="muted" className="pr-4">
							days
						</Text>
					}
				/>
			)}
		</>
	);
}
