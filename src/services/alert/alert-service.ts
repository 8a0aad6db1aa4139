import type { Notifications } from '@/adapters/notifications';
import type { Entry } from '@/domain/entry';
import { type Alert, findDueAlerts, findMatchingAlerts } from '@/domain/helpers/alert';
import { runTransaction } from '@/services/run-transaction';
import type { ServiceContext } from '@/services/service-context';
import { getEntryValues } from '@/stores/selectors';

/** Sets `lastFiredAt` on the alerts that are due, and returns them even if that write fails. */
async function recordDueAlerts(context: ServiceContext, entry: Entry): Promise<Alert[]> {
	try {
		return await runTransaction(
			context,
			(transaction) => {
				const { state, currentTime } = transaction;
				const alerts = findDueAlerts(state, entry, currentTime);
				for (const { helper } of alerts) {
					transaction.putRow('helpers', { ...helper, lastFiredAt: currentTime });
				}
				return alerts;
			},
			{ allowsPartialLoad: true },
		);
	} catch {
		const { adapters, journal } = context;
		return findDueAlerts(journal.store.getState(), entry, adapters.clock.getTime());
	}
}

/** Resolves to whether it was shown. A lock screen displays it, so it names no topic or value. */
async function showNotification(notifications: Notifications, entryId: string): Promise<boolean> {
	try {
		if ((await notifications.getPermission()) !== 'granted') return false;
		await notifications.showAlert({
			title: 'An entry set off an alert',
			body: 'Tap to see it in Tare.',
			target: { kind: 'entry', entryId },
		});
		return true;
	} catch {
		return false;
	}
}

/**
 * Fires the alerts of a newly created entry, with one notification for all of them. Resolves to
 * the matching alerts that no notification reported, rate-limited ones included, which the caller
 * must show. Never rejects.
 */
export async function fireEntryAlerts(
	context: ServiceContext,
	savedEntry: Entry,
): Promise<Alert[]> {
	const entry = {
		...savedEntry,
		values: getEntryValues(context.journal.store.getState(), savedEntry),
	};
	const dueAlerts = await recordDueAlerts(context, entry);
	const isNotified =
		dueAlerts.length > 0 && (await showNotification(context.adapters.notifications, entry.id));
	const notifiedIds = isNotified ? dueAlerts.map(({ helper }) => helper.id) : [];
	return findMatchingAlerts(context.journal.store.getState(), entry).filter(
		({ helper }) => !notifiedIds.includes(helper.id),
	);
}
