import { type Column, getHeadlineColumns } from '@/domain/columns';
import type { Pairing } from '@/domain/compare/comparison';
import { isEntryCount, isSameTopic, type Variable } from '@/domain/compare/variable';
import { getSeriesKind } from '@/domain/series/series';

/** "Sleep" says more than "Duration", but a bare number or a text needs its field's name. */
function isNamedByTopic({ source, column }: Variable): boolean {
	const [headlineColumn, pairedColumn] = getHeadlineColumns(source.topic);
	const isBare = column.type === 'text' || (column.type === 'number' && !column.unit);
	return headlineColumn?.id === column.id && !pairedColumn && !isBare;
}

function getShortName(variable: Variable, isAcrossTopics: boolean): string {
	const { source, column, entryName } = variable;
	if (isEntryCount(column) || (isAcrossTopics && isNamedByTopic(variable))) {
		return entryName ?? source.topic.name;
	}
	return entryName === undefined ? column.name : `${column.name} (${entryName})`;
}

/** Returns a name that tells `variable` from `other`, such as "Sleep" or "Reps (Squat)". */
export function describeVariable(variable: Variable, other?: Variable): string {
	const isAcrossTopics = other !== undefined && !isSameTopic(variable, other);
	const name = getShortName(variable, isAcrossTopics);
	const isAmbiguous = isAcrossTopics && name === getShortName(other, true);
	return isAmbiguous ? `${name} (${variable.source.topic.name})` : name;
}

export function describePairing(pairing: Pairing, first: Variable, second: Variable): string {
	switch (pairing) {
		case 'same-entry':
			return 'Same entry';
		case 'same-day':
			return 'Same day';
		case 'first-earlier':
			return `${describeVariable(first, second)} the day before`;
		case 'second-earlier':
			return `${describeVariable(second, first)} the day before`;
	}
}

const DAILY_VALUE_LABELS = {
	level: 'Daily average',
	quotient: 'Daily average',
	amount: 'Daily total',
	meter: 'Daily use',
	count: 'Days with a yes',
	none: 'A group for each value',
};

/** Says what stands for a column on one day. */
export function describeDailyValue(column: Column): string {
	return isEntryCount(column) ? 'Entries a day' : DAILY_VALUE_LABELS[getSeriesKind(column)];
}
