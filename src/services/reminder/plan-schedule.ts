import { getDay } from 'date-fns/getDay';

import type { ReminderTrigger, ScheduledReminder } from '@/adapters/notifications';
import type { Reminder } from '@/domain/reminder';
import {
	findOverdueOccurrence,
	getNextOccurrence,
	isInSkipWindow,
	listRecurrences,
	type Recurrence,
} from '@/domain/reminders/occurrences';
import type { NotificationText } from '@/i18n/notification-text';
import type { JournalState } from '@/stores/journal-state';
import { getSettings, getTopicEntryList } from '@/stores/selectors';

/** iOS keeps 64 pending notifications, and an alert is briefly one of them. */
const MAX_SCHEDULED_COUNT = 63;

interface TopicRecurrence extends Recurrence {
	readonly topicId: string;
	readonly nextOccurrence: number;
	readonly isSkipped: boolean;
}

function resolveRecurrences(
	state: JournalState,
	reminder: Reminder,
	currentTime: number,
): TopicRecurrence[] {
	const { topicId } = reminder;
	if (state.topics.get(topicId)?.archivedAt !== undefined) return [];
	const entryList = getTopicEntryList(state, topicId);
	return listRecurrences(reminder).map((recurrence) => {
		const nextOccurrence = getNextOccurrence(recurrence, currentTime);
		const entry = entryList.findNewest(({ measuredAt }) => measuredAt <= nextOccurrence);
		const isSkipped = entry !== undefined && isInSkipWindow(entry.measuredAt, nextOccurrence);
		return { ...recurrence, topicId, nextOccurrence, isSkipped };
	});
}

export function hasSkippedOccurrence(
	state: JournalState,
	reminder: Reminder,
	currentTime: number,
): boolean {
	return resolveRecurrences(state, reminder, currentTime).some(({ isSkipped }) => isSkipped);
}

function isOverdue(state: JournalState, reminder: Reminder, currentTime: number): boolean {
	const entry = getTopicEntryList(state, reminder.topicId).findNewest(
		({ measuredAt }) => measuredAt <= currentTime,
	);
	return listRecurrences(reminder).some((recurrence) => {
		const occurrence = findOverdueOccurrence(recurrence, currentTime);
		if (occurrence === undefined) return false;
		return !entry || !isInSkipWindow(Math.min(entry.measuredAt, occurrence), occurrence);
	});
}

/** Returns the topics whose reminder has just become due, and that still lack their entry. */
export function listOverdueTopicIds(state: JournalState, currentTime: number): string[] {
	return [...state.reminders.values()]
		.filter((reminder) => isOverdue(state, reminder, currentTime))
		.map(({ topicId }) => topicId);
}

export function isScheduledForTopic(scheduledId: string, topicId: string): boolean {
	return scheduledId.startsWith(`${topicId}/`);
}

function createRepeatingTrigger({ hour, minute, weekday }: Recurrence): ReminderTrigger {
	return weekday === undefined
		? { kind: 'daily', hour, minute }
		: { kind: 'weekly', weekday, hour, minute };
}

/**
 * A repeating trigger cannot omit one occurrence, so the occurrences after the skipped one get
 * their own triggers: weekly on the other weekdays, and dated on the skipped weekday.
 */
function createReplacementTriggers(
	recurrence: TopicRecurrence,
	triggerCount: number,
): ReminderTrigger[] {
	const skippedWeekday = getDay(recurrence.nextOccurrence);
	const repeatingWeekdays = new Set<number>();
	const triggers: ReminderTrigger[] = [];
	let timestamp = recurrence.nextOccurrence;
	while (triggers.length < triggerCount) {
		timestamp = getNextOccurrence(recurrence, timestamp);
		const weekday = getDay(timestamp);
		if (weekday === skippedWeekday) {
			triggers.push({ kind: 'once', timestamp });
		} else if (!repeatingWeekdays.has(weekday)) {
			repeatingWeekdays.add(weekday);
			triggers.push(createRepeatingTrigger({ ...recurrence, weekday }));
		}
	}
	return triggers;
}

function createScheduledReminder(
	state: JournalState,
	topicId: string,
	trigger: ReminderTrigger,
	text: NotificationText,
): ScheduledReminder {
	const topic = state.topics.get(topicId);
	const title = topic && !getSettings(state).isAppLockEnabled ? topic.name : text.title;
	return {
		// The id covers the whole content, so that equal ids mean an up-to-date notification.
		id: [topicId, ...Object.values(trigger), title, text.body].join('/'),
		...text,
		title,
		target: { kind: 'new-entry', topicId },
		trigger,
	};
}

/** Returns the notifications that should be scheduled. Reads only each topic's newest entries. */
export function planSchedule(
	state: JournalState,
	currentTime: number,
	text: NotificationText,
): ScheduledReminder[] {
	// Merging a backup can add more reminders than `saveReminder` accepts.
	const recurrences = [...state.reminders.values()]
		.flatMap((reminder) => resolveRecurrences(state, reminder, currentTime))
		.slice(0, MAX_SCHEDULED_COUNT);
	const skippedCount = recurrences.filter(({ isSkipped }) => isSkipped).length;
	const availableCount = MAX_SCHEDULED_COUNT - recurrences.length + skippedCount;

	return recurrences.flatMap((recurrence) => {
		const triggers = recurrence.isSkipped
			? createReplacementTriggers(recurrence, Math.floor(availableCount / skippedCount))
			: [createRepeatingTrigger(recurrence)];
		return triggers.map((trigger) =>
			createScheduledReminder(state, recurrence.topicId, trigger, text),
		);
	});
}
