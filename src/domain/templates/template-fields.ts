import type { FieldDef, FieldType } from '@tare/protocol/field';
import type { Formula, FormulaToken } from '@tare/protocol/formula';
import type { TopicDefinition } from '@tare/protocol/topic-snapshot';

export const TEMPLATE_GROUPS = ['everyday', 'food', 'exercise', 'health', 'home'] as const;

export type TemplateGroup = (typeof TEMPLATE_GROUPS)[number];

/** A starter topic. Its fields use their names as ids until `copyTopicSnapshot` replaces them. */
export interface TopicTemplate extends TopicDefinition {
	/** Identifies the template in every locale. */
	readonly key: string;
	readonly group: TemplateGroup;
	/** A note that fills the template's main fields. */
	readonly exampleNote: string;
}

const TOKEN_BY_SYMBOL = new Map<string, FormulaToken>([
	['+', { kind: 'operator', operator: 'add' }],
	['−', { kind: 'operator', operator: 'subtract' }],
	['×', { kind: 'operator', operator: 'multiply' }],
	['÷', { kind: 'operator', operator: 'divide' }],
	['(', { kind: 'open' }],
	[')', { kind: 'close' }],
]);

/** A constant, an operator's or bracket's symbol, a field's id, or a field's change. */
type FormulaPart = number | string | { readonly changeOf: string };

function createToken(part: FormulaPart): FormulaToken {
	if (typeof part === 'number') return { kind: 'constant', value: part };
	if (typeof part === 'object') return { kind: 'change', fieldId: part.changeOf };
	return TOKEN_BY_SYMBOL.get(part) ?? { kind: 'field', fieldId: part };
}

export function defineField(
	name: string,
	type: FieldType,
	options: Partial<FieldDef> = {},
): FieldDef {
	return { id: name, name, type, required: false, aliases: [], ...options };
}

export function defineFormula(name: string, parts: readonly FormulaPart[], unit?: string): Formula {
	return { id: name, name, tokens: parts.map(createToken), unit };
}
