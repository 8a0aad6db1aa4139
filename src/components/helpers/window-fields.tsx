import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { PillPicker } from '@/components/ui/pill-picker';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { MAX_WINDOW_DAYS } from '@/domain/helpers/validate-helper';
import type { HelperForm } from '@/hooks/helpers/use-helper-form';
import { useFormatter } from '@/hooks/use-formatter';

const CUSTOM_VALUE = 'custom';
const WINDOW_OPTIONS = [
	{ value: '1', label: 'Today' },
	{ value: 'week', label: 'This week' },
	{ value: 'month', label: 'This month' },
	{ value: '7', label: '7 days' },
	{ value: '30', label: '30 days' },
	{ value: '90', label: '90 days' },
	{ value: '365', label: '365 days' },
	{ value: CUSTOM_VALUE, label: 'Other' },
];

interface WindowFieldsProps {
	readonly form: HelperForm;
}

export function WindowFields({ form }: WindowFieldsProps): ReactNode {
	const formatter = useFormatter();
	const { draft, updateDraft } = form;
	const [selectedValue, setSelectedValue] = useState(
		draft.calendarWindow ??
			WINDOW_OPTIONS.find(({ value }) => value === draft.windowText)?.value ??
			CUSTOM_VALUE,
	);
	const rangeText = `Enter a whole number from 1 to ${formatter.formatNumber(MAX_WINDOW_DAYS)}.`;
	const hasError = form.areErrorsVisible && form.errorCodes.includes('invalid-window');

	function selectOption(value: string): void {
		if (value === selectedValue) return;
		setSelectedValue(value);
		if (value === 'week' || value === 'month') {
			updateDraft({ calendarWindow: value });
			return;
		}
		updateDraft({ calendarWindow: undefined, windowText: value === CUSTOM_VALUE ? '' : value });
	}

	return (
		<View className="gap-2 py-4">
			<PillPicker
				title="Window"
				options={WINDOW_OPTIONS}
				selectedValue={selectedValue}
				onSelect={selectOption}
			/>
			{selectedValue === CUSTOM_VALUE && (
				<TextField
					isLabelHidden
					isOnCard
					label="Number of days"
					placeholder="Such as 14"
					autoFocus={draft.windowText === ''}
					keyboardType="number-pad"
					returnKeyType="done"
					value={draft.windowText}
					onChangeText={(windowText) => updateDraft({ windowText })}
					errorMessage={hasError ? rangeText : undefined}
					trailing={
						<Text tone="muted" className="pr-4">
							days
						</Text>
					}
				/>
			)}
			<Text variant="caption" tone="muted" className="px-1">
				{draft.kind === 'alert'
					? 'The days in which matching entries are counted. Every new entry is checked.'
					: 'The days that count, up to and including today.'}
			</Text>
		</View>
	);
}
