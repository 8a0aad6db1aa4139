import { findEntryNameField } from '@/domain/fields/entry-name';
import { isEntryCount } from '@/domain/series/count-columns';
import { getSeriesKind, type SeriesSource } from '@/domain/series/series';

import type { Pairing } from './comparison';
import {
	chooseDailyColumn,
	getMainColumn,
	isSameTopic,
	listComparableColumns,
	listEntryNames,
	type Variable,
} from './variable';

/** What the user picked for one side. Without `columnId`, the topic's default column is used. */
export interface VariableChoice {
	readonly columnId?: string;
	readonly entryName?: string;
}

type ChosenSource = VariableChoice & { readonly source: SeriesSource };

export interface ResolvedVariables {
	readonly first: Variable;
	readonly second?: Variable;
	/** `first` as it would be beside a field of its own topic. */
	readonly ownVariable: Variable;
	readonly pairings: readonly Pairing[];
	readonly pairing: Pairing;
}

const DAY_PAIRINGS: readonly Pairing[] = ['same-day', 'second-earlier', 'first-earlier'];

/** The mean of squats and deadlifts says nothing, so a level starts with the newest name alone. */
export function createTopicChoice(source: SeriesSource): VariableChoice {
	const isLevel = getSeriesKind(chooseDailyColumn(source)) === 'level';
	const entryNames = isLevel ? listEntryNames(source) : [];
	return entryNames.length > 1 ? { entryName: entryNames[0] } : {};
}

function resolveVariable(
	{ source, columnId, entryName }: ChosenSource,
	isAcrossTopics: boolean,
): Variable {
	const column =
		listComparableColumns(source.topic).find(({ id }) => id === columnId) ??
		(isAcrossTopics ? chooseDailyColumn(source) : getMainColumn(source.topic));
	const canHaveName = findEntryNameField(source.topic) !== undefined && !column.isEntryName;
	return { source, column, entryName: canHaveName ? entryName : undefined };
}

export function resolveVariables(
	firstChoice: ChosenSource,
	secondChoice: ChosenSource | undefined,
	chosenPairing: Pairing | undefined,
): ResolvedVariables {
	const isAcrossTopics =
		secondChoice !== undefined && secondChoice.source.topic.id !== firstChoice.source.topic.id;
	const first = resolveVariable(firstChoice, isAcrossTopics);
	const second = secondChoice && resolveVariable(secondChoice, isAcrossTopics);
	const canPairEntries =
		second && isSameTopic(first, second) && ![first.column, second.column].some(isEntryCount);
	const pairings: readonly Pairing[] = canPairEntries
		? ['same-entry', ...DAY_PAIRINGS]
		: DAY_PAIRINGS;
	const pairing =
		pairings.find((option) => option === chosenPairing) ?? pairings[0] ?? 'same-day';
	const variables = {
		first,
		second,
		ownVariable: resolveVariable(firstChoice, false),
		pairings,
		pairing,
	};
	if (!second || pairing !== 'same-entry') return variables;

	// Both values are of one entry, so the first variable's name limits both.
	return {
		...variables,
		first: { ...first, entryName: second.column.isEntryName ? undefined : first.entryName },
		second: { ...second, entryName: undefined },
	};
}
