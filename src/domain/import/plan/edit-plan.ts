import { getVisibleFields } from '@/domain/columns';
import {
	listMappedFields,
	setColumnFormat,
	setFieldColumn,
} from '@/domain/import/mapping/column-mapping';
import { listFieldMatches } from '@/domain/import/mapping/match-fields';

import { type ImportPlan, type ImportPlans, isSavedTopic } from './import-plan';

/** Includes or leaves out all of a new topic's fields that were inferred from one column. */
export function setColumnIncluded(
	plan: ImportPlan,
	columnIndex: number,
	isIncluded: boolean,
): ImportPlan {
	const mappedIndex = isIncluded ? columnIndex : undefined;
	const mapping = plan.topic.fields
		.filter((_, fieldIndex) => plan.sourceColumnIndexes?.[fieldIndex] === columnIndex)
		.reduce((result, { id }) => setFieldColumn(result, id, mappedIndex), plan.mapping);
	return { ...plan, mapping };
}

/** Gives a column to its own field in a new topic, or to the best unmapped field of a saved one. */
function mapColumn(plan: ImportPlan, columnIndex: number, locale: string): ImportPlan {
	const { sheet, topic, mapping } = plan;
	if (!isSavedTopic(topic)) return setColumnIncluded(plan, columnIndex, true);
	const openFields = getVisibleFields(topic).filter(
		({ id }) => mapping.columnIndexByFieldId[id] === undefined,
	);
	const match = listFieldMatches(sheet, openFields, locale).find(
		(other) => other.columnIndex === columnIndex,
	);
	return match
		? { ...plan, mapping: setFieldColumn(mapping, match.field.id, columnIndex) }
		: plan;
}

/** Sets the date and time columns. A column that gains such a role leaves its field; one that loses it gets a field. */
export function setTimestampColumns(
	plan: ImportPlan,
	timestampColumnIndexes: readonly number[],
	locale: string,
): ImportPlan {
	const previousIndexes = plan.mapping.timestampColumnIndexes;
	const firstYear =
		previousIndexes[0] === timestampColumnIndexes[0] ? plan.mapping.firstYear : undefined;
	const mapping = listMappedFields(plan.topic.fields, plan.mapping)
		.filter(
			({ columnIndex }) =>
				timestampColumnIndexes.includes(columnIndex) &&
				!previousIndexes.includes(columnIndex),
		)
		.reduce((result, { field }) => setFieldColumn(result, field.id, undefined), plan.mapping);
	return previousIndexes
		.filter((columnIndex) => !timestampColumnIndexes.includes(columnIndex))
		.reduce<ImportPlan>((result, columnIndex) => mapColumn(result, columnIndex, locale), {
			...plan,
			mapping: { ...mapping, timestampColumnIndexes, firstYear },
		});
}

/** Gives `plan` the date, time and note columns of `source`, another part of the same sheet. */
export function copyEntryColumns(plan: ImportPlan, source: ImportPlan, locale: string): ImportPlan {
	const { timestampColumnIndexes, noteColumnIndex, formatByColumnIndex } = source.mapping;
	const mapping = timestampColumnIndexes.reduce(
		(result, columnIndex) =>
			setColumnFormat(result, columnIndex, formatByColumnIndex?.[columnIndex] ?? {}),
		setTimestampColumns(plan, timestampColumnIndexes, locale).mapping,
	);
	return { ...plan, mapping: { ...mapping, noteColumnIndex } };
}

/** Replaces the plan that has the sheet of `editedPlan`. All parts share their date, time and note columns. */
export function replacePlan(
	[firstPlan, ...otherPlans]: ImportPlans,
	editedPlan: ImportPlan,
	locale: string,
): ImportPlans {
	const updatePlan = (plan: ImportPlan): ImportPlan =>
		plan.sheet === editedPlan.sheet ? editedPlan : copyEntryColumns(plan, editedPlan, locale);
	return [updatePlan(firstPlan), ...otherPlans.map(updatePlan)];
}
