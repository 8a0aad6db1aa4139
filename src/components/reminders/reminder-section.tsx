import { useLingui } from '@lingui/react/macro';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';

import { PermissionWarning } from '@/components/alerts/permission-card';
import { Section } from '@/components/layout/section';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import type { Topic } from '@/domain/topic';
import { useReminders } from '@/hooks/use-reminders';

import { ReminderRow } from './reminder-row';
import { ReminderSheet } from './reminder-sheet';
import { SKIP_NOTICE } from './reminder-text';
import { ScheduleWarning } from './schedule-warning';

interface ReminderSectionProps {
	readonly topic: Topic;
}

export function ReminderSection({ topic }: ReminderSectionProps): ReactNode {
	const { t } = useLingui();
	const reminders = useReminders().filter(({ topicId }) => topicId === topic.id);
	const [isSheetOpen, setIsSheetOpen] = useState(false);
	const isEmpty = reminders.length === 0;
	return (
		<Section title={t`Reminders`} footnote={isEmpty ? undefined : t(SKIP_NOTICE)}>
			{reminders.some(({ enabled }) => enabled) && (
				<PermissionWarning description={t`Reminders can’t reach you.`} />
			)}
			<ScheduleWarning />
			<ListGroup>
				{reminders.map((reminder) => (
					<ReminderRow key={reminder.id} topic={topic} reminder={reminder} />
				))}
				<ListRow
					icon={Plus}
					title={t`Add reminder`}
					description={
						isEmpty ? t`Get a notification when it’s time to measure.` : undefined
					}
					hasChevron={false}
					onPress={() => setIsSheetOpen(true)}
				/>
			</ListGroup>
			<ReminderSheet
				topic={topic}
				isOpen={isSheetOpen}
				onClose={() => setIsSheetOpen(false)}
			/>
		</Section>
	);
}
