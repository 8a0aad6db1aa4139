import type { Column } from '@/domain/columns';
import type { Helper, Target, TargetInput } from '@/domain/helper';
import { listHelperColumns } from '@/domain/helpers/helper-columns';
import type { BarUnit } from '@/domain/series/period';
import { isAdditive } from '@/domain/series/series';
import type { GroupName } from '@/domain/series/split';
import type { Topic } from '@/domain/topic';

export interface ColumnTarget {
	readonly target: Target;
	readonly column: Column;
}

interface ChartContent {
	readonly columns: readonly Column[];
	readonly barUnit?: BarUnit;
	readonly group?: GroupName;
}

export function findTarget(
	helpers: readonly Helper[],
	{ topicId, fieldId }: Pick<TargetInput, 'topicId' | 'fieldId'>,
): Target | undefined {
	return helpers.find(
		(helper): helper is Target =>
			helper.kind === 'target' && helper.topicId === topicId && helper.fieldId === fieldId,
	);
}

/** Returns the targets of `topic` in the order of their columns. */
export function listTopicTargets(
	helperById: ReadonlyMap<string, Helper>,
	topic: Topic,
): ColumnTarget[] {
	const helpers = [...helperById.values()].filter(({ topicId }) => topicId === topic.id);
	return listHelperColumns(topic).flatMap((column) => {
		const target = findTarget(helpers, { topicId: topic.id, fieldId: column.id });
		return target ? { target, column } : [];
	});
}

/** Returns the targets on the scale of a chart's marks: single values, or totals of all entries. */
export function listChartTargets(
	targets: readonly ColumnTarget[],
	{ columns, barUnit, group }: ChartContent,
): ColumnTarget[] {
	return targets
		.filter(({ column }) => columns.some(({ id }) => id === column.id))
		.filter(({ target: { period }, column }) =>
			barUnit
				? period === barUnit && isAdditive(column) && !group
				: period === 'entry' || !isAdditive(column),
		);
}
