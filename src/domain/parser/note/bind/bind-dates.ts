import { formatISO } from 'date-fns/formatISO';

import type { Assignments } from '@/domain/parser/note/assignments';
import { hasLabelIn, type NoteContext } from '@/domain/parser/note/note-context';
import { type DateTerm, isClauseBoundary, type Term } from '@/domain/parser/note/term';
import { ENTRY_DATE_LABELS } from '@/domain/parser/note/vocabulary/field-labels';
import { CONJUNCTIONS } from '@/domain/parser/note/vocabulary/word-classes';
import { getText } from '@/domain/parser/readers/tokenize-text';
import { createWordSet } from '@/domain/parser/readers/word-set';
import type { FieldDef } from '@tare/protocol/field';

/** In terms: "sowed the tomatoes on 3 May". */
const MAX_LABEL_DISTANCE = 4;
/** Words before a date on which something else happened or will happen. */
const OTHER_DATE_PREFIXES = createWordSet(
	'since until till than from to by before after like for as',
);

function getDateField(term: Term | undefined): FieldDef | undefined {
	return term?.kind === 'label' && term.value.field.type === 'date'
		? term.value.field
		: undefined;
}

function findLabelledField(terms: readonly Term[], dateIndex: number): FieldDef | undefined {
	for (let index = dateIndex - 1; index >= dateIndex - MAX_LABEL_DISTANCE; index -= 1) {
		const term = terms[index];
		if (
			isClauseBoundary(term) ||
			term?.kind === 'date' ||
			CONJUNCTIONS.has(getText(terms, index))
		)
			break;
		const field = getDateField(term);
		if (field) return field;
	}
	const hasOwnDate = terms
		.slice(dateIndex + 2, dateIndex + 4)
		.some(({ kind }) => kind === 'date');
	return hasOwnDate ? undefined : getDateField(terms[dateIndex + 1]);
}

function assignDate(field: FieldDef, term: DateTerm, assignments: Assignments): void {
	assignments.assignValue(field, formatISO(term.value, { representation: 'date' }), term);
}

/** Assigns labelled dates. A date without a label only fills a field that is simply called "Date". */
export function bindDates(
	terms: readonly Term[],
	context: NoteContext,
	assignments: Assignments,
): void {
	const entryDateField = context.fields.find(
		(field) => field.type === 'date' && hasLabelIn(field, ENTRY_DATE_LABELS),
	);
	const unlabelledDates: DateTerm[] = [];
	terms.forEach((term, index) => {
		if (term.kind !== 'date') return;
		const field = findLabelledField(terms, index);
		if (field) assignDate(field, term, assignments);
		else if (!OTHER_DATE_PREFIXES.has(getText(terms, index - 1))) unlabelledDates.push(term);
	});
	if (entryDateField && unlabelledDates[0])
		assignDate(entryDateField, unlabelledDates[0], assignments);
}
