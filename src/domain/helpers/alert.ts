import { type Column, getColumnValue } from '@/domain/columns';
import type { Entry } from '@/domain/entry';
import { getShownValue } from '@/domain/format/precision';
import type { AlertHelper, AlertHelperInput, Helper, Threshold } from '@/domain/helper';
import { HOUR_MS } from '@/domain/time';
import type { Topic } from '@/domain/topic';

import { findHelperColumn } from './helper-columns';

export const MIN_ALERT_INTERVAL_MS = HOUR_MS;

/** An alert helper with the value that met its threshold. */
export interface Alert {
	readonly helper: AlertHelper;
	readonly column: Column;
	readonly value: number;
}

interface AlertSource {
	readonly topics: ReadonlyMap<string, Topic>;
	readonly helpers: ReadonlyMap<string, Helper>;
}

/** Compares the value as screens show it, so that a pace shown as 5:24 is "at least 5:24". */
export function meetsThreshold(column: Column, exactValue: number, threshold: Threshold): boolean {
	const value = getShownValue(column, exactValue);
	switch (threshold.operator) {
		case '<':
			return value < threshold.value;
		case '>':
			return value > threshold.value;
		case '≤':
			return value <= threshold.value;
		case '≥':
			return value >= threshold.value;
	}
}

/** A `lastFiredAt` in the future means that the clock was set back, and limits nothing. */
function isRateLimited({ lastFiredAt }: AlertHelper, currentTime: number): boolean {
	if (lastFiredAt === undefined || lastFiredAt > currentTime) return false;
	return currentTime - lastFiredAt < MIN_ALERT_INTERVAL_MS;
}

/** Returns the enabled alerts whose threshold `entry` meets. */
export function findMatchingAlerts({ topics, helpers }: AlertSource, entry: Entry): Alert[] {
	const topic = topics.get(entry.topicId);
	if (!topic) return [];

	return [...helpers.values()].flatMap((helper) => {
		if (helper.kind !== 'alert' || helper.topicId !== topic.id || !helper.enabled) return [];

		const column = findHelperColumn(topic, helper.fieldId);
		const value = column && getColumnValue(column, entry.values);
		if (!column || typeof value !== 'number') return [];
		return meetsThreshold(column, value, helper.threshold) ? [{ helper, column, value }] : [];
	});
}

/** Returns the matching alerts that are not rate-limited. */
export function findDueAlerts(source: AlertSource, entry: Entry, currentTime: number): Alert[] {
	return findMatchingAlerts(source, entry).filter(
		({ helper }) => !isRateLimited(helper, currentTime),
	);
}

/** Returns the `lastFiredAt` that an edit keeps. A new field or threshold has not fired yet. */
export function getRetainedFiredAt(
	input: AlertHelperInput,
	savedHelper: Helper | undefined,
): number | undefined {
	const hasSameCondition =
		savedHelper?.kind === 'alert' &&
		savedHelper.fieldId === input.fieldId &&
		savedHelper.threshold.operator === input.threshold.operator &&
		savedHelper.threshold.value === input.threshold.value;
	return hasSameCondition ? savedHelper.lastFiredAt : undefined;
}
