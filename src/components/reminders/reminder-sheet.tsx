import { useLingui } from '@lingui/react/macro';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { DateTimeRow } from '@/components/ui/date-time-control';
import { Notice } from '@/components/ui/notice';
import { Sheet, type SheetControlProps } from '@/components/ui/sheet';
import { SheetFooter } from '@/components/ui/sheet-footer';
import type { Reminder, ReminderInput } from '@/domain/reminder';
import { suggestReminder } from '@/domain/reminders/suggest-reminder';
import type { ReminderError } from '@/domain/reminders/validate-reminder';
import type { Topic } from '@/domain/topic';
import { useServices } from '@/hooks/use-app';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useJournal } from '@/hooks/use-journal';
import { useNotificationPermission } from '@/hooks/use-notification-permission';
import {
	deleteReminder,
	saveReminder,
	validateReminder,
} from '@/services/reminder/reminder-service';

import { getSampleTime, REMINDER_ERROR_MESSAGES } from './reminder-text';
import { WeekdayPicker } from './weekday-picker';

interface ReminderSheetProps extends SheetControlProps {
	readonly topic: Topic;
	/** Absent for a new reminder. */
	readonly reminder?: Reminder;
}

function ReminderForm({ topic, reminder, onClose }: Omit<ReminderSheetProps, 'isOpen'>): ReactNode {
	const { t } = useLingui();
	const services = useServices();
	const { haptics } = services.adapters;
	const reminderById = useJournal((state) => state.reminders);
	const { requestPermission } = useNotificationPermission();
	const [input, setInput] = useState<ReminderInput>(
		() => reminder ?? suggestReminder(topic.id, [...reminderById.values()]),
	);
	const [error, setError] = useState<ReminderError>();

	function updateInput(changes: Partial<ReminderInput>): void {
		setInput((currentInput) => ({ ...currentInput, ...changes }));
		setError(undefined);
	}

	const saveAction = useAsyncAction(
		async () => {
			await saveReminder(services, input, reminder?.id);
			haptics.playEffect('success');
			if (input.enabled) requestPermission();
			onClose();
		},
		t`Couldn’t save the reminder`,
	);

	const deleteAction = useAsyncAction(
		async (reminderId: string) => {
			onClose();
			await deleteReminder(services, reminderId);
		},
		t`Couldn’t delete the reminder`,
	);

	function handleSave(): void {
		const inputError = validateReminder(reminderById, input, reminder?.id);
		setError(inputError);
		if (inputError) haptics.playEffect('error');
		else saveAction.run();
	}

	return (
		<>
			<View className="gap-2">
				<DateTimeRow
					mode="time"
					title={t`Reminder time`}
					timestamp={getSampleTime(input)}
					onChange={(date) =>
						updateInput({ hour: date.getHours(), minute: date.getMinutes() })
					}
				/>
				<WeekdayPicker
					weekdays={input.weekdays}
					onChange={(weekdays) => updateInput({ weekdays })}
				/>
			</View>
			{error ? (
				<Notice isError icon={CircleAlert}>
					{t(REMINDER_ERROR_MESSAGES[error.code])}
				</Notice>
			) : (
				<Notice
					icon={Info}
				>{t`It shows the topic’s name unless app lock is on. Your phone may deliver it a little late.`}</Notice>
			)}
			<SheetFooter>
				<Button
					label={t`Save reminder`}
					isPending={saveAction.isPending}
					onPress={handleSave}
				/>
				{reminder && (
					<Button
						variant="dangerGhost"
						label={t`Delete reminder`}
						onPress={() => deleteAction.run(reminder.id)}
					/>
				)}
			</SheetFooter>
		</>
	);
}

export function ReminderSheet({ isOpen, ...formProps }: ReminderSheetProps): ReactNode {
	const { t } = useLingui();
	const { topic, reminder, onClose } = formProps;
	return (
		<Sheet
			title={reminder ? t`Edit reminder` : t`New reminder`}
			description={topic.name}
			isOpen={isOpen}
			onClose={onClose}
		>
			<ReminderForm {...formProps} />
		</Sheet>
	);
}
