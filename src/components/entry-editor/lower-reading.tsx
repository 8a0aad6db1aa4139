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
	return `${field.name} is ${valueText}, which is lower than the earlier ${earlierText}.`;
}

interface ReplacedMeterRowProps {
	readonly form: EntryForm;
	readonly reading: LowerReading;
}

/** Marks a lower reading as a new meter's first, or removes the mark. */
export function ReplacedMeterRow({ form, reading }: ReplacedMeterRowProps): ReactNode {
	const { field, earlierValue } = reading;
	const earlierText = formatValueText(useFormatter(), field, earlierValue);
	const isReplaced = form.draft.replacedMeterIds?.includes(field.id) ?? false;
	return (
		<SwitchRow
			title="The meter was replaced"
			description={
				isReplaced
					? 'Use counts from this reading on.'
					: `Otherwise this reading is left out, since it is lower than ${earlierText}.`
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
	const formatter = useFormatter();
	return (
		<Sheet title="Was the meter replaced?" {...sheetProps}>
			{readings.map((reading, index) => (
				<Text key={index}>{describeLowerReading(formatter, reading)}</Text>
			))}
			<Text variant="small" tone="muted">
				With a new meter, use counts from this reading on. Otherwise the reading is saved,
				but left out of your totals.
			</Text>
			<SheetFooter>
				<Button label="Yes, it was replaced" onPress={() => onAnswer(true)} />
				<Button
					variant="secondary"
					label="No, save it anyway"
					onPress={() => onAnswer(false)}
				/>
				<Button variant="ghost" label="Correct the reading" onPress={sheetProps.onClose} />
			</SheetFooter>
		</Sheet>
	);
}
