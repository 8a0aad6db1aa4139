import { quantileSorted, sort } from 'd3-array';

import { type Column, getColumnValue, getFormulaColumns } from '@/domain/columns';
import type { Entry } from '@/domain/entry';
import { listFormulas } from '@/domain/formulas/calculated-fields';
import type { FieldStatistics } from '@tare/protocol/community/routes';
import type { FieldValues } from '@tare/protocol/field';
import type { FormulaToken } from '@tare/protocol/formula';
import type { TopicSnapshot } from '@tare/protocol/topic-snapshot';

import { computeOwnStatistics, type FieldComparison, hasEnoughData } from './comparison';
import {
	convertBetweenFields,
	convertPairedValues,
	type FieldPair,
	isSameName,
} from './field-mapping';

/** One post's values, by community field id. */
export interface PostSample {
	/** Equal for the posts of one member. */
	readonly authorId: number | string;
	readonly values: FieldValues;
}

interface LinkedTopics {
	readonly communityTopic: { readonly snapshot: TopicSnapshot };
	readonly localTopic?: TopicSnapshot;
	readonly fieldPairs: readonly FieldPair[];
}

/** Returns the user's formulas that a single post can supply. */
function listLocalColumns({ localTopic, fieldPairs }: LinkedTopics): Column[] {
	if (!localTopic) return [];
	const pairedIds = fieldPairs.map(({ localField }) => localField.id);
	const isAvailable = (token: FormulaToken): boolean =>
		token.kind === 'field' ? pairedIds.includes(token.fieldId) : token.kind !== 'change';
	const formulas = listFormulas(localTopic).filter(({ tokens }) => tokens.every(isAvailable));
	return getFormulaColumns(localTopic).filter((column) =>
		formulas.some(({ id }) => id === column.id),
	);
}

export function hasComparableFormulas(topics: LinkedTopics): boolean {
	return (
		getFormulaColumns(topics.communityTopic.snapshot).length + listLocalColumns(topics).length >
		0
	);
}

function convertToLocalSample(
	{ authorId, values }: PostSample,
	fieldPairs: readonly FieldPair[],
): PostSample {
	const localValues: Record<string, number> = {};
	for (const { localField, communityField } of fieldPairs) {
		const value = values[communityField.id];
		if (typeof value !== 'number') continue;
		localValues[localField.id] = convertBetweenFields(value, communityField, localField);
	}
	return { authorId, values: localValues };
}

function compareColumn(
	column: Column,
	samples: readonly PostSample[],
	ownEntries: readonly Pick<Entry, 'values'>[],
): FieldComparison {
	const results = samples.flatMap(({ authorId, values }) => {
		const value = getColumnValue(column, values);
		return typeof value === 'number' ? { authorId, value } : [];
	});
	const sortedValues = sort(results.map(({ value }) => value));
	const getQuantile = (fraction: number): number => quantileSorted(sortedValues, fraction) ?? NaN;
	const statistics: FieldStatistics = {
		fieldId: column.id,
		postCount: results.length,
		memberCount: new Set(results.map(({ authorId }) => authorId)).size,
		min: getQuantile(0),
		lowerQuartile: getQuantile(0.25),
		median: getQuantile(0.5),
		upperQuartile: getQuantile(0.75),
		max: getQuantile(1),
	};
	return {
		field: column,
		own: computeOwnStatistics(column, ownEntries),
		community: hasEnoughData(statistics) ? statistics : undefined,
	};
}

/**
 * Evaluates each formula per post, since the median of a ratio is not the ratio of the medians. The
 * user's formula, in their units, replaces the community's of the same name.
 */
export function compareFormulas(
	topics: LinkedTopics,
	samples: readonly PostSample[],
	ownEntries: readonly Entry[],
): FieldComparison[] {
	const { communityTopic, fieldPairs } = topics;
	const localColumns = listLocalColumns(topics);
	const localSamples = samples.map((sample) => convertToLocalSample(sample, fieldPairs));
	const localComparisons = localColumns.map((column) =>
		compareColumn(column, localSamples, ownEntries),
	);

	const communityColumns = getFormulaColumns(communityTopic.snapshot).filter(
		(column) => !localColumns.some(({ name }) => isSameName(name, column.name)),
	);
	if (communityColumns.length === 0) return localComparisons;
	const convertedEntries = ownEntries.map(({ values }) => ({
		values: convertPairedValues(fieldPairs, values),
	}));
	return [
		...localComparisons,
		...communityColumns.map((column) => compareColumn(column, samples, convertedEntries)),
	];
}
