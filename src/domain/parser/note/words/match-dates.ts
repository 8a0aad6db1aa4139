import { formatISO } from 'date-fns/formatISO';

import { OTHER_TIME_PREFIXES } from '@/domain/parser/languages/english';
import type { Match } from '@/domain/parser/note/findings';
import type { NoteContext } from '@/domain/parser/note/note-context';
import { listRoles } from '@/domain/parser/note/note-field';
import { isClauseBoundary, type Term } from '@/domain/parser/note/term';
import { getText } from '@/domain/parser/readers/tokenize-text';
import type { FieldDef } from '@tare/protocol/field';

import { findPlanWord } from './assertion';

/** In terms: "sowed the tomatoes on 3 May". */
const MAX_LABEL_DISTANCE = 4;

function getDateField(term: Term | undefined): FieldDef | undefined {
	return term?.kind === 'label' && term.value.field.type === 'date'
		? term.value.field
		: undefined;
}

function findLabelledField(terms: readonly Term[], dateIndex: number): FieldDef | undefined {
	for (let index = dateIndex - 1; index >= dateIndex - MAX_LABEL_DISTANCE; index -= 1) {
		const term = terms[index];
		if (isClauseBoundary(term) || term?.kind === 'date') break;
		const field = getDateField(term);
		if (field) return field;
	}
	const hasOwnDate = terms
		.slice(dateIndex + 2, dateIndex + 4)
		.some(({ kind }) => kind === 'date');
	return hasOwnDate ? undefined : getDateField(terms[dateIndex + 1]);
}

/** Returns labelled dates first. A date without a label only fills a field that is simply called "Date". */
export function matchDates(terms: readonly Term[], { fields, language }: NoteContext): Match[] {
	const entryDateField = fields.find(
		(field) => field.type === 'date' && listRoles(field, language).includes('entryDate'),
	);
	const labelledMatches: Match[] = [];
	const unlabelledMatches: Match[] = [];
	terms.forEach((term, index) => {
		if (term.kind !== 'date' || term.text === 'tomorrow' || findPlanWord(terms, index)) return;
		const { start, end } = term;
		const value = formatISO(term.value, { representation: 'date' });
		const field = findLabelledField(terms, index);
		if (field) labelledMatches.push({ fieldId: field.id, value, start, end });
		else if (entryDateField && !OTHER_TIME_PREFIXES.has(getText(terms, index - 1)))
			unlabelledMatches.push({ fieldId: entryDateField.id, value, start, end });
	});
	return labelledMatches.concat(unlabelledMatches);
}
