import type { DraftToken } from '@/domain/topic-editor/formula-draft';
import type { FieldDef } from '@tare/protocol/field';
import type { Operator } from '@tare/protocol/formula';

import { getFieldTitle } from './field-types';

const SYMBOLS: Readonly<Record<Operator | 'open' | 'close', { text: string; label: string }>> = {
	add: { text: '+', label: 'Plus' },
	subtract: { text: '−', label: 'Minus' },
	multiply: { text: '×', label: 'Times' },
	divide: { text: '÷', label: 'Divided by' },
	open: { text: '(', label: 'Open bracket' },
	close: { text: ')', label: 'Close bracket' },
};

export interface TokenText {
	readonly text: string;
	/** What a screen reader says in place of `text`. */
	readonly label?: string;
}

export function describeToken(
	token: DraftToken,
	fields: readonly FieldDef[],
	decimalSeparator: string,
): TokenText {
	switch (token.kind) {
		case 'field':
		case 'change': {
			const field = fields.find(({ id }) => id === token.fieldId);
			const title = field ? getFieldTitle(field) : 'Removed field';
			return { text: token.kind === 'change' ? `Change in ${title}` : title };
		}
		case 'constant':
			return {
				text: token.text.replace('.', decimalSeparator),
				label: token.text === '.' ? 'Decimal point' : undefined,
			};
		case 'operator':
			return SYMBOLS[token.operator];
		case 'open':
		case 'close':
			return SYMBOLS[token.kind];
	}
}

/** Returns, for example, "(Yield − 2) ÷ Dose". */
export function joinTokenTexts(texts: readonly string[]): string {
	return texts.join(' ').replaceAll('( ', '(').replaceAll(' )', ')');
}
