import { type Column, getColumnValue } from '@/domain/columns';
import { createNameFilter } from '@/domain/fields/entry-name';
import { getShownValue } from '@/domain/format/precision';
import type { AlertHelper, AlertHelperInput, Helper, Target, Threshold } from '@/domain/helper';
import {
	type AlertContext,
	matchTargetBound,
	type ThresholdMatch,
} from '@/domain/targets/target-alert';
import { HOUR_MS } from '@/domain/time';

import { findHelperColumn } from './helper-columns';

export const MIN_ALERT_INTERVAL_MS = HOUR_MS;

/** An alert helper or a target, with the value that met its threshold. */
export interface Alert extends ThresholdMatch {
	readonly helper: AlertHelper | Target;
	readonly column: Column;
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
export function isRateLimited({ lastFiredAt }: Helper, currentTime: number): boolean {
	if (lastFiredAt === undefined || lastFiredAt > currentTime) return false;
	return currentTime - lastFiredAt < MIN_ALERT_INTERVAL_MS;
}

export function isAlertEnabled(helper: Helper): helper is AlertHelper | Target {
	return helper.kind === 'target' ? helper.hasAlert : helper.kind === 'alert' && helper.enabled;
}

function matchThreshold(
	{ threshold, entryName }: AlertHelper,
	column: Column,
	{ source, entry }: AlertContext,
): ThresholdMatch | undefined {
	const hasName = entryName === undefined || createNameFilter(source.topic, entryName)(entry);
	const value = getColumnValue(column, entry.values);
	if (!hasName || typeof value !== 'number') return undefined;
	return meetsThreshold(column, value, threshold) ? { value, threshold } : undefined;
}

/** Returns the enabled alerts among `helpers` that the context's entry meets. */
export function findMatchingAlerts(helpers: readonly Helper[], context: AlertContext): Alert[] {
	const { topic } = context.source;
	return helpers.filter(isAlertEnabled).flatMap((helper) => {
		const column = helper.topicId === topic.id && findHelperColumn(topic, helper);
		if (!column) return [];
		const match =
			helper.kind === 'target'
				? matchTargetBound({ target: helper, column }, context)
				: matchThreshold(helper, column, context);
		return match ? { ...match, helper, column } : [];
	});
}

/** Returns the `lastFiredAt` that an edit keeps. A new condition has not fired yet. */
export function getRetainedFiredAt(
	input: AlertHelperInput,
	savedHelper: Helper | undefined,
): number | undefined {
	const hasSameCondition =
		savedHelper?.kind === 'alert' &&
		savedHelper.fieldId === input.fieldId &&
		savedHelper.entryName === input.entryName &&
		savedHelper.threshold.operator === input.threshold.operator &&
		savedHelper.threshold.value === input.threshold.value;
	return hasSameCondition ? savedHelper.lastFiredAt : undefined;
}
