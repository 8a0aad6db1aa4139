import { listCandidateFields } from '@/domain/parser/note/assign/list-candidate-fields';
import { isFrequency, precedesNoun } from '@/domain/parser/note/clause';
import { findFieldByLabel, type NoteContext } from '@/domain/parser/note/note-context';
import {
	getSuffixIndex,
	isBareNumber,
	isClauseBoundary,
	isContentWord,
	isPluralNoun,
	isVerb,
	type LabelTerm,
	type QuantityTerm,
	type Term,
	toIgnoredTerm,
} from '@/domain/parser/note/term';
import {
	AMBIENT_WORDS,
	BOUND_PREFIXES,
	CHANGE_PREFIXES,
	CHANGE_SUFFIXES,
	INDEX_WORDS,
	LOCATIVE_PREPOSITIONS,
	QUALIFIERS,
	VERB_NEGATIONS,
} from '@/domain/parser/note/vocabulary/cue-words';
import { REPETITION_LABELS, SET_LABELS } from '@/domain/parser/note/vocabulary/field-labels';
import { DETERMINERS, LABEL_SEPARATORS } from '@/domain/parser/note/vocabulary/word-classes';
import { isCountField } from '@/domain/parser/numeric-field';
import { getText } from '@/domain/parser/readers/tokenize-text';

/** Returns the text of a word that is not a label: a topic's own labels override the vocabulary. */
function getWord(terms: readonly Term[], index: number): string {
	const term = terms[index];
	return term?.kind === 'word' ? term.text : '';
}

/** "Page 212" identifies one item; it is no count for the field "Pages". */
function namesSingleItem({ text, value: { field } }: LabelTerm): boolean {
	return (
		field.type === 'number' &&
		field.unit === undefined &&
		`${text}s` === field.name.toLowerCase() &&
		!field.aliases.includes(text)
	);
}

/** "V60", "US-05", "day 3", "no. 7730214", "00 flour", "in 2019", "900 g of the 464 wax". */
function isIdentifier(terms: readonly Term[], index: number, term: QuantityTerm): boolean {
	if (
		!isBareNumber(term) ||
		term.value.scale !== undefined ||
		['/', 'x'].includes(getText(terms, index + 1))
	)
		return false;
	if (term.text === '00') return true;
	const previousWord = getWord(terms, index - 1);
	if (previousWord === 'in' && /^(?:19|20)\d\d$/.test(term.text)) return true;
	if (previousWord === 'the')
		return terms[index + 1]?.kind !== 'label' || getText(terms, index - 2) === 'of';
	const previousTerm = terms[index - 1];
	if (
		previousTerm?.kind === 'label' &&
		namesSingleItem(previousTerm) &&
		!isBareNumber(terms[index - 2])
	)
		return true;
	const isHyphenated = getText(terms, index - 1) === '-' && terms[index - 1]?.isAttached;
	if (term.isAttached && isContentWord(terms[index - (isHyphenated ? 2 : 1)])) return true;
	const hasDot = getText(terms, index - 1) === '.' && getWord(terms, index - 2).length === 2;
	const wordIndex = index - (hasDot ? 2 : 1);
	// "No" numbers something in "hive no 3", but corrects a value in "4, no 3".
	if (previousWord === 'no') return isContentWord(terms[index - 2]);
	return (
		INDEX_WORDS.has(getWord(terms, wordIndex)) &&
		terms[wordIndex - 1]?.kind !== 'label' &&
		/^(?:\d+|[a-z]+)$/.test(term.text)
	);
}

/** "Down 2 kg", "up from 80", "2 kg lighter", "(was 80)", "the last 2 km". */
function isChangeOrPart(terms: readonly Term[], index: number): boolean {
	const previousWord = getWord(terms, index - 1);
	if (previousWord === 'from') return CHANGE_PREFIXES.has(getWord(terms, index - 2));
	if (previousWord === 'first' || previousWord === 'last')
		return getWord(terms, index - 2) === 'the';
	if (previousWord === 'was' && isClauseBoundary(terms[index - 2])) return index > 1;
	if (previousWord === 'than') return !['more', 'less'].includes(getWord(terms, index - 2));
	const suffixIndex = getSuffixIndex(terms, index);
	// "Another 22 rows" is this entry's count.
	if (previousWord === 'another' && isBareNumber(terms[index])) return suffixIndex === index + 1;
	if (CHANGE_SUFFIXES.has(getWord(terms, suffixIndex))) {
		const isAdjective =
			isContentWord(terms[suffixIndex + 1]) || terms[suffixIndex + 1]?.kind === 'label';
		return !isAdjective || getWord(terms, suffixIndex + 2) === 'than';
	}
	const isPhrasalVerb =
		['up', 'down'].includes(previousWord) &&
		isVerb(terms[index - 2]) &&
		!getText(terms, index - 2).endsWith('ing');
	return CHANGE_PREFIXES.has(previousWord) && !isFrequency(terms, index) && !isPhrasalVerb;
}

/** "12 puffs left" and "pen has 40 units left", unlike "15 min left side". */
function isRemainder(terms: readonly Term[], index: number): boolean {
	const wordIndex = getSuffixIndex(terms, index);
	const word = getWord(terms, wordIndex);
	if (word === 'left' && getWord(terms, wordIndex + 1) === 'on') return true;
	const isStock = wordIndex > index + 1 || getWord(terms, index - 1) === 'has';
	if (word === 'left') return isStock && isClauseBoundary(terms[wordIndex + 1]);
	return word === 'remaining' || (word === 'to' && getWord(terms, wordIndex + 1) === 'go');
}

/** "Not 6", "didn't reach 50", "below 50%", and both numbers of "4 or 5" and "5 to 10". */
function isUnasserted(terms: readonly Term[], index: number): boolean {
	const previousWord = getWord(terms, index - 1);
	const earlierWord = getWord(terms, index - 2);
	if (BOUND_PREFIXES.has(previousWord)) return earlierWord !== 'just' && earlierWord !== 'bit';
	const startsRange = (startIndex: number): boolean =>
		isBareNumber(terms[startIndex]) &&
		(['or', 'to'].includes(getWord(terms, startIndex + 1)) ||
			getWord(terms, startIndex - 1) === 'between') &&
		terms[startIndex + 2]?.kind === 'quantity' &&
		getText(terms, startIndex - 1) !== 'from' &&
		!isChangeOrPart(terms, startIndex);
	const isNegated =
		previousWord === 'not' || (previousWord !== '' && VERB_NEGATIONS.has(earlierWord));
	return isNegated || startsRange(index) || startsRange(index - 2);
}

/** "Moved to a 15 cm pot", "a new 58 mm tamper", "the 60 m rope", unlike "the 5k in 25:10". */
function isEquipmentSize(terms: readonly Term[], index: number, term: QuantityTerm): boolean {
	const previousWord = getWord(terms, index - 1);
	const nextTerm = terms[index + 1];
	if (previousWord === 'new')
		return (
			isContentWord(nextTerm) ||
			nextTerm?.text === '/' ||
			DETERMINERS.has(getWord(terms, index - 2))
		);
	if (nextTerm?.text === 'one') return DETERMINERS.has(previousWord);
	const hasLabel = nextTerm?.kind === 'label' && !nextTerm.value.isPartial;
	if (hasLabel || isBareNumber(term) || !DETERMINERS.has(previousWord)) return false;
	const isDefinite =
		previousWord === 'the' &&
		nextTerm?.text !== 'in' &&
		!['do', 'did'].includes(getWord(terms, index - 2));
	return isDefinite || LOCATIVE_PREPOSITIONS.has(getText(terms, index - 2));
}

/** "Max hr 179", "max 5 bar", "pace 5:30", "1:16 ratio", and "air temp 31" for "Water temperature". */
function isOtherStatistic(terms: readonly Term[], index: number, term: QuantityTerm): boolean {
	const previousIndex = index - (LABEL_SEPARATORS.has(getText(terms, index - 1)) ? 2 : 1);
	const label = terms[previousIndex];
	if (label?.kind === 'label') {
		const modifier = getWord(terms, previousIndex - 1);
		return (
			QUALIFIERS.has(modifier) ||
			(AMBIENT_WORDS.has(modifier) && label.value.field.name.includes(' '))
		);
	}
	if (QUALIFIERS.has(getWord(terms, previousIndex))) return true;
	const qualifiesNextValue =
		!isClauseBoundary(terms[index + 2]) && terms[index + 2]?.kind !== 'word';
	return (
		term.value.notation === 'colon' &&
		QUALIFIERS.has(getWord(terms, index + 1)) &&
		!qualifiesNextValue
	);
}

/** "4x400m" and "2x2 rib", unless the topic counts sets or has two lengths: "120x80cm". */
function isRepeatedAmount(terms: readonly Term[], index: number, context: NoteContext): boolean {
	const signIndex = getText(terms, index - 1) === 'x' ? index - 1 : index + 1;
	if (getText(terms, signIndex) !== 'x') return false;
	if (findFieldByLabel(context, SET_LABELS) ?? findFieldByLabel(context, REPETITION_LABELS))
		return false;
	const amounts = [terms[signIndex - 1], terms[signIndex + 1]].filter(
		(factor) => !isBareNumber(factor),
	);
	const [amount] = amounts;
	if (amounts.length === 0) return isContentWord(terms[signIndex + 2]);
	if (amounts.length > 1 || amount?.kind !== 'quantity') return false;
	const candidates = listCandidateFields(amount.value, context);
	return candidates.filter(({ unit }) => unit?.dimension === 'length').length < 2;
}

function precedesCountLabel(terms: readonly Term[], index: number): boolean {
	const label = terms[index + 1];
	if (label?.kind !== 'label' || terms[index - 1]?.kind === 'label') return false;
	return (
		isCountField(label.value.field) &&
		label.text.endsWith('s') &&
		isClauseBoundary(terms[index + 2])
	);
}

/** "Two 20 lb bags", "25 m lengths" and "5 pours of 60 g" state the size of one item. */
function isItemSize(terms: readonly Term[], index: number, term: QuantityTerm): boolean {
	// "10k steps" has a reading without a unit.
	if (!term.value.readings.at(-1)?.unit) return false;
	if (precedesCountLabel(terms, index)) return true;
	if (getText(terms, index - 1) === 'of')
		return isBareNumber(terms[index - 3]) && getText(terms, index - 2).endsWith('s');
	return (
		isBareNumber(terms[index - 1]) &&
		terms[index - 2]?.kind !== 'label' &&
		isPluralNoun(terms[index + 1]) &&
		precedesNoun(terms, index)
	);
}

/** Returns `terms` without the identifiers, changes and sizes that measure no field. */
export function ignoreDistractors(terms: readonly Term[], context: NoteContext): Term[] {
	return terms.map((term, index) => {
		if (term.kind !== 'quantity') return term;
		const isDistractor =
			isIdentifier(terms, index, term) ||
			isChangeOrPart(terms, index) ||
			isRemainder(terms, index) ||
			isUnasserted(terms, index) ||
			isRepeatedAmount(terms, index, context) ||
			isItemSize(terms, index, term) ||
			isEquipmentSize(terms, index, term) ||
			isOtherStatistic(terms, index, term);
		return isDistractor ? toIgnoredTerm(term) : term;
	});
}
