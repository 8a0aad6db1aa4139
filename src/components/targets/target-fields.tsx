import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { cn } from 'tailwind-variants';

import { getKeyboardType } from '@/components/entry/keyboard-type';
import { describeExpectedValue } from '@/components/entry/value-error-message';
import { ValueField } from '@/components/entry/value-field';
import { Card } from '@/components/ui/card';
import { DropdownButton } from '@/components/ui/dropdown-button';
import { SwitchRow } from '@/components/ui/list-row';
import { OptionSheet } from '@/components/ui/option-sheet';
import { Text } from '@/components/ui/text';
import type { Column } from '@/domain/columns';
import type { Formatter } from '@/domain/format/formatter';
import { isBooleanCount } from '@/domain/series/count-columns';
import { canTargetAlert } from '@/domain/targets/target-alert';
import { getBoundField } from '@/domain/targets/target-draft';
import { type BoundError, listTargetPeriods } from '@/domain/targets/validate-target';
import { describeColumn } from '@/hooks/helpers/alert-text';
import type { TargetFormRow } from '@/hooks/targets/use-target-form';
import { useFormatter } from '@/hooks/use-formatter';
import { useHasLargeText } from '@/hooks/use-has-large-text';

import { describePeriod, describeTargetAlert } from './target-text';

/** A longer unit leaves no space for digits in half of the narrowest phone. */
const MAX_INLINE_UNIT_LENGTH = 4;

function describeError(formatter: Formatter, field: Column, { code }: BoundError): string {
	switch (code) {
		case 'invalid-bound':
			return describeExpectedValue(formatter, field);
		case 'bound-too-large':
			return formatter.translate(msg`Enter a number with fewer digits.`);
		case 'bounds-reversed':
			return formatter.translate(msg`This can’t be lower than “At least”.`);
	}
}

function PeriodPicker({ draft: { column, period }, updateDraft }: TargetFormRow): ReactNode {
	const { t } = useLingui();
	const formatter = useFormatter();
	const [isSheetOpen, setIsSheetOpen] = useState(false);
	const fieldName = describeColumn(formatter, column);
	return (
		<>
			<DropdownButton
				title={t`${fieldName} target applies to`}
				valueText={describePeriod(formatter, column, period)}
				onPress={() => setIsSheetOpen(true)}
			/>
			<OptionSheet
				title={t`Target applies to`}
				options={listTargetPeriods(column).map((value) => ({
					value,
					title: describePeriod(formatter, column, value),
				}))}
				selectedValue={period}
				onSelect={(value) => updateDraft({ period: value })}
				isOpen={isSheetOpen}
				onClose={() => setIsSheetOpen(false)}
			/>
		</>
	);
}

interface TargetFieldsProps extends TargetFormRow {
	readonly areErrorsVisible: boolean;
}

/** One column's card in the target editor. */
export function TargetFields({ areErrorsVisible, ...row }: TargetFieldsProps): ReactNode {
	const { t } = useLingui();
	const formatter = useFormatter();
	const hasLargeText = useHasLargeText();
	const { draft, input, errors, updateDraft } = row;
	const { column } = draft;
	const name = describeColumn(formatter, column);
	const field = getBoundField(column);
	const isStacked = hasLargeText || (column.unit?.length ?? 0) > MAX_INLINE_UNIT_LENGTH;
	const countsTrueValues = isBooleanCount(column);
	const boundInputs = [
		{ bound: 'min', textKey: 'minText', label: t`At least` },
		{ bound: 'max', textKey: 'maxText', label: t`At most` },
	] as const;

	return (
		<Card className="px-4 pt-2 pb-4">
			<View className="flex-row flex-wrap items-center justify-between gap-x-3">
				<Text role="heading" variant="label" className="max-w-full py-2">
					{name}
					{countsTrueValues && <Text tone="muted"> · {t`Yes answers`}</Text>}
				</Text>
				<PeriodPicker {...row} />
			</View>
			<View className={cn('gap-3', !isStacked && 'flex-row')}>
				{boundInputs.map(({ bound, textKey, label }) => {
					const error = errors.find((boundError) => boundError.bound === bound);
					return (
						<View key={bound} className={cn('gap-1', !isStacked && 'flex-1')}>
							<Text aria-hidden variant="caption" tone="muted" className="px-1">
								{label}
							</Text>
							<ValueField
								isLabelHidden
								isOnCard
								label={`${name}: ${label}`}
								field={field}
								placeholder={t({
									message: 'None',
									context: 'No bound of a target',
								})}
								keyboardType={getKeyboardType(field)}
								value={draft[textKey]}
								onChangeText={(text) => updateDraft({ [textKey]: text })}
								errorMessage={
									areErrorsVisible && error
										? describeError(formatter, field, error)
										: undefined
								}
							/>
						</View>
					);
				})}
			</View>
			{input && canTargetAlert(input) && (
				<View className="-mb-3 pt-1">
					<SwitchRow
						title={
							errors.length > 0
								? t`Alert`
								: describeTargetAlert(formatter, column, input)
						}
						isOn={draft.hasAlert}
						onChange={(hasAlert) => updateDraft({ hasAlert })}
					/>
				</View>
			)}
		</Card>
	);
}
