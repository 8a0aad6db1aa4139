import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { PillPicker } from '@/components/ui/pill-picker';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { MAX_WINDOW_DAYS } from '@/domain/helpers/validate-helper';
import type { HelperForm } from '@/hooks/helpers/use-helper-form';
import { useFormatter } from '@/hooks/use-formatter';

const CUSTOM_VALUE = 'custom';

interface WindowFieldsProps {
	readonly form: HelperForm;
}

export function WindowFields({ form }: WindowFieldsProps): ReactNode {
	const { t } = useLingui();
	const formatter = useFormatter();
	const { draft, updateDraft } = form;
	const windowOptions = [
		{ value: '1', label: t`Today` },
		{ value: 'week', label: t`This week` },
		{ value: 'month', label: t`This month` },
		{ value: '7', label: t`7 days` },
		{ value: '30', label: t`30 days` },
		{ value: '90', label: t`90 days` },
		{ value: '365', label: t`365 days` },
		{ value: CUSTOM_VALUE, label: t({ message: 'Other', context: 'Another number of days' }) },
	];
	const [selectedValue, setSelectedValue] = useState(
		draft.calendarWindow ??
			windowOptions.find(({ value }) => value === draft.windowText)?.value ??
			CUSTOM_VALUE,
	);
	const maxDayCount = formatter.formatNumber(MAX_WINDOW_DAYS);
	const rangeText = t`Enter a whole number from 1 to ${maxDayCount}.`;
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
				title={t({ message: 'Window', context: 'The days that a helper covers' })}
				options={windowOptions}
				selectedValue={selectedValue}
				onSelect={selectOption}
			/>
			{selectedValue === CUSTOM_VALUE && (
				<TextField
					isLabelHidden
					isOnCard
					label={t`Number of days`}
					placeholder={t`Such as 14`}
					autoFocus={draft.windowText === ''}
					keyboardType="number-pad"
					returnKeyType="done"
					value={draft.windowText}
					onChangeText={(windowText) => updateDraft({ windowText })}
					errorMessage={hasError ? rangeText : undefined}
					trailing={
						<Text tone="muted" className="pr-4">
							{t({ message: 'days', comment: 'Unit beside an input' })}
						</Text>
					}
				/>
			)}
			<Text variant="caption" tone="muted" className="px-1">
				{draft.kind === 'alert'
					? t`The days in which matching entries are counted. Every new entry is checked.`
					: t`The days that count, up to and including today.`}
			</Text>
		</View>
	);
}
