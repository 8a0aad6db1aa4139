import type { FieldDef } from '@tare/protocol/field';

import { FUNCTION_WORDS } from './languages/english';
import { stemWord } from './note/labels/word-variants';
import { getNoteContext } from './note/note-context';
import { type Note, readNote } from './note/read-note';
import type { ParseOptions } from './parse-result';
import type { TopicProfile } from './topic-profile';
import { scoreTopic } from './topics/score-topic';
import { shortlistTopics } from './topics/shortlist-topics';

interface TopicCandidate {
	readonly id: string;
	readonly name: string;
	readonly fields: readonly FieldDef[];
	readonly profile?: TopicProfile;
}

const MIN_TOPIC_SCORE = 35;
const MIN_TOPIC_MARGIN = 15;
/** The start of a note tells its topic. The limit bounds the work per keystroke. */
const MAX_TEXT_LENGTH = 200;

function listStems({ englishTokens }: Note): string[] {
	return englishTokens
		.filter(({ kind, text }) => kind === 'word' && text.length > 1 && !FUNCTION_WORDS.has(text))
		.map(({ text }) => stemWord(text).stem);
}

/** Returns the id of the topic that `text` suits best, or undefined if none or several suit it. */
export function detectTopic(
	text: string,
	topics: readonly TopicCandidate[],
	{ locale, language = locale, referenceTime }: ParseOptions,
): string | undefined {
	const note = readNote(text.slice(0, MAX_TEXT_LENGTH), language);
	const stems = listStems(note);
	const topicContexts = topics.map(({ id, name, fields, profile }) => {
		const nameStems = listStems(readNote(name, language));
		const nameFraction =
			nameStems.filter((stem) => stems.includes(stem)).length / Math.max(nameStems.length, 1);
		return {
			id,
			nameFraction,
			context: getNoteContext(fields, { locale, language, referenceTime, profile }),
		};
	});
	const [best, second] = shortlistTopics(topicContexts, note, stems)
		.map(({ id, nameFraction, context }) => ({
			id,
			score: scoreTopic(note, stems, nameFraction, context),
		}))
		.sort((first, other) => other.score - first.score);
	if (!best || best.score < MIN_TOPIC_SCORE) return undefined;
	return best.score - (second?.score ?? 0) >= MIN_TOPIC_MARGIN ? best.id : undefined;
}
