import type { ChartThreshold } from '@/components/chart/chart-thresholds';
import { describeThresholdLine } from '@/components/helpers/helper-text';
import type { Column } from '@/domain/columns';
import { useFormatter } from '@/hooks/use-formatter';
import { useJournal } from '@/hooks/use-journal';

/** Returns the thresholds of the enabled alerts on `columns`. */
export function useChartThresholds(topicId: string, columns: readonly Column[]): ChartThreshold[] {
	const formatter = useFormatter();
	const helpers = useJournal((state) => state.helpers);

	return [...helpers.values()].flatMap((helper) => {
		if (helper.topicId !== topicId || helper.kind !== 'alert' || !helper.enabled) return [];
		const column = columns.find(({ id }) => id === helper.fieldId);
		if (!column) return [];
		const label = describeThresholdLine(formatter, column, helper.threshold);
		return {
			value: helper.threshold.value,
			label: columns.length > 1 ? `${label} · ${column.name}` : label,
		};
	});
}
