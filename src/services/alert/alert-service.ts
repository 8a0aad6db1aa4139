import type { Entry } from '@/domain/entry';
import { type Alert, isRateLimited } from '@/domain/helpers/alert';
import { getNotificationText } from '@/i18n/notification-text';
import { getLanguage } from '@/services/get-language';
import { runTransaction } from '@/services/run-transaction';
import type { ServiceContext } from '@/services/service-context';
import { listEntryAlerts } from '@/stores/entry-alerts';
import type { JournalState } from '@/stores/journal-state';

interface AlertCheck {
	readonly dueAlerts: Alert[];
	readonly rateLimitedAlerts: Alert[];
}

/** Such an alert depends on other entries, which may still be loading. */
function hasPeriodAlert({ helpers }: JournalState, topicId: string): boolean {
	return [...helpers.values()].some(
		(helper) =>
			helper.topicId === topicId &&
			helper.kind === 'target' &&
			helper.hasAlert &&
			helper.period !== 'entry',
	);
}

/** Sets `lastFiredAt` on the alerts that are due, and returns them even if that write fails. */
async function recordDueAlerts(context: ServiceContext, entry: Entry): Promise<AlertCheck> {
	const { adapters, journal } = context;

	function checkAlerts(state: JournalState, currentTime: number): AlertCheck {
		const { firstWeekday } = adapters.system.getLocaleSettings();
		const alerts = listEntryAlerts(state, entry, firstWeekday);
		return {
			dueAlerts: alerts.filter(({ helper }) => !isRateLimited(helper, currentTime)),
			rateLimitedAlerts: alerts.filter(({ helper }) => isRateLimited(helper, currentTime)),
		};
	}

	try {
		return await runTransaction(
			context,
			(transaction) => {
				const { state, currentTime } = transaction;
				const check = checkAlerts(state, currentTime);
				for (const { helper } of check.dueAlerts) {
					transaction.putRow('helpers', { ...helper, lastFiredAt: currentTime });
				}
				return check;
			},
			{ allowsPartialLoad: !hasPeriodAlert(journal.store.getState(), entry.topicId) },
		);
	} catch (error) {
		adapters.errorLog.logError(error);
		return checkAlerts(journal.store.getState(), adapters.clock.getTime());
	}
}

/** Resolves to whether it was shown. */
async function showNotification(context: ServiceContext, entryId: string): Promise<boolean> {
	const { errorLog, notifications } = context.adapters;
	try {
		if ((await notifications.getPermission()) !== 'granted') return false;
		await notifications.showAlert({
			...getNotificationText('alert', getLanguage(context)),
			target: { kind: 'entry', entryId },
		});
		return true;
	} catch (error) {
		errorLog.logError(error);
		return false;
	}
}

/**
 * Fires the alerts of a newly created entry, with one notification for all of them. Resolves to
 * the matching alerts that no notification reported, rate-limited ones included, which the caller
 * must show. Never rejects.
 */
export async function fireEntryAlerts(context: ServiceContext, entry: Entry): Promise<Alert[]> {
	const { dueAlerts, rateLimitedAlerts } = await recordDueAlerts(context, entry);
	const isNotified = dueAlerts.length > 0 && (await showNotification(context, entry.id));
	return isNotified ? rateLimitedAlerts : [...dueAlerts, ...rateLimitedAlerts];
}
