import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { getNotificationText } from '@/i18n/notification-text';
import { getLanguage } from '@/services/get-language';
import type { BackgroundService, ServiceContext } from '@/services/service-context';
import type { JournalState } from '@/stores/journal-state';
import { getSettings, getTopicEntryList } from '@/stores/selectors';

import { isScheduledForTopic, listOverdueTopicIds, planSchedule } from './plan-schedule';

export interface ReminderScheduler extends BackgroundService {
	/** Whether the system rejected any part of the latest reconciliation. */
	readonly statusStore: StoreApi<{ readonly hasFailed: boolean }>;
	/** Makes the system's schedule match the journal. Never rejects: the next run retries a failure. */
	reconcileSchedule(): Promise<void>;
}

function hasReminderEdits(state: JournalState, previousState: JournalState): boolean {
	return (
		state.reminders !== previousState.reminders ||
		state.topics !== previousState.topics ||
		getSettings(state).language !== getSettings(previousState).language ||
		getSettings(state).isAppLockEnabled !== getSettings(previousState).isAppLockEnabled
	);
}

function affectsSchedule(state: JournalState, previousState: JournalState): boolean {
	return (
		hasReminderEdits(state, previousState) ||
		[...state.reminders.values()].some(
			({ topicId }) =>
				getTopicEntryList(state, topicId) !== getTopicEntryList(previousState, topicId),
		)
	);
}

/** Reconciles now, on entering or leaving the foreground, and after each relevant change. */
export function startReminderScheduler(context: ServiceContext): ReminderScheduler {
	const { adapters, journal } = context;
	const { appLifecycle, clock, errorLog, notifications } = adapters;
	const statusStore = createStore(() => ({ hasFailed: false }));
	const mutex = new Mutex();
	/** Force-stopping an Android app removes its alarms, although their ids are still listed. */
	const idsSetSinceStart = new Set<string>();
	let reconciledState = journal.store.getState();
	let isStopped = false;

	/** Replacing an overdue alarm would move it to its next occurrence, so only an edit may. */
	function listDeferredTopicIds(state: JournalState, scheduledIds: readonly string[]): string[] {
		if (hasReminderEdits(state, reconciledState)) return [];
		return listOverdueTopicIds(state, clock.getTime()).filter((topicId) =>
			scheduledIds.some((id) => isScheduledForTopic(id, topicId)),
		);
	}

	function reportFailure(error: unknown): void {
		errorLog.logError(error);
		statusStore.setState({ hasFailed: true });
	}

	async function applyPlan(): Promise<void> {
		if (isStopped) return;
		const scheduledIds = await notifications.getScheduledIds();
		const state = journal.store.getState();
		const text = getNotificationText('reminder', getLanguage(context));
		const plan = planSchedule(state, clock.getTime(), text);
		const deferredTopicIds = listDeferredTopicIds(state, scheduledIds);
		const isDeferred = (id: string): boolean =>
			deferredTopicIds.some((topicId) => isScheduledForTopic(id, topicId));
		const staleIds = scheduledIds.filter(
			(id) => !isDeferred(id) && !plan.some((reminder) => reminder.id === id),
		);
		const missingReminders = plan.filter(
			({ id }) => !isDeferred(id) && !(idsSetSinceStart.has(id) && scheduledIds.includes(id)),
		);
		for (const { id } of missingReminders) idsSetSinceStart.add(id);
		reconciledState = state;

		statusStore.setState({ hasFailed: false });
		await Promise.all(
			staleIds.map((id) => notifications.cancelReminder(id).catch(reportFailure)),
		);
		await Promise.all(
			missingReminders.map((reminder) =>
				notifications.scheduleReminder(reminder).catch(reportFailure),
			),
		);
	}

	async function reconcileSchedule(): Promise<void> {
		// The recovery screen reports a failed load.
		await Promise.allSettled([
			journal.getLoadedState().then(() => mutex.runExclusive(applyPlan).catch(reportFailure)),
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
	return { statusStore, reconcileSchedule, stop: stopScheduler };
}
