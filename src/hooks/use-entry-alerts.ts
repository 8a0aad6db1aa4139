import type { Entry } from '@/domain/entry';
import { formatValueText } from '@/domain/format/value-format';
import type { Alert } from '@/domain/helpers/alert';
import { formatThreshold } from '@/domain/helpers/helper-format';
import { fireEntryAlerts } from '@/services/alert/alert-service';

import { useServices } from './use-app';
import { useBanner } from './use-banner';
import { useFormatter } from './use-formatter';

export function useAlertBanner(): (alerts: readonly Alert[]) => void {
	const formatter = useFormatter();
	const showBanner = useBanner();

	function describeAlert({ helper, column, value }: Alert): string {
		const valueText = formatValueText(formatter, column, value);
		return `${column.name} is ${valueText}, ${formatThreshold(formatter, column, helper.threshold)}.`;
	}

	function showAlertBanner(alerts: readonly Alert[]): void {
		if (alerts.length === 0) return;
		showBanner({
			title: alerts.length === 1 ? 'Alert' : 'Alerts',
			description: alerts.map(describeAlert).join('\n'),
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
