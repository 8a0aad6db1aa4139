import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';

import type { Entry } from '@/domain/entry';
import type { Alert } from '@/domain/helpers/alert';
import { fireEntryAlerts } from '@/services/alert/alert-service';

import { describeAlert } from './helpers/alert-text';
import { useServices } from './use-app';
import { useBanner } from './use-banner';
import { useFormatter } from './use-formatter';

export function useAlertBanner(): (alerts: readonly Alert[]) => void {
	const { t } = useLingui();
	const formatter = useFormatter();
	const showBanner = useBanner();

	function showAlertBanner(alerts: readonly Alert[]): void {
		const alertCount = alerts.length;
		if (alertCount === 0) return;
		showBanner({
			title: t`${plural(alertCount, { one: 'Alert', other: 'Alerts' })}`,
			description: alerts.map((alert) => describeAlert(formatter, alert)).join('\n'),
			isWarning: true,
		});
	}

	return showAlertBanner;
}

/**
 * Returns a function that fires the alerts of newly created entries. It returns at once and never
 * throws, and its one banner appears even after the calling screen has closed.
 */
export function useEntryAlerts(): (entries: readonly Entry[]) => void {
	const services = useServices();
	const showAlertBanner = useAlertBanner();
	return (entries) =>
		void Promise.all(entries.map((entry) => fireEntryAlerts(services, entry))).then(
			(alertLists) => showAlertBanner(alertLists.flat()),
		);
}
