import {
	AMBIENT_WORDS,
	DETERMINERS,
	FUNCTION_WORDS,
	LABEL_SEPARATORS,
	LINKING_WORDS,
	QUALIFIERS,
} from '@/domain/parser/languages/english';
import type { Feature } from '@/domain/parser/note/score/feature-weights';
import {
	getLabelledField,
	isBareNumber,
	isClauseBoundary,
	isContentWord,
	isQuantity,
	skipTerms,
	type Term,
} from '@/domain/parser/note/term';
import { listFits } from '@/domain/parser/numeric-field';
import { getText } from '@/domain/parser/readers/tokenize-text';
import { createWordSet } from '@/domain/parser/readers/word-set';

import type { FieldLink } from './mention';

/** Words between a value and the label after it: "30 g of protein", "3 times woken". */
const SUFFIX_CONNECTORS = createWordSet('of x times -', DETERMINERS);
/** In terms. */
const MAX_LABEL_DISTANCE = 14;

/** Returns whether `term` is a quantity whose unit allows it to be the value of `label`. */
function canBeValueOf(label: Term | undefined, term: Term | undefined): boolean {
	const field = getLabelledField(label);
	if (!field || !isQuantity(term)) return false;
	return (
		isBareNumber(term) ||
		field.roles.includes('water') ||
		listFits(term.value, field).length > 0
	);
}

/** A label that is also a function word ("in", "out") counts only directly beside a value. */
function isDistinctLabel(term: Term): boolean {
	return (
		term.kind === 'label' && term.value.numericField !== undefined && !term.value.isFunctionWord
	);
}

/** `isShared` says that the label may belong to other words or to another value. */
function createLinks(
	terms: readonly Term[],
	labelIndex: number,
	position: 'before' | 'near' | 'distant',
	isShared: boolean,
): FieldLink[] {
	const label = terms[labelIndex];
	if (label?.kind !== 'label' || !label.value.numericField) return [];
	const { numericField: field, isPartial, isFunctionWord } = label.value;
	const modifier = terms[labelIndex - 1];
	const isDirect = position !== 'distant';
	const features: Feature[] = [isDirect ? 'label' : 'distantLabel'];

	if (
		modifier?.kind === 'word' &&
		(QUALIFIERS.has(modifier.text) || AMBIENT_WORDS.has(modifier.text))
	)
		features.push('otherStatistic');
	else if (isContentWord(modifier) && position === 'before') features.push('modifiedLabel');
	return [
		{
			field,
			features,
			isDirect,
			isExclusive: isDirect && !isShared && !isPartial && !isFunctionWord,
		},
	];
}

function linkPrecedingLabel(terms: readonly Term[], index: number): FieldLink[] {
	const adjacentIndex = skipTerms(terms, index - 1, -1, ({ text }) => LABEL_SEPARATORS.has(text));
	const labelIndex = getLabelledField(terms[adjacentIndex])
		? adjacentIndex
		: skipTerms(terms, index - 1, -1, (term) => !isDistinctLabel(term) && !isQuantity(term));
	if (index - labelIndex > MAX_LABEL_DISTANCE) return [];

	const gap = terms.slice(labelIndex + 1, index);
	const hasColon = gap.some(({ text }) => text === ':' || text === '=');
	const isShared = canBeValueOf(terms[labelIndex], terms[labelIndex - 1]) && !hasColon;
	const isAbbreviated = gap.length === 1 && gap[0]?.text === '.' && !isShared;
	if (labelIndex === adjacentIndex || isAbbreviated)
		return createLinks(terms, labelIndex, 'before', isShared);
	const followsValue =
		isShared ||
		(isQuantity(terms[labelIndex - 2]) &&
			terms[labelIndex - 1]?.kind === 'word' &&
			!isClauseBoundary(terms[labelIndex - 1]));
	if (gap.some(isClauseBoundary))
		return followsValue ? [] : createLinks(terms, labelIndex, 'distant', false);
	return createLinks(
		terms,
		labelIndex,
		gap.some(isContentWord) || followsValue ? 'distant' : 'near',
		isShared,
	);
}

function linkFollowingLabel(terms: readonly Term[], index: number): FieldLink[] {
	const adjacentIndex = skipTerms(
		terms,
		index + 1,
		1,
		({ kind, text }) => kind !== 'label' && SUFFIX_CONNECTORS.has(text),
	);
	const labelIndex = getLabelledField(terms[adjacentIndex])
		? adjacentIndex
		: skipTerms(
				terms,
				index + 1,
				1,
				(term) => !isDistinctLabel(term) && !isQuantity(term) && !isClauseBoundary(term),
			);
	if ([':', '='].includes(getText(terms, labelIndex + 1)) && isQuantity(terms[labelIndex + 2]))
		return [];

	const nextIndex = skipTerms(terms, labelIndex + 1, 1, ({ text }) => LINKING_WORDS.has(text));
	const isShared =
		canBeValueOf(terms[labelIndex], terms[labelIndex + 1]) || isBareNumber(terms[nextIndex]);
	if (labelIndex === adjacentIndex) return createLinks(terms, labelIndex, 'near', isShared);
	if (isShared || labelIndex - index > MAX_LABEL_DISTANCE) return [];
	const followsAdjective =
		labelIndex === adjacentIndex + 1 && !FUNCTION_WORDS.has(getText(terms, adjacentIndex));
	return createLinks(terms, labelIndex, followsAdjective ? 'near' : 'distant', followsAdjective);
}

/** Links the quantity at `index` to the nearest label on each side that no other quantity hides. */
export function linkLabels(terms: readonly Term[], index: number): FieldLink[] {
	return [...linkPrecedingLabel(terms, index), ...linkFollowingLabel(terms, index)];
}
