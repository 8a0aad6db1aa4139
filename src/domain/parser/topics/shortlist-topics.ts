import type { NoteContext } from '@/domain/parser/note/note-context';
import type { NoteField } from '@/domain/parser/note/note-field';
import type { Note } from '@/domain/parser/note/read-note';
import type { QuantityOptions, Reading } from '@/domain/parser/readers/quantity';
import { readQuantity } from '@/domain/parser/readers/read-quantity';
import { createUnitLookup } from '@/domain/parser/readers/read-unit';
import { convertBetweenUnits } from '@/domain/units/convert-value';

interface TopicContext {
	readonly context: NoteContext;
	/** The fraction of the topic's name that the note has. */
	readonly nameFraction: number;
}

const SHORTLIST_LENGTH = 4;
/** A value up to this factor outside the usual range still counts. */
const RANGE_FACTOR = 1.3;
/** A value counts twice in a range whose bounds differ by less than this factor. */
const NARROW_RANGE_FACTOR = 3;

/** Returns the readings of each quantity, read without any topic's labels. */
function listReadings(
	{ englishTokens: tokens }: Note,
	options: QuantityOptions,
): (readonly Reading[])[] {
	let endIndex = 0;
	return tokens.flatMap((token, index) => {
		const quantity =
			token.kind !== 'symbol' && index >= endIndex && readQuantity(tokens, index, options);
		if (!quantity) return [];
		endIndex = quantity.nextIndex;
		return [quantity.value.readings];
	});
}

function scoreReading({ value, unit }: Reading, field: NoteField): number {
	if (unit && unit.dimension !== field.unit?.dimension) return 0;
	const { usualRange } = field;
	const fieldValue = unit && field.unit ? convertBetweenUnits(value, unit, field.unit) : value;
	const isUsual =
		usualRange !== undefined &&
		fieldValue >= usualRange[0] / RANGE_FACTOR &&
		fieldValue <= usualRange[1] * RANGE_FACTOR;
	const rangeScore = isUsual
		? 1 + Number(usualRange[1] < NARROW_RANGE_FACTOR * usualRange[0])
		: 0;
	const fieldScore =
		isUsual || !usualRange ? Number(field.index === 0) + 2 * Number(field.isUsuallyFilled) : 0;
	return (unit ? 1 : 0) + rangeScore + fieldScore;
}

/** Estimates how well a note suits a topic from its words and magnitudes, without parsing it. */
function estimateScore(
	{ context, nameFraction }: TopicContext,
	stems: readonly string[],
	readingLists: readonly (readonly Reading[])[],
): number {
	let score =
		4 * stems.filter((stem) => context.vocabularyStems.has(stem)).length +
		5 * nameFraction -
		context.numericFields.filter((field) => field.isUsuallyFilled).length;
	const filledFields: NoteField[] = [];
	for (const readings of readingLists) {
		let best: { field?: NoteField; score: number } = { score: 0 };
		for (const field of context.numericFields) {
			for (const reading of readings) {
				const readingScore = scoreReading(reading, field);
				if (readingScore > best.score && !filledFields.includes(field))
					best = { field, score: readingScore };
			}
		}
		if (best.field) filledFields.push(best.field);
		score += best.score;
	}
	return score;
}

/** Returns the few `topics` that are worth parsing the note for. */
export function shortlistTopics<Topic extends TopicContext>(
	topics: readonly Topic[],
	note: Note,
	stems: readonly string[],
): readonly Topic[] {
	const context = topics[0]?.context;
	if (!context || topics.length <= SHORTLIST_LENGTH) return topics;
	const readingLists = listReadings(note, {
		decimalSeparator: context.decimalSeparator,
		findUnits: createUnitLookup([], context.locale),
	});
	return topics
		.map((topic) => ({ topic, score: estimateScore(topic, stems, readingLists) }))
		.sort((first, second) => second.score - first.score)
		.slice(0, SHORTLIST_LENGTH)
		.map(({ topic }) => topic);
}
