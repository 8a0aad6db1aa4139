import { isFrequency } from '@/domain/parser/note/clause';
import { isBareNumber, isPluralNoun, type Term } from '@/domain/parser/note/term';
import { FUNCTION_WORDS } from '@/domain/parser/note/vocabulary/word-classes';
import { fitQuantity } from '@/domain/parser/numeric-field';

import { canBindBackward, canBindForward, type Link } from './link-rules';

const MAX_GAP_TERM_COUNT = 7;

const BASE_SCORE = 20;
const IN_RANGE_BONUS = 8;
const GAP_WORD_PENALTY = 2;
const COUNTED_NOUN_PENALTY = 2;
const PARTIAL_LABEL_PENALTY = 6;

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
	// "Watered twice" is no amount of water.
	if (
		field.unit &&
		field.unit.symbol !== 'times' &&
		isBareNumber(quantity) &&
		isFrequency(terms, quantityIndex)
	)
		return 0;

	const gap = terms.slice(
		Math.min(labelIndex, quantityIndex) + 1,
		Math.max(labelIndex, quantityIndex),
	);
	if (!(isForward ? canBindForward : canBindBackward)(terms, gap, link)) return 0;
	// Across unknown words, the value must lie within the field's limits and on its scale.
	const { scale = field.definition.max } = quantity.value;
	const isPlausible = fit?.isInRange && (field.definition.max ?? scale) === scale;
	if (
		!isPlausible &&
		gap.some(({ kind, text }) => kind !== 'symbol' && !FUNCTION_WORDS.has(text))
	)
		return 0;

	let score = BASE_SCORE - GAP_WORD_PENALTY * gap.filter(({ kind }) => kind !== 'symbol').length;
	if (fit?.isInRange) score += IN_RANGE_BONUS;
	if (isForward && isBareNumber(quantity) && isPluralNoun(terms[quantityIndex + 1]))
		score -= COUNTED_NOUN_PENALTY;
	if (label.value.isPartial) score -= PARTIAL_LABEL_PENALTY;
	// A tie goes to the usual direction: "dose 18", but "18 in".
	return isForward === label.value.isFunctionWord ? score : score + 1;
}
