import { sum } from 'd3-array';

import { interpretTerms } from '@/domain/parser/note/interpret-terms';
import type { NoteContext } from '@/domain/parser/note/note-context';
import { readTerms } from '@/domain/parser/note/read/read-terms';
import type { Note } from '@/domain/parser/note/read-note';
import type { Feature } from '@/domain/parser/note/score/feature-weights';
import { isUnusual, measureLikelihood } from '@/domain/parser/note/score/measure-likelihood';
import { isContentWord } from '@/domain/parser/note/term';

/** Points for each occurrence in the note, as read for one topic. */
const TOPIC_WEIGHTS = {
	value: 30,
	valueWithUnit: 25,
	/** Per unit of the values' log-likelihood. */
	usualValue: 30,
	unusualValue: -50,
	/** A value in a notation such as "3x8". */
	impliedLabel: 25,
	usualField: 15,
	missingUsualField: -25,
	label: 60,
	name: 75,
	topicName: 25,
	keyword: 30,
	earlierNoteWord: 20,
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
	// The values and names of several entries contradict each other, and still tell the topic.
	const {
		terms,
		bestCandidates: candidates,
		matches,
	} = interpretTerms(readTerms(note, context), note, context);
	const countValues = (feature: Feature): number =>
		candidates.filter(({ features }) => features.includes(feature)).length;
	const usualFieldCount = candidates.filter(({ field }) => field.isUsuallyFilled).length;
	const counts: Record<TopicFeature, number> = {
		value: candidates.length,
		valueWithUnit: countValues('unit'),
		usualValue: sum(candidates, ({ value, field }) =>
			Math.max(measureLikelihood(value, field), 0),
		),
		unusualValue: candidates.filter(isUnusual).length,
		impliedLabel: countValues('impliedLabel'),
		usualField: usualFieldCount,
		missingUsualField:
			numericFields.filter((field) => field.isUsuallyFilled).length - usualFieldCount,
		label: terms.filter(
			(term) => term.kind === 'label' && !term.value.isPartial && !term.value.isFunctionWord,
		).length,
		name: Math.max(
			nameIndexes.filter(({ field }) => matches.some(({ fieldId }) => fieldId === field.id))
				.length,
			terms.filter(({ kind }) => kind === 'name').length,
		),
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
