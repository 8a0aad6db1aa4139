import { msg } from '@lingui/core/macro';

import { type Column, getHeadlineColumns } from '@/domain/columns';
import type { Pairing } from '@/domain/compare/comparison';
import { isSameTopic, type Variable } from '@/domain/compare/variable';
import { getTypeTraits } from '@/domain/fields/field-behavior';
import type { Formatter } from '@/domain/format/formatter';
import { isEntryCount } from '@/domain/series/count-columns';
import { getSeriesKind } from '@/domain/series/series';

/** "Sleep" says more than "Duration", but a bare number or a text needs its field's name. */
function isNamedByTopic({ source, column }: Variable): boolean {
	const [headlineColumn, pairedColumn] = getHeadlineColumns(source.topic);
	const { isText, canHaveUnit } = getTypeTraits(column.type);
	const isBare = isText || (canHaveUnit && !column.unit);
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

export function describeDayBefore({ translate }: Formatter, name: string): string {
	return translate(
		msg({
			message: `${name} the day before`,
			comment: 'A field or topic in a comparison, alone or as a name in a sentence',
		}),
	);
}

export function describePairing(
	formatter: Formatter,
	pairing: Pairing,
	first: Variable,
	second: Variable,
): string {
	switch (pairing) {
		case 'same-entry':
			return formatter.translate(msg`Same entry`);
		case 'same-day':
			return formatter.translate(msg`Same day`);
		case 'first-earlier':
			return describeDayBefore(formatter, describeVariable(first, second));
		case 'second-earlier':
			return describeDayBefore(formatter, describeVariable(second, first));
	}
}

const DAILY_VALUE_LABELS = {
	level: msg`Daily average`,
	quotient: msg`Daily average`,
	amount: msg`Daily total`,
	meter: msg({ message: 'Daily use', comment: 'Consumption that a meter measured' }),
	count: msg`Days with a yes`,
	none: msg`A group for each value`,
};

/** Says what stands for a column on one day. */
export function describeDailyValue({ translate }: Formatter, column: Column): string {
	return translate(
		isEntryCount(column) ? msg`Entries a day` : DAILY_VALUE_LABELS[getSeriesKind(column)],
	);
}
