import { type ReactNode, useState } from 'react';

import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { MAX_WINDOW_DAYS } from '@/domain/helpers/validate-helper';
import type { HelperForm } from '@/hooks/helpers/use-helper-form';
import { useFormatter } from '@/hooks/use-formatter';

import { ChoicePills } from './choice-pills';

const CUSTOM_CHOICE = 'custom';
const WINDOW_CHOICES = [
	{ value: '1', label: 'Today' },
	{ value: '7', label: '7 days' },
	{ value: '30', label: '30 days' },
	{ value: '90', label: '90 days' },
	{ value: '365', label: '365 days' },
	{ value: CUSTOM_CHOICE, label: 'Other' },
];

interface WindowFieldsProps {
	readonly form: HelperForm;
}

export function WindowFields({ form }: WindowFieldsProps): ReactNode {
	const formatter = useFormatter();
	const { draft, updateDraft } = form;
	const [selectedChoice, setSelectedChoice] = useState(
		WINDOW_CHOICES.find(({ value }) => value === draft.windowText)?.value ?? CUSTOM_CHOICE,
	);
	const rangeText = `Enter a whole number from 1 to ${formatter.formatNumber(MAX_WINDOW_DAYS)}.`;
	const hasError = form.areErrorsVisible && form.errorCodes.includes('invalid-window');

	function selectChoice(choice: string): void {
		setSelectedChoice(choice);
		if (choice !== CUSTOM_CHOICE) updateDraft({ windowText: choice });
	}

	return (
		<ChoicePills
			title={draft.kind === 'alert' ? 'Window for the count' : 'Window'}
			choices={WINDOW_CHOICES}
			isSelected={(choice) => choice === selectedChoice}
			onSelect={selectChoice}
		>
			{selectedChoice === CUSTOM_CHOICE && (
				<TextField
					isLabelHidden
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
		</ChoicePills>
	);
}
