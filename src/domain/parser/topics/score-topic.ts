import { interpretTerms } from '@/domain/parser/note/interpret-terms';
import type { NoteContext } from '@/domain/parser/note/note-context';
import { hasNarrowRange, isUsuallyFilled } from '@/domain/parser/note/note-field';
import { readTerms } from '@/domain/parser/note/read/read-terms';
import type { Note } from '@/domain/parser/note/read-note';
import type { Feature } from '@/domain/parser/note/score/feature-weights';
import { isUnusual } from '@/domain/parser/note/score/value-features';
import { isContentWord } from '@/domain/parser/note/term';

/** Points for each occurrence in the note, as read for one topic. */
const TOPIC_WEIGHTS = {
	value: 15,
	valueWithUnit: 10,
	usualValue: 15,
	valueInNarrowRange: 20,
	unusualValue: -35,
	/** A value in a notation such as "3x8". */
	impliedLabel: 20,
	usualField: 10,
	missingUsualField: -10,
	label: 35,
	name: 45,
	topicName: 35,
	keyword: 25,
	earlierNoteWord: 10,
};

type TopicFeature = keyof typeof TOPIC_WEIGHTS;

/** Parses `note` for one topic, and returns how well it suits it. `stems` are those of its words. */
export function scoreTopic(
	note: Note,
	stems: readonly string[],
	nameFraction: number,
	context: NoteContext,
): number {
	const { numericFields, nameIndexes, keywordStems, profile } = context;
	const { terms, candidates, matches } = interpretTerms(readTerms(note, context), note, context);
	const countValues = (...features: readonly Feature[]): number =>
		candidates.filter((candidate) =>
			features.some((feature) => candidate.features.includes(feature)),
		).length;
	const usualFieldCount = candidates.filter(({ field }) => isUsuallyFilled(field)).length;
	const counts: Record<TopicFeature, number> = {
		value: candidates.length,
		valueWithUnit: countValues('sameUnit', 'convertedUnit', 'colonDuration', 'scale'),
		usualValue: countValues('usualValue'),
		valueInNarrowRange: candidates.filter(
			({ field, features }) => features.includes('usualValue') && hasNarrowRange(field),
		).length,
		unusualValue: candidates.filter(isUnusual).length,
		impliedLabel: countValues('impliedLabel'),
		usualField: usualFieldCount,
		missingUsualField: numericFields.filter(isUsuallyFilled).length - usualFieldCount,
		label: terms.filter(
			(term) => term.kind === 'label' && !term.value.isPartial && !term.value.isFunctionWord,
		).length,
		name: nameIndexes.filter(({ field }) => matches.some(({ fieldId }) => fieldId === field.id))
			.length,
		topicName: nameFraction,
		keyword: Number(stems.some((stem) => keywordStems.has(stem))),
		earlierNoteWord: note.tokens.filter(
			(token) => isContentWord(token) && profile?.noteWords.has(token.text),
		).length,
	};
	return (Object.keys(counts) as TopicFeature[]).reduce(
		(sum, feature) => sum + counts[feature] * TOPIC_WEIGHTS[feature],
		0,
	);
}
