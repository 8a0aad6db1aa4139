import type { FieldDef } from '@tare/protocol/field';

import { interpretTerms } from './note/interpret-terms';
import { stemWord } from './note/labels/word-variants';
import { getNoteContext } from './note/note-context';
import { readTerms } from './note/read/read-terms';
import { type Note, readNote } from './note/read-note';
import { isUsuallyFilled } from './note/score/list-candidates';
import { isUnusual } from './note/score/value-features';
import { isContentWord } from './note/term';
import type { ParseOptions } from './parse-result';
import type { Token } from './readers/tokenize-text';
import type { TopicProfile } from './topic-profile';

interface TopicCandidate {
	readonly id: string;
	readonly name: string;
	readonly fields: readonly FieldDef[];
	readonly profile?: TopicProfile;
}

/** Points for each occurrence. */
const TOPIC_WEIGHTS = {
	value: 2,
	labelledValue: 2,
	valueWithUnit: 1,
	usualValue: 2,
	unusualValue: -4,
	usualField: 1.5,
	missingUsualField: -0.5,
	learnedWord: 1,
	name: 4,
	otherLabel: 1,
	topicWord: 5,
	keyword: 2.5,
	earlierNoteWord: 0.5,
};
const MIN_TOPIC_SCORE = 3;
const MIN_TOPIC_MARGIN = 1.5;
/** The start of a note tells its topic. The limit bounds the work per keystroke. */
const MAX_TEXT_LENGTH = 200;

type TopicFeature = keyof typeof TOPIC_WEIGHTS;

function listStems(tokens: readonly Token[]): string[] {
	return tokens.filter(isContentWord).map(({ text }) => stemWord(text).stem);
}

function countFeatures(
	note: Note,
	stems: readonly string[],
	{ name, fields, profile }: TopicCandidate,
	options: ParseOptions,
): Record<TopicFeature, number> {
	const context = getNoteContext(fields, { ...options, profile });
	const { terms, candidates, matches } = interpretTerms(readTerms(note, context), note, context);
	const countValues = (...features: readonly string[]): number =>
		candidates.filter((candidate) =>
			candidate.features.some((feature) => features.includes(feature)),
		).length;
	const nameStems = listStems(readNote(name, context.language).englishTokens);
	return {
		value: candidates.length,
		labelledValue: candidates.filter(
			({ isLabelled, features }) => isLabelled && !features.includes('partialLabel'),
		).length,
		valueWithUnit: countValues('sameUnit', 'convertedUnit', 'scale'),
		usualValue: countValues('usualValue'),
		unusualValue: candidates.filter(isUnusual).length,
		missingUsualField: context.numericFields.filter(
			(field) =>
				isUsuallyFilled(field) &&
				!candidates.some((candidate) => candidate.field === field),
		).length,
		usualField: candidates.filter(({ field }) => isUsuallyFilled(field)).length,
		learnedWord: countValues('learnedWord'),
		name: matches.filter(({ fieldId }) =>
			context.nameIndexes.some(({ field }) => field.id === fieldId),
		).length,
		otherLabel: terms.filter(
			(term) => term.kind === 'label' && !term.value.isPartial && !term.value.isFunctionWord,
		).length,
		topicWord:
			Number(nameStems.length > 0 && stems.includes(nameStems[0] ?? '')) *
			(nameStems.every((stem) => stems.includes(stem)) ? 1 : 0.6),
		keyword: Number(stems.some((stem) => context.keywordStems.has(stem))),
		earlierNoteWord: note.tokens.filter(
			(token) =>
				isContentWord(token) && token.text.length > 2 && profile?.noteWords.has(token.text),
		).length,
	};
}

/** Returns the id of the topic that `text` suits best, or undefined if none or several suit it. */
export function detectTopic(
	text: string,
	topics: readonly TopicCandidate[],
	options: ParseOptions,
): string | undefined {
	const note = readNote(text.slice(0, MAX_TEXT_LENGTH), options.language ?? options.locale);
	const stems = listStems(note.englishTokens);
	const [best, second] = topics
		.map((topic) => {
			const counts = countFeatures(note, stems, topic, options);
			const features = Object.keys(counts) as TopicFeature[];
			return {
				id: topic.id,
				score: features.reduce(
					(sum, feature) => sum + counts[feature] * TOPIC_WEIGHTS[feature],
					0,
				),
			};
		})
		.sort((first, other) => other.score - first.score);
	if (!best || best.score < MIN_TOPIC_SCORE) return undefined;
	return best.score - (second?.score ?? 0) >= MIN_TOPIC_MARGIN ? best.id : undefined;
}
