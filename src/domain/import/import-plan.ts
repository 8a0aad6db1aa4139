import { greatest } from 'd3-array';

import { getVisibleFields } from '@/domain/columns';
import type { Topic, TopicInput } from '@/domain/topic';
import type { FieldDef } from '@tare/protocol/field';
import { MAX_FIELD_COUNT } from '@tare/protocol/limits';

import { hasPairs } from './cells/split-pair';
import { type ColumnMapping, listMappedFields, setFieldColumn } from './mapping/column-mapping';
import { formatName } from './mapping/format-name';
import { inferFields } from './mapping/infer-fields';
import { suggestMapping } from './mapping/suggest-mapping';
import type { Sheet, Spreadsheet } from './sheet';

/** Everything that the user chooses before an import. */
export interface ImportPlan {
	readonly sheet: Sheet;
	/** A new topic has no id, and fields for every column, of which only the mapped ones are kept. */
	readonly topic: Topic | TopicInput;
	/** For a new topic, the column from which each field was inferred. */
	readonly sourceColumnIndexes?: readonly number[];
	readonly mapping: ColumnMapping;
}

export type MappingError =
	| { readonly code: 'no-fields' | 'too-many-fields' }
	| { readonly code: 'required-field-unmapped'; readonly field: FieldDef };

const DEFAULT_SHEET_NAME_PATTERN = /^(?:sheet|tabelle|feuil|hoja|blad|foglio|planilha) ?\d+$/i;

export function isSavedTopic(topic: Topic | TopicInput): topic is Topic {
	return 'id' in topic;
}

export function getLongestSheet({ sheets }: Spreadsheet): Sheet {
	return greatest(sheets, ({ rows }) => rows.length) ?? sheets[0];
}

/** Maps both fields of a headline pair to a column such as "120/80", unless one has its own. */
function mapHeadlinePair(sheet: Sheet, topic: Topic, mapping: ColumnMapping): ColumnMapping {
	const [first, second] = topic.fields.filter(
		({ id, type }) => type === 'number' && topic.headlineFieldIds.includes(id),
	);
	if (!first?.unit || first.unit !== second?.unit) return mapping;
	if (listMappedFields([first, second], mapping).length > 0) return mapping;

	const columnIndex = [...sheet.headers.keys()].find(
		(index) => !mapping.timestampColumnIndexes.includes(index) && hasPairs(sheet, index),
	);
	return setFieldColumn(setFieldColumn(mapping, first.id, columnIndex), second.id, columnIndex);
}

export function planTopicImport(sheet: Sheet, topic: Topic, locale: string): ImportPlan {
	// Only Tare's own export restores the values of hidden fields.
	const fields = sheet.source === 'tare-csv' ? topic.fields : getVisibleFields(topic);
	return {
		sheet,
		topic,
		mapping: mapHeadlinePair(sheet, topic, suggestMapping(sheet, fields, locale)),
	};
}

/** Uses the sheet's name if the file has several and the user named it, and otherwise the file's. */
function suggestTopicName({ fileName, sheets }: Spreadsheet, { name }: Sheet): string {
	if (sheets.length > 1 && !DEFAULT_SHEET_NAME_PATTERN.test(name)) return formatName(name);
	return formatName(fileName.replace(/\.\w+$/, '').replace(/-/g, ' '));
}

/** A blood pressure is shown as a pair. Any other topic shows its first numeric field. */
function suggestHeadlineFieldIds(fields: readonly FieldDef[]): string[] {
	const fieldIds = [/^sys(?:tolic)?$/i, /^dia(?:stolic)?$/i].flatMap(
		(pattern) =>
			fields.find(({ name, type }) => type === 'number' && pattern.test(name))?.id ?? [],
	);
	return fieldIds.length === 2 ? fieldIds : [];
}

export function planNewTopicImport(
	spreadsheet: Spreadsheet,
	sheet: Sheet,
	locale: string,
	createId: () => string,
): ImportPlan {
	const { fields, sourceColumnIndexes, mapping } = inferFields(sheet, locale, createId);
	const topic: TopicInput = {
		name: suggestTopicName(spreadsheet, sheet),
		icon: 'ruler',
		color: 'blue',
		fields,
		formulas: [],
		headlineFieldIds: [],
		defaultVisibility: 'private',
	};
	return { sheet, topic, sourceColumnIndexes, mapping };
}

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

/** Returns the topic as it will be stored. */
export function getTargetTopic({ topic, mapping }: ImportPlan): Topic | TopicInput {
	if (isSavedTopic(topic)) return topic;
	const fields = listMappedFields(topic.fields, mapping).map(({ field }) => field);
	return { ...topic, fields, headlineFieldIds: suggestHeadlineFieldIds(fields) };
}

export function validateMapping({ topic, mapping }: ImportPlan): MappingError | undefined {
	const fieldCount = listMappedFields(topic.fields, mapping).length;
	const hasOnlyNotes = isSavedTopic(topic) && mapping.noteColumnIndex !== undefined;
	if (fieldCount === 0 && !hasOnlyNotes) return { code: 'no-fields' };
	if (fieldCount > MAX_FIELD_COUNT) return { code: 'too-many-fields' };

	const field = getVisibleFields(topic).find(
		({ id, required }) => required && mapping.columnIndexByFieldId[id] === undefined,
	);
	return field && { code: 'required-field-unmapped', field };
}
