import { getVisibleFields } from '@/domain/columns';
import { getTypeTraits } from '@/domain/fields/field-behavior';
import type { CellOptions } from '@/domain/import/cells/cell-parser';
import {
	type ColumnMapping,
	listMappedFields,
	type MappedField,
} from '@/domain/import/mapping/column-mapping';
import type { Sheet } from '@/domain/import/sheet';
import type { ParseOptions } from '@/domain/parser/parse-result';
import type { Topic, TopicInput } from '@/domain/topic';
import type { FieldDef } from '@tare/protocol/field';
import { MAX_FIELD_COUNT } from '@tare/protocol/limits';

/** Everything that the user chooses before a sheet, or one part of it, goes into a topic. */
export interface ImportPlan {
	readonly sheet: Sheet;
	/** Tells apart files that have the same headers. */
	readonly sourceName: string;
	/** A new topic has no id, and fields for every column, of which only the mapped ones are kept. */
	readonly topic: Topic | TopicInput;
	/** For a new topic, the column from which each field was inferred. */
	readonly sourceColumnIndexes?: readonly number[];
	readonly mapping: ColumnMapping;
	/** Whether an earlier import has settled every match and question. */
	readonly isRemembered?: boolean;
	/** Whether this part of a sheet is left out. */
	readonly isExcluded?: boolean;
}

/** One plan for a whole sheet, or one for each of its parts. */
export type ImportPlans = readonly [ImportPlan, ...ImportPlan[]];

export type MappingError =
	| { readonly code: 'no-fields' | 'too-many-fields' }
	| { readonly code: 'required-field-unmapped'; readonly field: FieldDef };

export function isSavedTopic(topic: Topic | TopicInput): topic is Topic {
	return 'id' in topic;
}

export function getCellOptions(topic: Topic | TopicInput, options: ParseOptions): CellOptions {
	return isSavedTopic(topic) ? { ...options, unitChanges: topic.unitChanges } : options;
}

export function listIncludedPlans(plans: readonly ImportPlan[]): ImportPlan[] {
	return plans.filter(({ isExcluded }) => !isExcluded);
}

/** Lists the fields that a new topic can have, with their columns: all but the date, time and note. */
export function listFieldChoices({
	topic,
	mapping,
	sourceColumnIndexes = [],
}: ImportPlan): MappedField[] {
	const entryColumnIndexes = [...mapping.timestampColumnIndexes, mapping.noteColumnIndex];
	return topic.fields.flatMap((field, fieldIndex) => {
		const columnIndex = sourceColumnIndexes[fieldIndex];
		if (columnIndex === undefined) return [];
		const isMapped = mapping.columnIndexByFieldId[field.id] !== undefined;
		return isMapped || !entryColumnIndexes.includes(columnIndex) ? { field, columnIndex } : [];
	});
}

/** A blood pressure is shown as a pair. Any other topic shows its first numeric field. */
function suggestHeadlineFieldIds(fields: readonly FieldDef[]): string[] {
	const fieldIds = [/\bsys(?:tol\w+)?$/i, /\bdia(?:stol\w+)?$/i].flatMap(
		(pattern) =>
			fields.find(({ name, type }) => getTypeTraits(type).canHaveUnit && pattern.test(name))
				?.id ?? [],
	);
	return fieldIds.length === 2 ? fieldIds : [];
}

/** Returns the topic as it will be stored. */
export function getTargetTopic({ topic, mapping }: ImportPlan): Topic | TopicInput {
	if (isSavedTopic(topic)) return topic;
	const fields = listMappedFields(topic.fields, mapping).map(({ field }) => field);
	return {
		...topic,
		name: topic.name.trim(),
		fields,
		headlineFieldIds: suggestHeadlineFieldIds(fields),
	};
}

export function validateMapping(plan: ImportPlan): MappingError | undefined {
	const { topic, mapping } = plan;
	const fieldCount = listMappedFields(topic.fields, mapping).length;
	const hasOnlyNotes = isSavedTopic(topic) && mapping.noteColumnIndex !== undefined;
	const isCounted =
		getTargetTopic(plan).fields.length === 0 && mapping.timestampColumnIndexes.length > 0;
	if (fieldCount === 0 && !hasOnlyNotes && !isCounted) return { code: 'no-fields' };
	if (fieldCount > MAX_FIELD_COUNT) return { code: 'too-many-fields' };

	const field = getVisibleFields(topic).find(
		({ id, required }) => required && mapping.columnIndexByFieldId[id] === undefined,
	);
	return field && { code: 'required-field-unmapped', field };
}
