import { DETERMINERS, FUNCTION_WORDS } from '@/domain/parser/languages/english';
import { readLabel } from '@/domain/parser/note/labels/read-label';
import type { NoteContext } from '@/domain/parser/note/note-context';
import { fitQuantity, type NumericField } from '@/domain/parser/numeric-field';
import { HOUR, type Quantity } from '@/domain/parser/readers/quantity';
import { readQuantity } from '@/domain/parser/readers/read-quantity';
import { getText, type ReadResult, type Token } from '@/domain/parser/readers/tokenize-text';

/** Returns whether the "in" at `index` is a preposition, as in "3 in the morning" or "5 in 27:30". */
export function isPreposition(
	tokens: readonly Token[],
	index: number,
	context: NoteContext,
): boolean {
	if (!context.numericFields.some(({ unit }) => unit?.dimension === 'length')) return true;
	const nextToken = tokens[index + 1];
	if (tokens[index]?.isAttached || !nextToken || nextToken.kind === 'symbol') return false;

	const nextQuantity = readQuantity(tokens, index + 1, context);
	if (nextQuantity) {
		const hasInchField = context.numericFields.some(({ unit }) => unit?.symbol === 'in');
		return !hasInchField && nextQuantity.value.readings[0]?.unit?.dimension === 'time';
	}
	if (DETERMINERS.has(nextToken.text)) return true;
	return !FUNCTION_WORDS.has(nextToken.text) && !readLabel(tokens, index + 1, context.labelIndex);
}

/** Returns whether the unit at `unitIndex` is a field's label instead: "150 hr", "60C" for carbs. */
export function isLabelInsteadOfUnit(
	tokens: readonly Token[],
	unitIndex: number,
	quantity: ReadResult<Quantity>,
	precedingField: NumericField | undefined,
	context: NoteContext,
): boolean {
	const label = readLabel(tokens, unitIndex, context.labelIndex);
	const [reading] = quantity.value.readings;
	if (!label || !reading) return false;
	const unitText = getText(tokens, unitIndex);
	// "96 sts" counts stitches, but "30 secs" no sections.
	const isPlural = unitText.endsWith('s') && reading.unit?.dimension !== 'time';
	const precedesNumber =
		!tokens[unitIndex]?.isAttached && tokens[unitIndex + 1]?.kind === 'number';
	if (label.value.isPartial && unitText !== 'in' && !precedesNumber)
		return isPlural && !label.value.field.unit;
	if (quantity.value.notation === 'unit' && label.nextIndex !== quantity.nextIndex)
		return label.nextIndex > quantity.nextIndex;
	if (precedingField && fitQuantity(quantity.value, precedingField)) return false;

	const acceptingFields = context.numericFields.filter((field) =>
		fitQuantity(quantity.value, field),
	);
	// "2 hr" is no heart rate, even in a topic without a duration.
	const isHourCount = unitText === 'hr' && reading.value <= 24;
	// "At 200C" is a temperature, even in a topic without one.
	const isSetting = unitText.length === 1 && getText(tokens, unitIndex - 2) === 'at';
	if (acceptingFields.length === 0 && !isHourCount && !isSetting) return true;
	const hasValueAfter =
		tokens[label.nextIndex]?.kind === 'number' ||
		[':', '~'].includes(getText(tokens, label.nextIndex));
	if (precedingField && hasValueAfter && !tokens[unitIndex]?.isAttached) return true;
	const isOwnUnit = acceptingFields.some(({ definition }) => definition === label.value.field);
	return !isOwnUnit && reading.unit === HOUR && reading.value > 24;
}
