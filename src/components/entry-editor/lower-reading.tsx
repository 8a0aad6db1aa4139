import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { SwitchRow } from '@/components/ui/list-row';
import { Sheet, type SheetControlProps } from '@/components/ui/sheet';
import { SheetFooter } from '@/components/ui/sheet-footer';
import { Text } from '@/components/ui/text';
import { setMeterReplaced } from '@/domain/entry-editor/edit-draft';
import type { LowerReading } from '@/domain/entry-editor/lower-readings';
import type { Formatter } from '@/domain/format/formatter';
import { formatValueText } from '@/domain/format/value-format';
import type { EntryForm } from '@/hooks/entry-editor/use-entry-form';
import { useFormatter } from '@/hooks/use-formatter';

function describeLowerReading(formatter: Formatter, reading: LowerReading): string {
	const { field } = reading;
	const valueText = formatValueText(formatter, field, reading.value);
	const earlierText = formatValueText(formatter, field, reading.earlierValue);
	const fieldName = field.name;
	return formatter.translate(
		msg`${fieldName} is ${valueText}, which is lower than the earlier ${earlierText}.`,
	);
}

interface ReplacedMeterRowProps {
	readonly form: EntryForm;
	readonly reading: LowerReading;
}

/** Marks a lower reading as a new meter's first, or removes the mark. */
export function ReplacedMeterRow({ form, reading }: ReplacedMeterRowProps): ReactNode {
	const { t } = useLingui();
	const { field, earlierValue } = reading;
	const earlierText = formatValueText(useFormatter(), field, earlierValue);
	const isReplaced = form.draft.replacedMeterIds?.includes(field.id) ?? false;
	return (
		<SwitchRow
			title={t`The meter was replaced`}
			description={
				isReplaced
					? t({
							message: 'Use counts from this reading on.',
							comment: '“Use” is a noun: consumption',
						})
					: t`Otherwise this reading is left out, since it is lower than ${earlierText}.`
			}
			isOn={isReplaced}
			onChange={(isOn) => form.updateDraft((draft) => setMeterReplaced(draft, field, isOn))}
		/>
	);
}

interface LowerReadingSheetProps extends SheetControlProps {
	readonly readings: readonly LowerReading[];
	readonly onAnswer: (isReplaced: boolean) => void;
}

/** Asks before a lower reading is saved. Closing it returns to the entry. */
export function LowerReadingSheet({
	readings,
	onAnswer,
	...sheetProps
}: LowerReadingSheetProps): ReactNode {
	const { t } = useLingui();
	const formatter = useFormatter();
	const earlierEntryId = readings[0]?.earlierEntryId;

	function openEarlierEntry(entryId: string): void {
		sheetProps.onClose();
		router.push(`/entry/${entryId}`);
	}

	return (
		<Sheet title={t`Was the meter replaced?`} {...sheetProps}>
			{readings.map((reading, index) => (
				<Text key={index}>{describeLowerReading(formatter, reading)}</Text>
			))}
			<Text
				variant="small"
				tone="muted"
			>{t`With a new meter, use counts from this reading on. Otherwise the reading is saved, but left out of your totals.`}</Text>
			<SheetFooter>
				<Button label={t`Yes, it was replaced`} onPress={() => onAnswer(true)} />
				<Button
					variant="secondary"
					label={t`No, save it anyway`}
					onPress={() => onAnswer(false)}
				/>
				<Button
					variant="ghost"
					label={t`Correct the reading`}
					onPress={sheetProps.onClose}
				/>
				{earlierEntryId !== undefined && (
					<Button
						variant="ghost"
						label={t`Check the earlier reading`}
						onPress={() => openEarlierEntry(earlierEntryId)}
					/>
				)}
			</SheetFooter>
		</Sheet>
	);
}
