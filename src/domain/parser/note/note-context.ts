import { isNumericField } from '@/domain/columns';
import type { NoteOptions } from '@/domain/parser/parse-result';
import { getDateOrder, getDecimalSeparator } from '@/domain/parser/readers/locale-conventions';
import type { QuantityOptions } from '@/domain/parser/readers/quantity';
import type { DateOptions } from '@/domain/parser/readers/read-date';
import { createUnitLookup } from '@/domain/parser/readers/read-unit';
import { findTemplateHints } from '@/domain/parser/template-hints/template-hints';
import type { FieldDef } from '@tare/protocol/field';

import { indexLabels, type LabelIndex } from './labels/index-labels';
import { indexNames, type NameIndex } from './labels/index-names';
import { stemWord } from './labels/word-variants';
import {
	createNoteField,
	type FieldRole,
	listEnglishLabels,
	type NoteField,
	type TopicKnowledge,
} from './note-field';
import { isContentWord, type Term } from './term';

/** What the stages know about the topic and the locale. */
export interface NoteContext extends QuantityOptions, DateOptions, TopicKnowledge {
	readonly locale: string;
	/** The visible fields, in the topic's order. */
	readonly fields: readonly FieldDef[];
	readonly numericFields: readonly NoteField[];
	readonly labelIndex: LabelIndex;
	readonly nameIndexes: readonly NameIndex[];
	/** The stems of the template's words for the topic's own subject. */
	readonly keywordStems: ReadonlySet<string>;
	/** The stems of all keywords, labels, units and names. */
	readonly vocabularyStems: ReadonlySet<string>;
}

/** A context is needed on every keystroke, and costs more than reading a note does. */
const contextByFields = new WeakMap<readonly FieldDef[], NoteContext>();

function listStems(words: string): string[] {
	return words
		.toLowerCase()
		.split(' ')
		.map((word) => stemWord(word).stem);
}

function createNoteContext(allFields: readonly FieldDef[], options: NoteOptions): NoteContext {
	const { locale, language = locale, profile, referenceTime } = options;
	const fields = allFields.filter(({ isHidden }) => !isHidden);
	const labels = allFields.flatMap((field) => listEnglishLabels(field, language));
	const knowledge = { language, profile, hints: findTemplateHints(new Set(labels)) };
	const numericFields = fields
		.filter(isNumericField)
		.map((field, index) => createNoteField(field, index, knowledge));
	const nameIndexes = indexNames(fields, knowledge);
	const keywords = knowledge.hints?.keywords ?? '';
	const units = fields.flatMap(({ unit }) => unit ?? []);
	return {
		...knowledge,
		locale,
		fields,
		numericFields,
		labelIndex: indexLabels(fields, language),
		nameIndexes,
		keywordStems: new Set(listStems(keywords)),
		vocabularyStems: new Set([
			...listStems([keywords, ...labels, ...units].join(' ')),
			...nameIndexes.flatMap(({ root }) => [...root.children.keys()]),
		]),
		findUnits: createUnitLookup(
			numericFields.flatMap(({ unit }) => unit ?? []),
			locale,
		),
		decimalSeparator: getDecimalSeparator(locale),
		dateOrder: getDateOrder(locale),
		referenceTime,
	};
}

export function getNoteContext(fields: readonly FieldDef[], options: NoteOptions): NoteContext {
	const { locale, language = locale, profile, referenceTime } = options;
	const cachedContext = contextByFields.get(fields);
	if (
		cachedContext?.locale === locale &&
		cachedContext.language === language &&
		cachedContext.profile === profile
	)
		return Number(cachedContext.referenceTime) === Number(referenceTime)
			? cachedContext
			: { ...cachedContext, referenceTime };

	const context = createNoteContext(fields, options);
	contextByFields.set(fields, context);
	return context;
}

export function findFieldByRole(
	{ numericFields }: NoteContext,
	role: FieldRole,
): NoteField | undefined {
	return numericFields.find((field) => field.roles.includes(role));
}

/** Returns whether `term` names something other than the topic's own subject. */
export function isUnknownWord(term: Term | undefined, { keywordStems }: NoteContext): boolean {
	return term !== undefined && isContentWord(term) && !keywordStems.has(stemWord(term.text).stem);
}
