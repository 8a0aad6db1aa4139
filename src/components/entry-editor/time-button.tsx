import { type ReactNode, useState } from 'react';

import { formatDayAndTime } from '@/components/sharing/sharing-text';
import { Button } from '@/components/ui/button';
import { SeparatedList } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { EntryForm } from '@/hooks/entry-editor/use-entry-form';
import { useAdapters } from '@/hooks/use-app';
import { useColorScheme } from '@/hooks/use-color-scheme';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useFormatter } from '@/hooks/use-formatter';

/** Leaves the top bar room for the topic's name. */
const MAX_LABEL_FONT_SCALE = 1.3;

interface TimeButtonProps {
	readonly form: EntryForm;
}

/** Shows the entry's date and time, and opens a sheet that changes them. */
export function TimeButton({ form: { session, draft } }: TimeButtonProps): ReactNode {
	const { DateTimePicker } = useAdapters();
	const colorScheme = useColorScheme();
	const formatter = useFormatter();
	const currentTime = useCurrentTime();
	const [isOpen, setIsOpen] = useState(false);
	const isNow = draft.measuredAt === undefined;
	const timestamp = draft.measuredAt ?? currentTime;
	const label = isNow ? 'Now' : formatDayAndTime(formatter, timestamp, currentTime);
	const pickers = [
		{
			mode: 'date',
			title: 'Date',
			valueLabel: formatter.formatDate(timestamp, 'dayMonthYear'),
		},
		{ mode: 'time', title: 'Time of day', valueLabel: formatter.formatTime(timestamp) },
	] as const;

	function setMeasuredAt(measuredAt?: number): void {
		session.updateDraft((currentDraft) => ({ ...currentDraft, measuredAt }));
	}

	return (
		<>
			<Touchable
				aria-label={`Measured: ${label}`}
				onPress={() => setIsOpen(true)}
				className="min-h-11 max-w-28 min-w-11 justify-center pr-3"
			>
				<Text
					variant="small"
					tone={isNow ? 'muted' : 'foreground'}
					maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
					className="text-right"
				>
					{label}
				</Text>
			</Touchable>
			<Sheet title="When was it?" isOpen={isOpen} onClose={() => setIsOpen(false)}>
				<SeparatedList>
					{pickers.map(({ title, ...pickerProps }) => (
						<ListRow
							key={title}
							title={title}
							trailing={
								<DateTimePicker
									{...pickerProps}
									value={new Date(timestamp)}
									accessibilityLabel={title}
									colorScheme={colorScheme}
									onChange={(date) => setMeasuredAt(date.getTime())}
								/>
							}
						/>
					))}
				</SeparatedList>
				<Button label="Done" onPress={() => setIsOpen(false)} />
				{draft.isNew && !isNow && (
					<Button variant="ghost" label="Use the current time" onPress={setMeasuredAt} />
				)}
			</Sheet>
		</>
	);
}
