import { acceptsNegativeValues } from '@/domain/parser/numeric-field';
import { readClockTime } from '@/domain/parser/readers/read-clock-time';
import { readDate } from '@/domain/parser/readers/read-date';
import { readQuantity } from '@/domain/parser/readers/read-quantity';
import { readUnit } from '@/domain/parser/readers/read-unit';
import { getText, type ReadResult, type Token } from '@/domain/parser/readers/tokenize-text';

import { findIdentifierEnd } from './find-identifier-end';
import type { NoteContext } from './note-context';
import { readLabel } from './read-label';
import { readNoteQuantity } from './read-note-quantity';
import type { NoteLabel, Term } from './term';
import { CLOCK_PREFIXES, DETERMINERS, LABEL_SEPARATORS } from './vocabulary';

interface Position {
	readonly tokens: readonly Token[];
	readonly index: number;
	/** The label directly before `index`, apart from a separator such as ":". */
	readonly precedingLabel: NoteLabel | undefined;
	/** Only symbols and dates precede `index`. */
	readonly isLeading: boolean;
}

function createTerm<Kind extends Term['kind']>(
	kind: Kind,
	{ tokens, index }: Position,
	{ value, nextIndex }: ReadResult<(Term & { kind: Kind })['value']>,
): ReadResult<Term> {
	const firstToken = tokens[index];
	const term = {
		kind,
		value,
		text: nextIndex === index + 1 ? firstToken?.text : '',
		start: firstToken?.start,
		end: tokens[nextIndex - 1]?.end,
		isAttached: firstToken?.isAttached,
	};
	return { value: term as Term, nextIndex };
}

/** An alias such as "in" or "out" is no label in "in the morning", "in 28 s" or "out of". */
function isPreposition({ tokens, index }: Position, context: NoteContext): boolean {
	const word = getText(tokens, index);
	if (word !== 'in' && word !== 'out') return false;
	const nextWord = getText(tokens, index + 1);
	if (DETERMINERS.has(nextWord) || nextWord === 'of') return true;
	return (
		word === 'in' &&
		readQuantity(tokens, index + 1, context)?.value.readings[0]?.unit?.dimension === 'time'
	);
}

function readLabelTerm(position: Position, context: NoteContext): ReadResult<Term> | undefined {
	const label = readLabel(position.tokens, position.index, context.labelIndex);
	if (!label) return undefined;
	if (label.nextIndex === position.index + 1 && isPreposition(position, context))
		return undefined;

	const { field, isPartial, isNegated } = label.value;
	const numericField = context.numericFields.find(({ definition }) => definition === field);
	return createTerm('label', position, {
		value: { field, isPartial, isNegated, numericField },
		nextIndex: label.nextIndex,
	});
}

/** Digits without a four-digit year ("8/10", "10/5/20") are a date only where one is expected. */
function isDateExpected(
	{ tokens, index, precedingLabel, isLeading }: Position,
	nextIndex: number,
	context: NoteContext,
): boolean {
	const parts = tokens.slice(index, nextIndex);
	if (parts.some(({ kind, text }) => kind === 'word' || /^(?:\d{4}|0\d)$/.test(text)))
		return true;
	if (precedingLabel) return precedingLabel.field.type === 'date';
	if (['on', 'am', 'le'].includes(getText(tokens, index - 1))) return true;
	const isScore =
		parts.length === 3 && context.fields.some(({ max }) => String(max) === parts[2]?.text);
	const isFraction = readUnit(tokens, nextIndex, context.findUnits) !== undefined;
	return isLeading && nextIndex < tokens.length && !isScore && !isFraction;
}

function readDateTerm(position: Position, context: NoteContext): ReadResult<Term> | undefined {
	const date = readDate(position.tokens, position.index, context);
	return date && isDateExpected(position, date.nextIndex, context)
		? createTerm('date', position, date)
		: undefined;
}

/** Decides whether "7:40" is a time of day instead of a duration. */
function isClockTimeExpected(
	{ tokens, index, precedingLabel, isLeading }: Position,
	nextIndex: number,
	context: NoteContext,
): boolean {
	if (
		!context.numericFields.some(
			({ unit }) => unit?.dimension === 'time' || unit?.symbol.startsWith('min/'),
		)
	)
		return true;
	if (precedingLabel?.numericField?.unit) return false;
	if (['/', 'per', 'pace', 'min', 'mins'].includes(getText(tokens, nextIndex))) return false;
	if (CLOCK_PREFIXES.has(getText(tokens, index - 1))) return true;
	if (!isLeading || nextIndex !== index + 3) return false;
	const followsDate = index > 0 && tokens[index - 1]?.kind !== 'symbol';
	const precedesValues = tokens[nextIndex] !== undefined && getText(tokens, nextIndex) !== ',';
	return (
		/^0[1-9]/.test(getText(tokens, index)) ||
		(followsDate && precedesValues) ||
		LABEL_SEPARATORS.has(getText(tokens, nextIndex))
	);
}

function readClockTerm(position: Position, context: NoteContext): ReadResult<Term> | undefined {
	const time = readClockTime(position.tokens, position.index);
	if (!time) return undefined;
	const isClockTime =
		time.value.hasSuffix || isClockTimeExpected(position, time.nextIndex, context);
	return isClockTime ? createTerm('clock', position, time) : undefined;
}

/** The "-" of "dose-18" and "18g-36g" is a hyphen, while that of "temp-1" is a minus sign. */
function isHyphen({ tokens, index, precedingLabel }: Position): boolean {
	const token = tokens[index];
	if (token?.text !== '-' || !token.isAttached || ':=(~/,;'.includes(getText(tokens, index - 1)))
		return false;
	if (getText(tokens, index - 1) === '\n') return false;
	return !precedingLabel?.numericField || !acceptsNegativeValues(precedingLabel.numericField);
}

function readQuantityTerm(position: Position, context: NoteContext): ReadResult<Term> | undefined {
	const { tokens, index, precedingLabel } = position;
	if (isHyphen(position)) return undefined;
	const identifierEnd = findIdentifierEnd(tokens, index, precedingLabel !== undefined);
	if (identifierEnd !== undefined)
		return createTerm('ignored', position, { value: undefined, nextIndex: identifierEnd });
	const quantity = readNoteQuantity(tokens, index, precedingLabel?.numericField, context);
	return quantity && createTerm('quantity', position, quantity);
}

function readTerm(position: Position, context: NoteContext): ReadResult<Term> {
	const { tokens, index } = position;
	return (
		readDateTerm(position, context) ??
		readLabelTerm(position, context) ??
		readClockTerm(position, context) ??
		readQuantityTerm(position, context) ??
		createTerm(tokens[index]?.kind === 'word' ? 'word' : 'symbol', position, {
			value: undefined,
			nextIndex: index + 1,
		})
	);
}

/** Groups tokens into dates, labels, clock times, quantities and remaining words and symbols. */
export function readTerms(tokens: readonly Token[], context: NoteContext): Term[] {
	const terms: Term[] = [];
	let precedingLabel: NoteLabel | undefined;
	let isLeading = true;
	let index = 0;
	while (index < tokens.length) {
		const { value: term, nextIndex }: ReadResult<Term> = readTerm(
			{ tokens, index, precedingLabel, isLeading },
			context,
		);
		terms.push(term);
		index = nextIndex;
		isLeading &&= term.kind === 'symbol' || term.kind === 'date';
		if (!LABEL_SEPARATORS.has(term.text))
			precedingLabel = term.kind === 'label' ? term.value : undefined;
	}
	return terms;
}
