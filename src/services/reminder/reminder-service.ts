import { InvalidInputError } from '@/domain/errors';
import { getNextVersion } from '@/domain/record-version';
import type { Reminder, ReminderInput } from '@/domain/reminder';
import { findReminderError, type ReminderError } from '@/domain/reminders/validate-reminder';
import { deleteRecord } from '@/services/delete-record';
import { runTransaction } from '@/services/run-transaction';
import type { ServiceContext } from '@/services/service-context';

/** Returns the reason why `saveReminder` would reject the same arguments. */
export function validateReminder(
	reminderById: ReadonlyMap<string, Reminder>,
	input: ReminderInput,
	reminderId?: string,
): ReminderError | undefined {
	const otherReminders = [...reminderById.values()].filter(({ id }) => id !== reminderId);
	return findReminderError(input, otherReminders);
}

/** Replaces the reminder with `reminderId`, or creates one. The scheduler observes the change. */
export function saveReminder(
	context: ServiceContext,
	input: ReminderInput,
	reminderId?: string,
): Promise<Reminder> {
	return runTransaction(context, (transaction) => {
		const topic = transaction.getRow('topics', input.topicId);
		const error = validateReminder(transaction.state.reminders, input, reminderId);
		if (error) throw new InvalidInputError('reminder', [error]);

		const savedReminder = reminderId ? transaction.getRow('reminders', reminderId) : undefined;
		const reminder = {
			...input,
			topicId: topic.id,
			id: reminderId ?? transaction.createUuid(),
			...getNextVersion(savedReminder, transaction.currentTime),
		};
		transaction.putRow('reminders', reminder);
		return reminder;
	});
}

export function deleteReminder(context: ServiceContext, reminderId: string): Promise<void> {
	return runTransaction(context, (transaction) =>
		deleteRecord(transaction, 'reminders', reminderId),
	);
}
