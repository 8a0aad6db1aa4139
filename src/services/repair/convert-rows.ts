import type { QuarantinedPage } from '@/db/quarantine';
import type { CollectionName, Rows } from '@/db/schema';
import type { RequestResponse } from '@/domain/community/data-request';
import { isConvertible } from '@/domain/community/field-mapping';
import type { Entry } from '@/domain/entry';
import type { EntryDraft } from '@/domain/entry-draft';
import type { Helper } from '@/domain/helper';
import type { ImportLayout } from '@/domain/import/import-layout';
import { setColumnFormat } from '@/domain/import/mapping/column-mapping';
import { convertTopic } from '@/domain/repair/convert-topic';
import { mapDraftValues } from '@/domain/repair/map-draft-values';
import {
	convertColumnValue,
	convertValues,
	type UnitConversion,
} from '@/domain/repair/unit-change';
import { getDraftContext } from '@/services/entry/draft-service';
import type { JournalState } from '@/stores/journal-state';

/** Returns `row` itself if the conversion does not affect it. `state` is the committed one. */
type RowConverter<Row> = (row: Row, conversion: UnitConversion, state: JournalState) => Row;

/** Keeps `updatedAt`, so that a merge still prefers a later edit that was made in the old unit. */
export function convertEntry<Row extends Pick<Entry, 'topicId' | 'values' | 'revision'>>(
	entry: Row,
	conversion: UnitConversion,
): Row {
	const { topicId, values, revision } = entry;
	if (topicId !== conversion.topicId || !conversion.fieldIds.some((id) => id in values)) {
		return entry;
	}
	return { ...entry, values: convertValues(conversion, values), revision: revision + 1 };
}

function convertDraft(
	draft: EntryDraft,
	conversion: UnitConversion,
	state: JournalState,
): EntryDraft {
	if (draft.topicId !== conversion.topicId) return draft;
	const topic = { id: draft.topicId, fields: conversion.previousFields };
	const draftContext = getDraftContext(state, topic, state.entries.get(draft.id));
	return mapDraftValues(draft, draftContext, (values) => convertValues(conversion, values));
}

function convertHelper(helper: Helper, conversion: UnitConversion): Helper {
	if (helper.topicId !== conversion.topicId) return helper;
	const convertValue = (value: number): number =>
		convertColumnValue(conversion, helper.fieldId, value);
	switch (helper.kind) {
		case 'alert':
			return {
				...helper,
				threshold: { ...helper.threshold, value: convertValue(helper.threshold.value) },
			};
		case 'target':
			return {
				...helper,
				min: helper.min === undefined ? undefined : convertValue(helper.min),
				max: helper.max === undefined ? undefined : convertValue(helper.max),
			};
		case 'stat':
		case 'trend':
			return helper;
	}
}

/** A layout remembers the file's units, which only relabelling declares to be wrong. */
function relabelLayout(layout: ImportLayout, conversion: UnitConversion): ImportLayout {
	const { topicId, fieldIds, fromUnit, method } = conversion;
	if (layout.topicId !== topicId || method !== 'relabel') return layout;

	const unit = conversion.toUnit || undefined;
	let { mapping, unitByFieldId } = layout;
	for (const fieldId of fieldIds) {
		const columnIndex = mapping.columnIndexByFieldId[fieldId];
		if (columnIndex === undefined) continue;
		const fileUnit = mapping.formatByColumnIndex?.[columnIndex]?.unit ?? unitByFieldId[fieldId];
		if ((fileUnit ?? '') !== fromUnit) continue;
		mapping = setColumnFormat(mapping, columnIndex, { unit });
		unitByFieldId = { ...unitByFieldId, [fieldId]: unit };
	}
	return { ...layout, mapping, unitByFieldId };
}

/** An answer keeps its previewed readings with their unit, so only relabelling affects it. */
function relabelAnswer(response: RequestResponse, conversion: UnitConversion): RequestResponse {
	const { answer } = response;
	if (!answer || conversion.method !== 'relabel') return response;
	const { id, unit = '' } = answer.fieldPair.localField;
	if (!conversion.fieldIds.includes(id) || unit !== conversion.fromUnit) return response;

	const { communityField } = answer.fieldPair;
	const localField = { ...answer.fieldPair.localField, unit: conversion.toUnit || undefined };
	if (!isConvertible(localField, communityField)) return response;
	return { ...response, answer: { ...answer, fieldPair: { localField, communityField } } };
}

function addMissedConversion(page: QuarantinedPage, conversion: UnitConversion): QuarantinedPage {
	return { ...page, missedConversions: [...(page.missedConversions ?? []), conversion] };
}

/**
 * Every collection that depends on a field's unit. Community and partner links hold only field ids,
 * and received entries carry their own units, so both are converted when they are read.
 */
const ROW_CONVERTERS: { readonly [Name in CollectionName]?: RowConverter<Rows[Name]> } = {
	topics: (topic, conversion) =>
		topic.id === conversion.topicId ? convertTopic(topic, conversion).topic : topic,
	entries: convertEntry,
	pendingEntries: convertEntry,
	drafts: convertDraft,
	helpers: convertHelper,
	importLayouts: relabelLayout,
	requestResponses: relabelAnswer,
	quarantinedPages: addMissedConversion,
};

export const CONVERTED_COLLECTION_NAMES = Object.keys(ROW_CONVERTERS) as CollectionName[];

/** Applies `conversions` in order. Returns `row` itself if none affects it. */
export function convertRow<Name extends CollectionName>(
	state: JournalState,
	name: Name,
	row: Rows[Name],
	conversions: readonly UnitConversion[],
): Rows[Name] {
	const applyConversion: RowConverter<Rows[Name]> | undefined = ROW_CONVERTERS[name];
	if (!applyConversion) return row;
	return conversions.reduce(
		(result, conversion) => applyConversion(result, conversion, state),
		row,
	);
}
