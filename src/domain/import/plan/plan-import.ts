import { greatest, max } from 'd3-array';

import { getVisibleFields } from '@/domain/columns';
import { getTypeTraits } from '@/domain/fields/field-behavior';
import { hasPairs } from '@/domain/import/cells/split-pair';
import type { ImportLayout } from '@/domain/import/import-layout';
import { applyClosestTemplate } from '@/domain/import/infer/apply-template';
import { formatName } from '@/domain/import/infer/format-name';
import { type InferenceOptions, inferFields } from '@/domain/import/infer/infer-fields';
import {
	type ColumnMapping,
	listMappedFields,
	listUsedColumns,
	setFieldColumn,
} from '@/domain/import/mapping/column-mapping';
import { suggestMapping } from '@/domain/import/mapping/suggest-mapping';
import { suggestTopic } from '@/domain/import/mapping/suggest-topic';
import type { Sheet, Spreadsheet } from '@/domain/import/sheet';
import { isActiveTopic, type Topic, type TopicInput } from '@/domain/topic';
import { chooseTopicAppearance } from '@/domain/topic-appearance';
import type { TopicSnapshot } from '@tare/protocol/topic-snapshot';

import { type ImportPlan, type ImportPlans, isSavedTopic, listIncludedPlans } from './import-plan';
import { findLayout, createPlanFromLayout } from './remember-layout';

export interface PlanContext extends InferenceOptions {
	readonly spreadsheet: Spreadsheet;
	readonly topics: readonly Topic[];
	readonly layouts: readonly ImportLayout[];
	readonly templates: readonly TopicSnapshot[];
}

export type Destination = Topic | 'new-topic' | 'topic-per-name';

const DEFAULT_SHEET_NAME_PATTERN = /^(?:sheet|tabelle|feuil|hoja|blad|foglio|planilha) ?\d+$/i;

/** Successive exports differ in their dates and copy numbers. */
function getSourceName({ spreadsheet }: PlanContext, sheet: Sheet): string {
	return `${spreadsheet.fileName.replace(/[\d\s()_-]/g, '')} ${sheet.name}`.toLowerCase();
}

function findSheetLayout(
	context: PlanContext,
	sheet: Sheet,
	topics = context.topics,
): ImportLayout | undefined {
	const layouts = context.layouts.filter(({ topicId }) =>
		topics.some(({ id }) => id === topicId),
	);
	return findLayout(layouts, { sheet, sourceName: getSourceName(context, sheet) }, context);
}

/** Maps both fields of a headline pair to a column such as "120/80", unless one has its own. */
function mapHeadlinePair(sheet: Sheet, topic: Topic, mapping: ColumnMapping): ColumnMapping {
	const [first, second] = topic.fields.filter(
		({ id, type }) => getTypeTraits(type).canHaveUnit && topic.headlineFieldIds.includes(id),
	);
	if (!first?.unit || first.unit !== second?.unit) return mapping;
	if (listMappedFields([first, second], mapping).length > 0) return mapping;

	const columnIndex = [...sheet.headers.keys()].find(
		(index) => !mapping.timestampColumnIndexes.includes(index) && hasPairs(sheet, index),
	);
	return setFieldColumn(setFieldColumn(mapping, first.id, columnIndex), second.id, columnIndex);
}

function planSavedTopic(context: PlanContext, sheet: Sheet, topic: Topic): ImportPlan {
	const source = { sheet, sourceName: getSourceName(context, sheet) };
	const layout = findSheetLayout(context, sheet, [topic]);
	if (layout) return createPlanFromLayout(layout, source, topic, context);

	// Only Tare's own export restores the values of hidden fields.
	const fields = sheet.source === 'tare-csv' ? topic.fields : getVisibleFields(topic);
	return {
		...source,
		topic,
		mapping: mapHeadlinePair(sheet, topic, suggestMapping(sheet, fields, context.locale)),
	};
}

/** Uses the sheet's name if the file has several and the user named it, and otherwise the file's. */
function suggestTopicName({ fileName, sheets }: Spreadsheet, { name, partName }: Sheet): string {
	if (partName !== undefined) return formatName(partName);
	if (sheets.length > 1 && !DEFAULT_SHEET_NAME_PATTERN.test(name)) return formatName(name);
	return formatName(fileName.replace(/\.\w+$/, '').replace(/-/g, ' '));
}

/** `otherTopics` are the new topics of the same import, whose colours this one avoids. */
function planNewTopic(
	context: PlanContext,
	sheet: Sheet,
	otherTopics: readonly TopicInput[] = [],
): ImportPlan {
	const { fields, sourceColumnIndexes, mapping } = inferFields(sheet, context);
	const name = suggestTopicName(context.spreadsheet, sheet);
	const topic: TopicInput = {
		name,
		...chooseTopicAppearance(name, [...context.topics, ...otherTopics]),
		fields,
		formulas: [],
		headlineFieldIds: [],
		defaultVisibility: 'private',
	};
	return {
		sheet,
		sourceName: getSourceName(context, sheet),
		topic: applyClosestTemplate(topic, context.templates),
		sourceColumnIndexes,
		mapping,
	};
}

function findLatestPartLayout(context: PlanContext, { parts }: Sheet): ImportLayout | undefined {
	return greatest(
		parts.flatMap((part) => findSheetLayout(context, part) ?? []),
		({ importedAt }) => importedAt,
	);
}

/** Returns where this layout went last time; or else a topic per name, the topic that the headers name, or a new one. */
function suggestDestination(context: PlanContext, sheet: Sheet): Destination {
	const layout = findSheetLayout(context, sheet);
	const topic = context.topics.find(({ id }) => id === layout?.topicId);
	const splitAt = findLatestPartLayout(context, sheet)?.importedAt ?? -Infinity;
	if (layout && topic && layout.importedAt > splitAt) return topic;
	if (sheet.parts.length > 0) return 'topic-per-name';
	// Only a remembered layout leads to an archived topic, so that its log is not imported twice.
	return suggestTopic(sheet, context.topics.filter(isActiveTopic), context.locale) ?? 'new-topic';
}

function planTopicPerName(context: PlanContext, sheet: Sheet): ImportPlan[] {
	const excludedNames = findLatestPartLayout(context, sheet)?.excludedPartNames ?? [];
	const plans: ImportPlan[] = [];
	for (const part of sheet.parts) {
		const destination = suggestDestination(context, part);
		const newTopics = plans.map(({ topic }) => topic).filter((topic) => !isSavedTopic(topic));
		const plan =
			typeof destination === 'object'
				? planSavedTopic(context, part, destination)
				: planNewTopic(context, part, newTopics);
		plans.push({ ...plan, isExcluded: excludedNames.includes(part.partName ?? '') });
	}
	return plans;
}

/** Includes the parts whose name is a field of `topic`. Returns none if no name is. */
function planMatchingParts(context: PlanContext, sheet: Sheet, topic: Topic): ImportPlan[] {
	if (findSheetLayout(context, sheet, [topic])) return [];
	const plans = sheet.parts
		.map((part) => planSavedTopic(context, part, topic))
		.map((plan) => ({ ...plan, isExcluded: !listUsedColumns(plan.mapping).includes(0) }));
	return listIncludedPlans(plans).length > 0 ? plans : [];
}

/** Returns the suggested plans for `sheet`, which can also be a single part. */
export function planSheet(
	context: PlanContext,
	sheet: Sheet,
	destination = suggestDestination(context, sheet),
): ImportPlans {
	if (destination === 'new-topic') return [planNewTopic(context, sheet)];
	if (destination === 'topic-per-name') {
		const [firstPlan = planNewTopic(context, sheet), ...otherPlans] = planTopicPerName(
			context,
			sheet,
		);
		return [firstPlan, ...otherPlans];
	}
	const [firstPlan = planSavedTopic(context, sheet, destination), ...otherPlans] =
		planMatchingParts(context, sheet, destination);
	return [firstPlan, ...otherPlans];
}

/** Returns the plans with which the Import screens open: for the sheet imported last, or else the longest. */
export function planImport(context: PlanContext, topicId?: string): ImportPlans {
	const { sheets } = context.spreadsheet;
	const topic = context.topics.find(({ id }) => id === topicId);
	const layouts = context.layouts.filter((layout) => !topic || layout.topicId === topicId);
	const getImportTime = (sheet: Sheet): number =>
		max(layouts, ({ sourceName, importedAt }) =>
			sourceName === getSourceName(context, sheet) ? importedAt : 0,
		) ?? 0;
	const sheet = greatest(
		sheets,
		(left, right) =>
			getImportTime(left) - getImportTime(right) || left.rows.length - right.rows.length,
	);
	return planSheet(context, sheet ?? sheets[0], topic);
}
