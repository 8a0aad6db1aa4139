import { quantileSorted } from 'd3-array';

import { type Column, getColumnValue, getVisibleFields, isNumericField } from '@/domain/columns';
import type { Entry } from '@/domain/entry';
import type { FieldStatistics, TopicStatistics } from '@tare/protocol/community/routes';
import type { FieldDef } from '@tare/protocol/field';
import type { TopicSnapshot } from '@tare/protocol/topic-snapshot';

import { convertBetweenFields, type FieldPair } from './field-mapping';

export const MIN_POST_COUNT = 5;
export const MIN_MEMBER_COUNT = 2;

interface OwnStatistics {
	readonly median: number;
	readonly entryCount: number;
}

export interface FieldComparison {
	/** The user's paired field, or else the community's. All values are in its unit. */
	readonly field: FieldDef;
	/** Absent if the user has no value in the window. */
	readonly own?: OwnStatistics;
	/** Absent if the community has too little data. */
	readonly community?: FieldStatistics;
}

export function computeMedian(values: readonly number[]): number | undefined {
	const sortedValues = [...values].sort((left, right) => left - right);
	return quantileSorted(sortedValues, 0.5);
}

export function computeOwnStatistics(
	column: Column,
	entries: readonly Pick<Entry, 'values'>[],
): OwnStatistics | undefined {
	const values = entries
		.map((entry) => getColumnValue(column, entry.values))
		.filter((value) => typeof value === 'number');
	const median = computeMedian(values);
	return median === undefined ? undefined : { median, entryCount: values.length };
}

function convertToLocalUnit(statistics: FieldStatistics, pair: FieldPair): FieldStatistics {
	const convertNumber = (value: number): number =>
		convertBetweenFields(value, pair.communityField, pair.localField);
	return {
		...statistics,
		lowerQuartile: convertNumber(statistics.lowerQuartile),
		median: convertNumber(statistics.median),
		upperQuartile: convertNumber(statistics.upperQuartile),
	};
}

export function hasEnoughData({ postCount, memberCount }: FieldStatistics): boolean {
	return postCount >= MIN_POST_COUNT && memberCount >= MIN_MEMBER_COUNT;
}

/** Returns one comparison per numeric field of `communityTopic`, with its headline field first. */
export function compareFields(
	communityTopic: TopicSnapshot,
	statistics: TopicStatistics,
	fieldPairs: readonly FieldPair[],
	ownEntries: readonly Entry[],
): FieldComparison[] {
	const isHeadline = ({ id }: FieldDef): boolean => communityTopic.headlineFieldIds.includes(id);
	return getVisibleFields(communityTopic)
		.filter(isNumericField)
		.sort((left, right) => Number(isHeadline(right)) - Number(isHeadline(left)))
		.map((field) => {
			const pair = fieldPairs.find(({ communityField }) => communityField.id === field.id);
			const community = statistics.fields
				.filter(hasEnoughData)
				.find(({ fieldId }) => fieldId === field.id);
			if (!pair) return { field, community };
			return {
				field: pair.localField,
				own: computeOwnStatistics(pair.localField, ownEntries),
				community: community && convertToLocalUnit(community, pair),
			};
		});
}

/** Returns an axis range around the middle half and the user's median, which no outlier stretches. */
export function computeBandDomain(
	{ lowerQuartile, median, upperQuartile }: FieldStatistics,
	ownMedian = median,
): readonly [start: number, end: number] {
	const start = Math.min(lowerQuartile, ownMedian);
	const end = Math.max(upperQuartile, ownMedian);
	const margin = (end - start) / 2 || 1;
	return [start - margin, end + margin];
}
