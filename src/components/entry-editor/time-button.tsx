import { useLingui } from '@lingui/react/macro';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactNode, useState } from 'react';

import { formatDayAndTime } from '@/components/sharing/sharing-text';
import { Button } from '@/components/ui/button';
import { DateTimeRow } from '@/components/ui/date-time-control';
import { SeparatedList } from '@/components/ui/list-group';
import { Notice } from '@/components/ui/notice';
import { Sheet, type SheetControlProps } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { setTime } from '@/domain/entry-editor/draft-time';
import type { DraftError } from '@/domain/entry-editor/validate-draft';
import type { DraftForm } from '@/hooks/entry-editor/use-entry-form';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useFormatter } from '@/hooks/use-formatter';

import { describeDraftError } from './editor-messages';

/** Leaves space in the top bar for the topic's name. */
const MAX_LABEL_FONT_SCALE = 1.3;

interface TimeButtonProps {
	readonly form: DraftForm;
}

function findFutureError({ visibleErrors }: DraftForm): DraftError | undefined {
	return visibleErrors.find(({ code }) => code === 'time-in-future');
}

export function TimeSheet({ form, ...sheetProps }: TimeButtonProps & SheetControlProps): ReactNode {
	const { t } = useLingui();
	const { measuredAt } = form.resolvedDraft;
	const formatter = useFormatter();
	const currentTime = useCurrentTime();
	const timestamp = measuredAt ?? currentTime;
	const futureError = findFutureError(form);

	function changeTime(date: Date | undefined): void {
		form.updateDraft((draft) => setTime(draft, date?.getTime()));
	}

	return (
		<Sheet title={t`When was it?`} {...sheetProps}>
			<SeparatedList>
				<DateTimeRow
					mode="date"
					title={t`Date`}
					timestamp={timestamp}
					onChange={changeTime}
				/>
				<DateTimeRow
					mode="time"
					title={t`Time of day`}
					timestamp={timestamp}
					onChange={changeTime}
				/>
			</SeparatedList>
			{futureError && (
				<Notice isError icon={CircleAlert}>
					{describeDraftError(formatter, futureError)}
				</Notice>
			)}
			<Button label={t`Done`} onPress={sheetProps.onClose} />
			{form.draft.isNew && measuredAt !== undefined && (
				<Button
					variant="ghost"
					label={t`Use the current time`}
					onPress={() => changeTime(undefined)}
				/>
			)}
		</Sheet>
	);
}

/** Shows the entry's date and time, and opens a sheet that changes them. */
export function TimeButton({ form }: TimeButtonProps): ReactNode {
	const { t } = useLingui();
	const { measuredAt } = form.resolvedDraft;
	const formatter = useFormatter();
	const currentTime = useCurrentTime();
	const [isOpen, setIsOpen] = useState(false);
	const isNow = measuredAt === undefined;
	const timeText = isNow ? t`Now` : formatDayAndTime(formatter, measuredAt, currentTime);
	const validTone = isNow ? 'muted' : 'foreground';
	const buttonText = isNow
		? timeText
		: `${formatter.formatRelativeDay(measuredAt, currentTime)}\n${formatter.formatTime(measuredAt)}`;

	return (
		<>
			<Touchable
				aria-label={t`Measured: ${timeText}`}
				onPress={() => setIsOpen(true)}
				className="min-h-11 max-w-28 min-w-11 justify-center pr-3"
			>
				<Text
					variant="small"
					tone={findFutureError(form) ? 'danger' : validTone}
					maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
					className="text-right"
				>
					{buttonText}
				</Text>
			</Touchable>
			<TimeSheet form={form} isOpen={isOpen} onClose={() => setIsOpen(false)} />
		</>
	);
}
