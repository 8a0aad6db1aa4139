import type { Formula, FormulaToken } from '@tare/protocol/formula';
import { MAX_FORMULA_TOKEN_COUNT } from '@tare/protocol/limits';

/** A constant is kept as its digits and point, since "2." and "2.0" precede "2.05". */
export type DraftToken =
	| Exclude<FormulaToken, { kind: 'constant' }>
	| { readonly kind: 'constant'; readonly text: string };

export interface FormulaDraft {
	readonly id: string;
	readonly name: string;
	readonly tokens: readonly DraftToken[];
	readonly unitText: string;
}

/** Keeps a constant exact, within `MAX_NUMBER_MAGNITUDE`, and without an exponent as text. */
const CONSTANT_PATTERN = /^\d{1,9}(\.\d{0,6})?$/;

export function createFormulaDraft({ id, name, tokens, unit = '' }: Formula): FormulaDraft {
	const draftTokens = tokens.map((token): DraftToken =>
		token.kind === 'constant' ? { kind: 'constant', text: String(token.value) } : token,
	);
	return { id, name, tokens: draftTokens, unitText: unit };
}

export function resolveFormulaDraft({ id, name, tokens, unitText }: FormulaDraft): Formula {
	const resolvedTokens = tokens.map((token): FormulaToken =>
		token.kind === 'constant' ? { kind: 'constant', value: Number(token.text) } : token,
	);
	return { id, name: name.trim(), tokens: resolvedTokens, unit: unitText.trim() || undefined };
}

/** Appends `token`. A digit or point continues a constant, and an operator replaces an operator. */
export function appendToken(
	tokens: readonly DraftToken[],
	token: DraftToken,
): readonly DraftToken[] {
	const lastToken = tokens.at(-1);
	if (token.kind === 'operator' && lastToken?.kind === 'operator') {
		return [...tokens.slice(0, -1), token];
	}
	if (token.kind !== 'constant') return [...tokens, token];
	if (lastToken?.kind !== 'constant') {
		return [...tokens, { ...token, text: token.text === '.' ? '0.' : token.text }];
	}
	const text = lastToken.text + token.text;
	return CONSTANT_PATTERN.test(text) ? [...tokens.slice(0, -1), { ...token, text }] : tokens;
}

/** Removes the last token, or only the last character of a constant. */
export function removeLastToken(tokens: readonly DraftToken[]): readonly DraftToken[] {
	const lastToken = tokens.at(-1);
	const otherTokens = tokens.slice(0, -1);
	if (lastToken?.kind !== 'constant' || lastToken.text.length === 1) return otherTokens;
	return [...otherTokens, { ...lastToken, text: lastToken.text.slice(0, -1) }];
}

/** Applies `editTokens` to the tokens before `cursorIndex`, unless the formula would get too long. */
export function editBeforeCursor(
	tokens: readonly DraftToken[],
	cursorIndex: number,
	editTokens: (tokens: readonly DraftToken[]) => readonly DraftToken[],
): readonly DraftToken[] {
	const editedTokens = [
		...editTokens(tokens.slice(0, cursorIndex)),
		...tokens.slice(cursorIndex),
	];
	return editedTokens.length > MAX_FORMULA_TOKEN_COUNT ? tokens : editedTokens;
}
