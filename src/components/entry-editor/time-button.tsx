import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactNode, useState } from 'react';

import { formatDayAndTime } from '@/components/sharing/sharing-text';
import { Button } from '@/components/ui/button';
import { DateTimeRow } from '@/components/ui/date-time-control';
import { SeparatedList } from '@/components/ui/list-group';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { EntryForm } from '@/hooks/entry-editor/use-entry-form';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useFormatter } from '@/hooks/use-formatter';

import { describeDraftError } from './editor-messages';

/** Leaves the top bar room for the topic's name. */
const MAX_LABEL_FONT_SCALE = 1.3;

interface TimeButtonProps {
	readonly form: EntryForm;
}

/** Shows the entry's date and time, and opens a sheet that changes them. */
export function TimeButton({
	form: { session, draft, visibleErrors },
}: TimeButtonProps): ReactNode {
	const formatter = useFormatter();
	const currentTime = useCurrentTime();
	const [isOpen, setIsOpen] = useState(false);
	const isNow = draft.measuredAt === undefined;
	const timestamp = draft.measuredAt ?? currentTime;
	const label = isNow ? 'Now' : formatDayAndTime(formatter, timestamp, currentTime);
	const futureError = visibleErrors.find(({ code }) => code === 'time-in-future');
	const validTone = isNow ? 'muted' : 'foreground';
	const buttonText = isNow
		? label
		: `${formatter.formatRelativeDay(timestamp, currentTime)}\n${formatter.formatTime(timestamp)}`;

	function setMeasuredAt(date: Date | undefined): void {
		session.updateDraft((currentDraft) => ({ ...currentDraft, measuredAt: date?.getTime() }));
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
					tone={futureError ? 'danger' : validTone}
					maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
					className="text-right"
				>
					{buttonText}
				</Text>
			</Touchable>
			<Sheet title="When was it?" isOpen={isOpen} onClose={() => setIsOpen(false)}>
				<SeparatedList>
					<DateTimeRow
						mode="date"
						title="Date"
						timestamp={timestamp}
						onChange={setMeasuredAt}
					/>
					<DateTimeRow
						mode="time"
						title="Time of day"
						timestamp={timestamp}
						onChange={setMeasuredAt}
					/>
				</SeparatedList>
				{futureError && (
					<Notice isError icon={CircleAlert}>
						{describeDraftError(formatter, futureError)}
					</Notice>
				)}
				<Button label="Done" onPress={() => setIsOpen(false)} />
				{draft.isNew && !isNow && (
					<Button
						variant="ghost"
						label="Use the current time"
						onPress={() => setMeasuredAt(undefined)}
					/>
				)}
			</Sheet>
		</>
	);
}
