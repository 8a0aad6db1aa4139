import { LABEL_SEPARATORS, LINKING_WORDS } from '@/domain/parser/languages/english';
import type { NoteField } from '@/domain/parser/note/note-field';
import { getLabelledField, getTypedNumber, skipTerms, type Term } from '@/domain/parser/note/term';
import { getText } from '@/domain/parser/readers/tokenize-text';
import { createWordSet } from '@/domain/parser/readers/word-set';

import { createNotationLink, type Mention } from './mention';

const LIST_SEPARATORS = createWordSet('/ , and &');
const DISTRIBUTIVE_WORDS = createWordSet('both all each');
const GAP_WORDS = createWordSet('on', LABEL_SEPARATORS, LINKING_WORDS, DISTRIBUTIVE_WORDS);

/** Returns the fields of the label list ("yield/dose") nearest to `index` in the direction `step`, in text order. */
function listLabelledFields(terms: readonly Term[], index: number, step: 1 | -1): NoteField[] {
	let labelIndex = skipTerms(
		terms,
		index + step,
		step,
		({ kind, text }) => kind !== 'label' && GAP_WORDS.has(text),
	);
	const fields: NoteField[] = [];
	for (
		let field = getLabelledField(terms[labelIndex]);
		field;
		field = getLabelledField(terms[labelIndex])
	) {
		if (
			terms[labelIndex + step]?.kind === 'quantity' &&
			getText(terms, labelIndex - step) === ','
		)
			break;
		fields.push(field);
		if (!LIST_SEPARATORS.has(getText(terms, labelIndex + step))) break;
		labelIndex += 2 * step;
	}
	return step === 1 ? fields : fields.reverse();
}

/**
 * Pairs a list of labels with as many values ("yield/dose 40/18"), or repeats one value for each
 * label ("ammonia and nitrite both 0").
 */
export function linkLabelLists(mentions: readonly Mention[], terms: readonly Term[]): Mention[] {
	return mentions.flatMap((mention, mentionIndex) => {
		const { index } = mention;
		const isDistributed = [-2, -1, 1].some((offset) =>
			DISTRIBUTIVE_WORDS.has(getText(terms, index + offset)),
		);
		let fields = listLabelledFields(terms, index, -1);
		if (fields.length < 2 && isDistributed) fields = listLabelledFields(terms, index, 1);
		if (fields.length < 2) return mention;

		const values = mentions.slice(mentionIndex, mentionIndex + fields.length);
		// The comma of "forgot the time, grind 12, 18 g" ends a clause.
		const isPaired = getText(terms, index - 2) !== ',' || fields.length > 2;
		if (
			isPaired &&
			values.length === fields.length &&
			values.slice(1).every(({ joint }) => joint)
		) {
			values.forEach((value, valueIndex) => {
				value.links = fields.slice(valueIndex, valueIndex + 1).map(createNotationLink);
			});
			return mention;
		}
		if (!isDistributed && getTypedNumber(mention.term) !== 0) return mention;
		return fields.map((field) => ({
			...mention,
			// "Each" distributes this value, and is no cue against it.
			cues: mention.cues.filter((cue) => cue !== 'change'),
			links: [createNotationLink(field)],
		}));
	});
}
