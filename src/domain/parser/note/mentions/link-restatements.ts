import { CORRECTION_WORDS } from '@/domain/parser/languages/english';
import type { NoteField } from '@/domain/parser/note/note-field';
import { getTypedNumber, isBareNumber, isContentWord, type Term } from '@/domain/parser/note/term';
import { createUnitQuantity } from '@/domain/parser/readers/quantity';

import { isExcluded, type Mention } from './mention';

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

	mention.links = source.links.map((link) => ({
		...link,
		features: link.isDirect ? ['inheritedLabel'] : link.features,
		isExclusive: false,
	}));

	const { notation, readings, leadingUnit } = source.quantity;
	if (!isBareNumber(mention.term) || notation === 'bare' || notation === 'colon') return;
	const units = leadingUnit ? [leadingUnit] : readings.flatMap(({ unit }) => unit ?? []);
	mention.quantity = createUnitQuantity([getTypedNumber(mention.term)], units);
}

/** Marks the values that the notation at `index` corrects: both of "133/86" in "133/86 sorry 133/68". */
function markCorrected(mentions: readonly Mention[], index: number): void {
	for (let offset = 1; offset <= index; offset += 1) {
		mentions[index - offset]?.cues.push('corrected');
		if (mentions[index + offset]?.joint !== 'operator') return;
	}
}

/** Relates each value to the one before it, which it may correct, replace or make indefinite. */
export function linkRestatements(mentions: readonly Mention[], terms: readonly Term[]): void {
	mentions.forEach((mention, index) => {
		const previous = mentions[index - 1];
		if (!previous || previous.index === mention.index || !canRestate(previous, mention)) return;
		const gap = terms.slice(previous.index + 1, mention.index);
		const connector = gap.length === 1 ? gap[0]?.text : undefined;
		const isSimilar = haveSimilarMagnitude(previous, mention);
		const isUpdated =
			connector === '→' &&
			isSimilar &&
			previous.links.some(({ isExclusive }) => isExclusive) &&
			mention.links.length === 0;
		const isCorrected =
			isUpdated ||
			(isCorrection(gap) && (isSimilar || !gap.some(({ text }) => text === 'now')));
		const isResultOfChange =
			previous.cues.includes('change') && gap.length <= 2 && gap.at(-1)?.text === 'to';
		if (isCorrected) markCorrected(mentions, index);

		const startsNotation = mentions[index + 1]?.joint === 'operator';
		const replacesPrevious =
			isCorrected ||
			isResultOfChange ||
			(isExcluded(previous) && isSimilar && mention.joint !== 'operator');
		if (replacesPrevious && !startsNotation) inheritSubject(mention, previous);
		else if (
			isSimilar &&
			(connector === 'or' || (connector === 'to' && isBareNumber(previous.term)))
		) {
			previous.cues.push('indefinite');
			mention.cues.push('indefinite');
		}
	});
}
