import { endsClause, isHourOfDay } from '@/domain/parser/note/clause';
import { MAX_ABBREVIATION_LENGTH } from '@/domain/parser/note/labels/word-variants';
import {
	isBareNumber,
	isContentWord,
	isPluralNoun,
	isVerb,
	type LabelTerm,
	type QuantityTerm,
	type Term,
} from '@/domain/parser/note/term';
import { NEGATIONS } from '@/domain/parser/note/vocabulary/cue-words';
import {
	CLAUSE_SEPARATORS,
	CONJUNCTIONS,
	DETERMINERS,
	FUNCTION_WORDS,
} from '@/domain/parser/note/vocabulary/word-classes';
import { isCountField, type NumericField } from '@/domain/parser/numeric-field';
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

const MAX_BACKWARD_GAP_TERM_COUNT = 3;
/** Words between a value and the label after it: "30 g of protein", "7 for mood". */
const PARTITIVE_WORDS = createWordSet('of for on as the my in total were was x de -');
/** Words before a number that is not the label's value: "logs from 2024", "watered all 3". */
const UNLINKING_WORDS = createWordSet('from since until till til by all the');
const UNIT_SYMBOL_PATTERN = /^(?:[^aeiouy]{1,3}|.?mol)$/;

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

/** Returns whether the words in `gap` let a label name the value after it. */
export function canBindForward(terms: readonly Term[], gap: readonly Term[], link: Link): boolean {
	const { field, label, labelIndex, quantity, quantityIndex } = link;
	if (gap.some(endsPhrase) && (gap.length > 2 || !hasAbbreviationDot(terms, link))) return false;
	// "Rating +12" is a change, unlike "temp +2".
	const isSigned = quantity.isAttached && field.unit?.dimension === 'temperature';
	if (getText(terms, quantityIndex - 1) === '+' && !isSigned) return false;
	const words = gap.filter(({ kind }) => kind !== 'symbol');
	// "In" belongs to the verb in "stirred in 20 g".
	if (label.value.isFunctionWord) return words.length === 0 && !isVerb(terms[labelIndex - 1]);
	if (!isBareNumber(quantity) || quantity.value.scale !== undefined) {
		return !words.some(isContentWord) || !isContentWord(terms[quantityIndex + 1]);
	}
	// "Hive 3:" is a heading, not a value of "Hive weight".
	const isHeading = label.value.isPartial && getText(terms, quantityIndex + 1) === ':';
	// "Woke at 3" and "watered at 7" state a time of day, unlike "pH at 7".
	const isEvent = isVerb(label) || isCountField(field.definition);
	if (isHeading || (isEvent && isHourOfDay(terms, quantityIndex)) || hasUnknownUnit(terms, link))
		return false;
	if (UNLINKING_WORDS.has(getText(gap, gap.length - 1))) return false;

	const nextTerm = terms[quantityIndex + 1];
	// "Watered 3 plants" counts plants, while "weight 80 steps 9000" has two labels.
	const isCount =
		(isPluralNoun(nextTerm) || (nextTerm?.kind === 'label' && isPluralOfLabel(nextTerm))) &&
		terms[quantityIndex + 2]?.kind !== 'quantity' &&
		getText(terms, quantityIndex + 2) !== ':';
	if (isCount && (field.unit !== undefined || words.length > 0)) return false;
	// A word directly before the number names it ("mood ok, walked 3"), unless it follows a
	// determiner ("on the gauge 1.45", "a toasty 23") or limits can confirm the value.
	return (
		!isContentWord(gap.at(-1)) ||
		gap.slice(-3).some(({ text }) => DETERMINERS.has(text)) ||
		(gap.length === 1 &&
			field.definition.max !== undefined &&
			endsClause(terms[quantityIndex + 1]))
	);
}

function isPluralOfLabel({ text, value: { field } }: LabelTerm): boolean {
	return (
		text.endsWith('s') &&
		![field.name, ...field.aliases].some((label) => label.endsWith('s')) &&
		text !== `${field.name.toLowerCase()}s`
	);
}

/** Returns whether the words in `gap` let a label name the value before it. */
export function canBindBackward(
	terms: readonly Term[],
	gap: readonly Term[],
	{ field, label, quantity, quantityIndex }: Link,
): boolean {
	const endsPair =
		getText(terms, quantityIndex - 1) === '/' &&
		isBareNumber(terms[quantityIndex - 2]) &&
		terms[quantityIndex - 3]?.kind !== 'label';
	if (endsPair && isBareNumber(quantity)) return false;
	// "3 pours" and "2 lemons" are counts, not amounts of "Poured" or "Lemon juice".
	if (isBareNumber(quantity) && field.unit && isPluralOfLabel(label)) return false;
	if (gap.length === 0) return true;
	if (label.value.isFunctionWord || gap.length > MAX_BACKWARD_GAP_TERM_COUNT) return false;
	// "One of the birds" and "half the seed" are parts of the amount.
	if (isBareNumber(quantity) && /^(?:of )?the\b/.test(gap.map(({ text }) => text).join(' ')))
		return false;
	// One adjective may intervene: "3 new leaves".
	return gap.every(
		({ kind, text }, index) =>
			PARTITIVE_WORDS.has(text) ||
			(index === gap.length - 1 &&
				kind !== 'symbol' &&
				kind !== 'date' &&
				!FUNCTION_WORDS.has(text)),
	);
}
