import { greatest } from 'd3-array';

import { getVisibleFields } from '@/domain/columns';
import type { Topic, TopicInput } from '@/domain/topic';
import type { FieldDef } from '@tare/protocol/field';
import { MAX_FIELD_COUNT } from '@tare/protocol/limits';

import { hasPairs } from './cells/split-pair';
import { type ColumnMapping, listMappedFields, setFieldColumn } from './mapping/column-mapping';
import { formatName, inferFields } from './mapping/infer-fields';
import { suggestMapping } from './mapping/suggest-mapping';
import type { Sheet, Spreadsheet } from './sheet';

/** Everything that the user chooses before an import. */
export interface ImportPlan {
	readonly sheet: Sheet;
	/** A new topic has no id, and one field per column, of which only the mapped ones are kept. */
	readonly topic: Topic | TopicInput;
	readonly mapping: ColumnMapping;
}

export type MappingError =
	| { readonly code: 'no-fields' | 'too-many-fields' }
	| { readonly code: 'required-field-unmapped'; readonly field: FieldDef };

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

/** Names the topic after the sheet if the file has several, and otherwise after the file. */
export function planNewTopicImport(
	{ fileName, sheets }: Spreadsheet,
	sheet: Sheet,
	locale: string,
	createId: () => string,
): ImportPlan {
	const { fields, mapping } = inferFields(sheet, locale, createId);
	const fileStem = fileName.replace(/\.\w+$/, '').replace(/-/g, ' ');
	const topic: TopicInput = {
		name: formatName(sheets.length > 1 ? sheet.name : fileStem),
		icon: 'ruler',
		color: 'blue',
		fields,
		calculatedFields: [],
		headlineFieldIds: [],
		defaultVisibility: 'private',
	};
	return { sheet, topic, mapping };
}

/** Returns the topic as it will be stored. */
export function getTargetTopic({ topic, mapping }: ImportPlan): Topic | TopicInput {
	if (isSavedTopic(topic)) return topic;
	return { ...topic, fields: listMappedFields(topic.fields, mapping).map(({ field }) => field) };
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
