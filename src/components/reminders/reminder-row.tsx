import { useLingui } from '@lingui/react/macro';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactNode, useState } from 'react';

import { TopicIcon } from '@/components/topic/topic-icon';
import { Icon } from '@/components/ui/icon';
import { SwitchRow } from '@/components/ui/list-row';
import type { Reminder } from '@/domain/reminder';
import { describeWeekdays } from '@/domain/reminders/weekdays';
import { isActiveTopic, type Topic } from '@/domain/topic';
import { useServices } from '@/hooks/use-app';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useBanner } from '@/hooks/use-banner';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useFormatter } from '@/hooks/use-formatter';
import { useJournal } from '@/hooks/use-journal';
import { hasSkippedOccurrence } from '@/services/reminder/plan-schedule';
import { saveReminder, validateReminder } from '@/services/reminder/reminder-service';

import { ReminderSheet } from './reminder-sheet';
import { getSampleTime, REMINDER_ERROR_MESSAGES } from './reminder-text';

interface ReminderRowProps {
	readonly topic: Topic;
	readonly reminder: Reminder;
	/** Names the topic, in a list that covers several. */
	readonly isTopicShown?: boolean;
}

export function ReminderRow({
	topic,
	reminder,
	isTopicShown = false,
}: ReminderRowProps): ReactNode {
	const { t } = useLingui();
	const services = useServices();
	const formatter = useFormatter();
	const showBanner = useBanner();
	const currentTime = useCurrentTime();
	const reminderById = useJournal((state) => state.reminders);
	const isSkipped = useJournal((state) => hasSkippedOccurrence(state, reminder, currentTime));
	const [isSheetOpen, setIsSheetOpen] = useState(false);
	const timeText = formatter.formatTime(getSampleTime(reminder));
	const topicName = topic.name;
	const title = isTopicShown ? t`${topicName} at ${timeText}` : timeText;
	const weekdayText = describeWeekdays(formatter, reminder);
	const skipText = isSkipped ? t`The next one is skipped` : undefined;
	const stateText = isActiveTopic(topic) ? skipText : t`Paused while archived`;

	const toggleAction = useAsyncAction(
		async (enabled: boolean) => {
			const input = { ...reminder, enabled };
			const error = validateReminder(reminderById, input, reminder.id);
			if (error) {
				const description = t(REMINDER_ERROR_MESSAGES[error.code]);
				showBanner({
					title: t`Couldn’t turn the reminder on`,
					description,
					isWarning: true,
				});
				return;
			}
			await saveReminder(services, input, reminder.id);
		},
		t`Couldn’t change the reminder`,
	);

	return (
		<>
			<SwitchRow
				title={title}
				description={stateText ? `${weekdayText}\n${stateText}` : weekdayText}
				leading={
					isTopicShown ? <TopicIcon topic={topic} /> : <Icon icon={Clock} tone="muted" />
				}
				onPress={() => setIsSheetOpen(true)}
				isOn={reminder.enabled}
				onChange={toggleAction.run}
			/>
			<ReminderSheet
				topic={topic}
				reminder={reminder}
				isOpen={isSheetOpen}
				onClose={() => setIsSheetOpen(false)}
			/>
		</>
	);
}
