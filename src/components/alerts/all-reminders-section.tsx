import { useLingui } from '@lingui/react/macro';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';

import { Section } from '@/components/layout/section';
import { ReminderRow } from '@/components/reminders/reminder-row';
import { ReminderSheet } from '@/components/reminders/reminder-sheet';
import { REMINDER_ERROR_MESSAGES, SKIP_NOTICE } from '@/components/reminders/reminder-text';
import { ScheduleWarning } from '@/components/reminders/schedule-warning';
import { ListGroup } from '@/components/ui/list-group';
import { Notice } from '@/components/ui/notice';
import type { Reminder } from '@/domain/reminder';
import { exceedsReminderLimit } from '@/domain/reminders/validate-reminder';
import type { Topic } from '@/domain/topic';
import { useJournal } from '@/hooks/use-journal';
import { useReminders } from '@/hooks/use-reminders';
import { useSheetItem } from '@/hooks/use-sheet-item';
import { useActiveTopics } from '@/hooks/use-topics';

import { AddToTopicRow } from './add-to-topic-row';

export function AllRemindersSection(): ReactNode {
	const { t } = useLingui();
	const topics = useActiveTopics();
	const topicById = useJournal((state) => state.topics);
	const reminders = useReminders();
	const { item: selectedTopic, openSheet, sheetProps } = useSheetItem<Topic>();
	const limitNotice = t(REMINDER_ERROR_MESSAGES['limit-exceeded']);

	function renderRow(reminder: Reminder): ReactNode {
		const topic = topicById.get(reminder.topicId);
		return (
			topic && (
				<ReminderRow key={reminder.id} isTopicShown topic={topic} reminder={reminder} />
			)
		);
	}

	return (
		<Section title={t`Your reminders`} footnote={t(SKIP_NOTICE)}>
			{exceedsReminderLimit(reminders) && (
				<Notice isError icon={CircleAlert}>
					{t`Some reminders may not arrive. ${limitNotice}`}
				</Notice>
			)}
			<ScheduleWarning />
			<ListGroup>
				{reminders.map(renderRow)}
				<AddToTopicRow
					title={t`Add reminder`}
					description={
						reminders.length === 0 ? t`Choose a topic, a time and the days.` : undefined
					}
					noTopicsDescription={t`First create a topic.`}
					topics={topics}
					onSelect={openSheet}
				/>
			</ListGroup>
			{selectedTopic && <ReminderSheet topic={selectedTopic} {...sheetProps} />}
		</Section>
	);
}
