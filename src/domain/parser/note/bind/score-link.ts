import {
	getTypedNumber,
	isBareNumber,
	isClauseBoundary,
	isContentWord,
	isPluralNoun,
	type LabelTerm,
	type QuantityTerm,
	type Term,
} from '@/domain/parser/note/term';
import { NEGATIONS } from '@/domain/parser/note/vocabulary/cue-words';
import {
	CLAUSE_SEPARATORS,
	CONJUNCTIONS,
	LINKING_WORDS,
} from '@/domain/parser/note/vocabulary/word-classes';
import { fitQuantity, type NumericField } from '@/domain/parser/numeric-field';
import { getText } from '@/domain/parser/readers/tokenize-text';
import { createWordSet } from '@/domain/parser/readers/word-set';

/** A numeric field's label and a quantity, with no other label or quantity between them. */
export interface Link {
	readonly field: NumericField;
	readonly label: LabelTerm;
	readonly labelIndex: number;
	readonly quantity: QuantityTerm;
	readonly quantityIndex: number;
}

const MAX_GAP_TERM_COUNT = 5;
const MAX_ABBREVIATION_LENGTH = 4;
/** Words between a value and the label after it: "30 g of protein", "7 for mood". */
const PARTITIVE_WORDS = createWordSet('of for on the my in total were was x de -');
/** Words before a number that is not the label's value: "logs from 2024", "watered all 3". */
const UNLINKING_WORDS = createWordSet('from since until by all the');
const UNIT_SYMBOL_PATTERN = /^(?:[^aeiouy]{1,3}|.?mol)$/;

const BASE_SCORE = 20;
const SEPARATOR_BONUS = 30;
const IN_RANGE_BONUS = 8;
const GAP_WORD_PENALTY = 2;
const COUNTED_NOUN_PENALTY = 2;
const PARTIAL_LABEL_PENALTY = 6;

/** "Woke at 3" and "watered at 7" state a time of day, unlike "pH at 7". */
function isHourOfDay(terms: readonly Term[], { label, quantity, quantityIndex }: Link): boolean {
	const hour = getTypedNumber(quantity);
	return (
		['at', 'around'].includes(getText(terms, quantityIndex - 1)) &&
		Number.isInteger(hour) &&
		hour <= 12 &&
		/(?:[^e]ed|woke|slept|ran|up)$/.test(label.text)
	);
}

/** "Current 150 mA" and "hardness 12 dH" are in a unit that does not convert to the field's. */
function hasUnknownUnit(terms: readonly Term[], { field, quantityIndex }: Link): boolean {
	const suffix = terms[quantityIndex + 1];
	if (!field.unit || suffix?.kind !== 'word' || !isContentWord(suffix)) return false;
	if (suffix.isAttached) return true;
	const nextTerm = terms[quantityIndex + 2];
	if (nextTerm?.kind === 'quantity') return false;
	return (
		(nextTerm?.text === '/' && nextTerm.isAttached) ||
		suffix.text.slice(1) === field.unit.symbol.toLowerCase() ||
		UNIT_SYMBOL_PATTERN.test(suffix.text)
	);
}

function endsPhrase({ text }: Term): boolean {
	if (text === '(' || text === ')') return false;
	return CLAUSE_SEPARATORS.has(text) || CONJUNCTIONS.has(text) || NEGATIONS.has(text);
}

/** The dot of "temp. 93" ends no sentence, unlike that of "18 g in. 39 g out". */
function hasAbbreviationDot(terms: readonly Term[], { field, label, labelIndex }: Link): boolean {
	const maxLength = Math.min(MAX_ABBREVIATION_LENGTH, field.definition.name.length - 1);
	const endsValue = label.value.isFunctionWord || terms[labelIndex - 1]?.kind === 'quantity';
	return getText(terms, labelIndex + 1) === '.' && label.text.length <= maxLength && !endsValue;
}

function canBindForward(terms: readonly Term[], gap: readonly Term[], link: Link): boolean {
	const { field, label, labelIndex, quantity, quantityIndex } = link;
	if (gap.some(endsPhrase) && (gap.length > 2 || !hasAbbreviationDot(terms, link))) return false;
	// "Rating +12" is a change, unlike "temp +2".
	const isSigned = quantity.isAttached && field.unit?.dimension === 'temperature';
	if (getText(terms, quantityIndex - 1) === '+' && !isSigned) return false;
	const words = gap.filter(({ kind }) => kind !== 'symbol');
	if (label.value.isFunctionWord)
		return words.length === 0 && !getText(terms, labelIndex - 1).endsWith('ed');
	if (!isBareNumber(quantity) || quantity.value.scale !== undefined) {
		return !words.some(isContentWord) || !isContentWord(terms[quantityIndex + 1]);
	}
	// "Hive 3:" is a heading, not a value of "Hive weight".
	const isHeading = label.value.isPartial && getText(terms, quantityIndex + 1) === ':';
	if (isHeading || isHourOfDay(terms, link) || hasUnknownUnit(terms, link)) return false;
	// "Row 46 of 120" states a total.
	const lastText = getText(gap, gap.length - 1);
	if (gap.some(({ kind }) => kind === 'ignored') && lastText === 'of') return false;
	if (UNLINKING_WORDS.has(lastText)) return false;

	// "Watered 3 plants" counts plants, while "weight 80 steps 9000" has two labels.
	const isCount =
		isPluralNoun(terms[quantityIndex + 1]) &&
		terms[quantityIndex + 2]?.kind !== 'quantity' &&
		getText(terms, quantityIndex + 2) !== ':';
	if (isCount && (field.unit !== undefined || words.length > 0)) return false;
	// With limits to check it against, adjectives may intervene: "temp normal 36.8", "was a poor 63".
	if (
		(gap.length === 1 || ['is', 'was'].includes(getText(gap, 0))) &&
		field.definition.max !== undefined &&
		isClauseBoundary(terms[quantityIndex + 1])
	)
		return true;
	return (
		!words.some(isContentWord) || gap.at(-1)?.kind === 'symbol' || LINKING_WORDS.has(lastText)
	);
}

function canBindBackward(
	terms: readonly Term[],
	gap: readonly Term[],
	{ label, quantity, quantityIndex }: Link,
): boolean {
	const endsPair =
		getText(terms, quantityIndex - 1) === '/' &&
		isBareNumber(terms[quantityIndex - 2]) &&
		terms[quantityIndex - 3]?.kind !== 'label';
	if (endsPair && isBareNumber(quantity)) return false;
	if (gap.length === 0) return true;
	if (label.value.isFunctionWord || gap.length > 2) return false;
	// "One of the birds" and "half the seed" are parts of the amount.
	if (isBareNumber(quantity) && /^(?:of )?the$/.test(gap.map(({ text }) => text).join(' ')))
		return false;
	// One adjective may intervene: "3 new leaves".
	return gap.every(
		(term, index) =>
			PARTITIVE_WORDS.has(term.text) || (index === gap.length - 1 && isContentWord(term)),
	);
}

/** Returns the strength of the evidence that the label names the quantity; 0 if it cannot. */
export function scoreLink(terms: readonly Term[], link: Link): number {
	const { field, label, labelIndex, quantity, quantityIndex } = link;
	if (Math.abs(labelIndex - quantityIndex) > MAX_GAP_TERM_COUNT + 1) return 0;
	const isForward = labelIndex < quantityIndex;
	const fit = fitQuantity(quantity.value, field);
	// A duration's label consumes a bare number whose unit is unknown, so that no other field takes it.
	if (!fit && !(isForward && isBareNumber(quantity))) return 0;
	if (quantity.value.scale !== undefined && field.definition.type === 'duration') return 0;
	if (label.value.isPartial && !fit?.isInRange) return 0;

	const gap = terms.slice(
		Math.min(labelIndex, quantityIndex) + 1,
		Math.max(labelIndex, quantityIndex),
	);
	if (!(isForward ? canBindForward : canBindBackward)(terms, gap, link)) return 0;
	// Across unknown words, the value must lie within the field's limits and on its scale.
	const { scale = field.definition.max } = quantity.value;
	const isPlausible = fit?.isInRange && (field.definition.max ?? scale) === scale;
	if (!isPlausible && gap.some(isContentWord)) return 0;

	let score = BASE_SCORE - GAP_WORD_PENALTY * gap.filter(({ kind }) => kind !== 'symbol').length;
	if (isForward && gap.some(({ text }) => text === ':' || text === '=')) score += SEPARATOR_BONUS;
	if (fit?.isInRange) score += IN_RANGE_BONUS;
	if (isForward && isBareNumber(quantity) && isPluralNoun(terms[quantityIndex + 1]))
		score -= COUNTED_NOUN_PENALTY;
	if (label.value.isPartial) score -= PARTIAL_LABEL_PENALTY;
	// A tie goes to the usual direction: "dose 18", but "18 in".
	return isForward === label.value.isFunctionWord ? score : score + 1;
}
