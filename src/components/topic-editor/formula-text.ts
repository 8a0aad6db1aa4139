import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import type { Formatter } from '@/domain/format/formatter';
import { getDecimalSeparator } from '@/domain/parser/readers/locale-conventions';
import type { DraftToken } from '@/domain/topic-editor/formula-draft';
import type { FieldDef } from '@tare/protocol/field';
import type { Operator } from '@tare/protocol/formula';

import { getFieldTitle } from './field-types';

interface FormulaSymbol {
	readonly text: string;
	readonly label: MessageDescriptor;
}

const SYMBOLS: Readonly<Record<Operator | 'open' | 'close', FormulaSymbol>> = {
	add: { text: '+', label: msg`Plus` },
	subtract: { text: '−', label: msg`Minus` },
	multiply: { text: '×', label: msg({ message: 'Times', context: 'The multiplication sign' }) },
	divide: { text: '÷', label: msg`Divided by` },
	open: { text: '(', label: msg`Open bracket` },
	close: { text: ')', label: msg`Close bracket` },
};

export interface TokenText {
	readonly text: string;
	/** What a screen reader says in place of `text`. */
	readonly label?: string;
}

export function describeToken(
	formatter: Formatter,
	token: DraftToken,
	fields: readonly FieldDef[],
): TokenText {
	switch (token.kind) {
		case 'field':
		case 'change': {
			const field = fields.find(({ id }) => id === token.fieldId);
			const fieldName = field
				? getFieldTitle(formatter, field)
				: formatter.translate(msg`Removed field`);
			return {
				text:
					token.kind === 'change'
						? formatter.translate(msg`Change in ${fieldName}`)
						: fieldName,
			};
		}
		case 'constant':
			return {
				text: token.text.replace('.', getDecimalSeparator(formatter.locale)),
				label: token.text === '.' ? formatter.translate(msg`Decimal point`) : undefined,
			};
		case 'operator':
		case 'open':
		case 'close': {
			const { text, label } =
				SYMBOLS[token.kind === 'operator' ? token.operator : token.kind];
			return { text, label: formatter.translate(label) };
		}
	}
}

/** Returns, for example, "(Yield − 2) ÷ Dose". */
export function joinTokenTexts(texts: readonly string[]): string {
	return texts.join(' ').replaceAll('( ', '(').replaceAll(' )', ')');
}
