import { getVisibleFields } from '@/domain/columns';
import { getTextKey, splitChoices } from '@/domain/fields/choices';
import { getTypeTraits } from '@/domain/fields/field-behavior';
import { containsMinute, getMinuteOfDay, TIME_PRESETS } from '@/domain/query/time-range';
import type { TimeSlicer } from '@/domain/time-slicer';
import type { FieldDef, FieldValue } from '@tare/protocol/field';
import type { TopicSnapshot } from '@tare/protocol/topic-snapshot';

import type { SeriesPoint } from './series';

export const TIMES_OF_DAY = ['morning', 'afternoon', 'evening', 'night'] as const;
export type TimeOfDay = (typeof TIMES_OF_DAY)[number];

/** The value of the user's own entries in a split by person. A partner's name is never empty. */
export const OWN_GROUP_VALUE = '';

export type Split =
	| { readonly kind: 'field'; readonly id: string; readonly field: FieldDef }
	| { readonly kind: 'person' | 'time-of-day' | 'weekday'; readonly id: string };

export interface GroupName {
	/** Equal for text that differs only in case. Empty for the points without a value. */
	readonly key: string;
	/** A text, a boolean, a name, a `TimeOfDay` or a weekday's number. Absent for no value. */
	readonly value?: FieldValue;
}

export interface PointGroup extends GroupName {
	/** Oldest first. */
	readonly points: SeriesPoint[];
}

/** Returns the person if `isShared`, the text and yes/no fields, the time of day and the weekday. */
export function listSplits(topic: TopicSnapshot, isShared = false): Split[] {
	const personSplits: Split[] = isShared ? [{ kind: 'person', id: 'person' }] : [];
	const fieldSplits = getVisibleFields(topic)
		.filter(({ type }) => getTypeTraits(type).isCategorical)
		.map((field): Split => ({ kind: 'field', id: field.id, field }));
	return [
		...personSplits,
		...fieldSplits,
		{ kind: 'time-of-day', id: 'time-of-day' },
		{ kind: 'weekday', id: 'weekday' },
	];
}

/** The hours are those of the Library's filter. */
function getTimeOfDay(timestamp: number): TimeOfDay | undefined {
	const minute = getMinuteOfDay(new Date(timestamp));
	return TIMES_OF_DAY.find((timeOfDay) => containsMinute(TIME_PRESETS[timeOfDay], minute));
}

function createSplitReader(split: Split): (point: SeriesPoint) => FieldValue | undefined {
	switch (split.kind) {
		case 'field':
			return ({ entry }) => entry.values[split.id];
		case 'person':
			return ({ entry }) => entry.source?.authorName ?? OWN_GROUP_VALUE;
		case 'time-of-day':
			return ({ timestamp }) => getTimeOfDay(timestamp);
		case 'weekday':
			return ({ timestamp }) => new Date(timestamp).getDay();
	}
}

function listGroupNames(split: Split, value: FieldValue | undefined): GroupName[] {
	if (value === undefined) return [{ key: '' }];
	if (split.kind !== 'field' || typeof value !== 'string') return [{ key: String(value), value }];
	const names = splitChoices(split.field, value).map((choice) => ({
		key: getTextKey(choice),
		value: choice.trim(),
	}));
	return names.length > 0 ? names : [{ key: '' }];
}

/**
 * Returns the groups of `points` by key. A point with several choices is in the group of each;
 * otherwise the groups partition the points.
 */
export async function splitPoints(
	points: readonly SeriesPoint[],
	split: Split,
	slicer: TimeSlicer,
): Promise<Map<string, PointGroup>> {
	const readValue = createSplitReader(split);
	const groupByKey = new Map<string, PointGroup>();
	const groupsByValue = new Map<FieldValue | undefined, PointGroup[]>();

	function getOrCreateGroup(name: GroupName): PointGroup {
		const group = groupByKey.get(name.key) ?? { ...name, points: [] };
		groupByKey.set(name.key, group);
		return group;
	}

	await slicer.visitItems(points, (point) => {
		const value = readValue(point);
		let groups = groupsByValue.get(value);
		if (!groups) {
			groups = [...new Set(listGroupNames(split, value).map(getOrCreateGroup))];
			groupsByValue.set(value, groups);
		}
		for (const group of groups) group.points.push(point);
	});
	return groupByKey;
}
