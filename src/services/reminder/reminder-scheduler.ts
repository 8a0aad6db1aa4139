import { Mutex } from 'async-mutex';

import type { BackgroundService, ServiceContext } from '@/services/service-context';
import type { JournalState } from '@/stores/journal-state';
import { getSettings, getTopicEntryList } from '@/stores/selectors';

import { planSchedule } from './plan-schedule';

export interface ReminderScheduler extends BackgroundService {
	/** Makes the system's schedule match the journal. Never rejects: the next run retries a failure. */
	reconcileSchedule(): Promise<void>;
}

function affectsSchedule(state: JournalState, previousState: JournalState): boolean {
	return (
		state.reminders !== previousState.reminders ||
		state.topics !== previousState.topics ||
		getSettings(state).isAppLockEnabled !== getSettings(previousState).isAppLockEnabled ||
		[...state.reminders.values()].some(
			({ topicId }) =>
				getTopicEntryList(state, topicId) !== getTopicEntryList(previousState, topicId),
		)
	);
}

/** Reconciles now, on entering or leaving the foreground, and after each relevant change. */
export function startReminderScheduler({ adapters, journal }: ServiceContext): ReminderScheduler {
	const { appLifecycle, clock, notifications } = adapters;
	const mutex = new Mutex();
	let isFirstRun = true;
	let isStopped = false;

	async function applyPlan(): Promise<void> {
		if (isStopped) return;
		const scheduledIds = await notifications.getScheduledIds();
		const plan = planSchedule(journal.store.getState(), clock.getTime());
		const staleIds = scheduledIds.filter((id) => !plan.some((reminder) => reminder.id === id));
		// Force-stopping an Android app removes its alarms, although their ids are still listed.
		const missingReminders = plan.filter(({ id }) => isFirstRun || !scheduledIds.includes(id));
		isFirstRun = false;

		await Promise.allSettled(staleIds.map((id) => notifications.cancelReminder(id)));
		await Promise.allSettled(
			missingReminders.map((reminder) => notifications.scheduleReminder(reminder)),
		);
	}

	async function reconcileSchedule(): Promise<void> {
		await Promise.allSettled([
			journal.getLoadedState().then(() => mutex.runExclusive(applyPlan)),
		]);
	}

	const unsubscribeFromLifecycle = appLifecycle.subscribeToForeground(
		() => void reconcileSchedule(),
	);
	const unsubscribeFromJournal = journal.store.subscribe((state, previousState) => {
		if (state.isFullyLoaded && affectsSchedule(state, previousState)) void reconcileSchedule();
	});

	async function stopScheduler(): Promise<void> {
		isStopped = true;
		unsubscribeFromLifecycle();
		unsubscribeFromJournal();
		await mutex.waitForUnlock();
	}

	void reconcileSchedule();
	return { reconcileSchedule, stop: stopScheduler };
}
