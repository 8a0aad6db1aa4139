import { CORRECTION_WORDS, TOTAL_WORDS } from '@/domain/parser/languages/english';
import type { NoteField } from '@/domain/parser/note/note-field';
import { getTypedNumber, isBareNumber, isContentWord, type Term } from '@/domain/parser/note/term';
import { createUnitQuantity } from '@/domain/parser/readers/quantity';

import { type FieldLink, isExcluded, type Mention } from './mention';

/** A number that differs by a larger factor measures something else. */
const MAX_CHANGE_FACTOR = 4;
/** In terms. */
const MAX_CORRECTION_GAP = 6;

function getOwnField({ links }: Mention): NoteField | undefined {
	return links.find(({ isExclusive }) => isExclusive)?.field;
}

/** Returns whether `second` can be another value of what `first` measures. */
function canRestate(first: Mention, second: Mention): boolean {
	const [firstUnit, secondUnit] = [first, second].map(({ term }) => term.value.readings[0]?.unit);
	if (firstUnit && secondUnit && firstUnit.dimension !== secondUnit.dimension) return false;
	const [firstField, secondField] = [first, second].map(getOwnField);
	return (
		!secondField ||
		secondField === firstField ||
		(!firstField && firstUnit === secondUnit && !first.joint)
	);
}

function haveSimilarMagnitude(first: Mention, second: Mention): boolean {
	const factor = getTypedNumber(second.term) / getTypedNumber(first.term);
	return factor >= 1 / MAX_CHANGE_FACTOR && factor <= MAX_CHANGE_FACTOR;
}

/** Returns whether `gap`, the terms between two values, has a correction word and no other subject. */
export function isCorrection(gap: readonly Term[]): boolean {
	const isCorrectionWord = ({ text, isAttached }: Term): boolean =>
		CORRECTION_WORDS.has(text) && !(text === '*' && isAttached && gap.length === 1);
	const lastCorrectionIndex = gap.findLastIndex(isCorrectionWord);
	return (
		lastCorrectionIndex >= 0 &&
		// "Now" belongs to the first value in "12 now, 11 before".
		!(lastCorrectionIndex === 0 && gap[0]?.text === 'now' && gap[1]?.kind === 'symbol') &&
		gap.length <= MAX_CORRECTION_GAP &&
		gap.every(
			(term) =>
				isCorrectionWord(term) ||
				(!isContentWord(term) && (term.kind !== 'label' || term.value.numericField)),
		)
	);
}

/** Gives `mention` the label and the unit of `source`, where it has none of its own. */
function inheritSubject(mention: Mention, source: Mention): void {
	if (
		mention.links.some(({ isDirect }) => isDirect) ||
		mention.unlabelledCues.includes('countOfOtherNoun')
	)
		return;

	const inheritedLinks = source.links.map((link): FieldLink => ({
		...link,
		features: link.isDirect ? ['label'] : link.features,
		isExclusive: false,
	}));
	mention.links = inheritedLinks.concat(mention.links);

	const { notation, readings, leadingUnit } = source.quantity;
	if (!isBareNumber(mention.term) || notation === 'bare' || notation === 'colon') return;
	const units = leadingUnit ? [leadingUnit] : readings.flatMap(({ unit }) => unit ?? []);
	mention.quantity = createUnitQuantity([getTypedNumber(mention.term)], units);
}

/** Marks the values that the notation at `index` corrects: both of "133/86" in "133/86 sorry 133/68". */
function markCorrected(mentions: readonly Mention[], index: number): void {
	for (let offset = 1; offset <= index; offset += 1) {
		mentions[index - offset]?.cues.push('otherValue');
		if (mentions[index + offset]?.joint !== 'operator') return;
	}
}

function linkRestatement(
	mentions: readonly Mention[],
	index: number,
	terms: readonly Term[],
): void {
	const mention = mentions[index];
	const previous = mention?.previous;
	if (!mention || !previous || !canRestate(previous, mention)) return;
	const gap = terms.slice(previous.index + 1, mention.index);
	const connector = gap.map(({ text }) => text).join(' ');
	const isSimilar = haveSimilarMagnitude(previous, mention);
	const nextJoint = mentions[index + 1]?.joint;

	// An arrow after a labelled value updates it: "grind 12 → 11".
	const isUpdate =
		connector === '→' &&
		isSimilar &&
		getOwnField(previous) !== undefined &&
		mention.links.length === 0;
	const isCorrected =
		isUpdate ||
		(connector === 'to' && isExcluded(previous)) ||
		(isCorrection(gap) && (isSimilar || !connector.includes('now')));
	if (isCorrected) markCorrected(mentions, index);

	// A change and its result differ in magnitude: "down 2 to 81".
	const replacesExcluded =
		isExcluded(previous) && mention.joint !== 'operator' && (isSimilar || connector === 'to');
	const isContrast =
		isSimilar &&
		!mention.joint &&
		!gap.some(({ text }) => TOTAL_WORDS.has(text)) &&
		!isExcluded(mention) &&
		!previous.cues.includes('presentValue') &&
		(gap.some(({ text }) => text === 'but') || mention.cues.includes('presentValue'));
	const isRange =
		connector === 'to' &&
		!nextJoint &&
		isBareNumber(previous.term) &&
		getTypedNumber(previous.term) < getTypedNumber(mention.term);
	if (isContrast && !isExcluded(previous)) previous.cues.push('weakCue');
	if (isCorrected || replacesExcluded || isContrast) {
		if (nextJoint !== 'operator') inheritSubject(mention, previous);
	} else if (isSimilar && (connector === 'or' || isRange)) {
		for (const { cues } of [previous, mention]) cues.push('otherStatistic');
	} else if (
		connector === 'from' &&
		!getOwnField(previous) &&
		!isBareNumber(previous.term) &&
		terms[previous.index - 1]?.text !== 'to'
	) {
		// "38g from 18g" is either a change or two fields in reverse order, which only history can tell.
		previous.links = [];
		previous.cues.push('weakCue');
	}
}

/** Relates each value to the one before it, which it may correct, replace or make indefinite. */
export function linkRestatements(mentions: readonly Mention[], terms: readonly Term[]): void {
	for (const index of mentions.keys()) linkRestatement(mentions, index, terms);
}
