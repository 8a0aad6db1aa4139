import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { cn } from 'tailwind-variants';

import { Pill, PillRow } from '@/components/ui/pill';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { getVisibleFields, isNumericField } from '@/domain/columns';
import type { Entry } from '@/domain/entry';
import { createFormulaColumn, validateFormula } from '@/domain/formulas/formula-column';
import {
	appendToken,
	type DraftToken,
	editBeforeCursor,
	type FormulaDraft,
	removeLastToken,
	resolveFormulaDraft,
} from '@/domain/topic-editor/formula-draft';
import type { TopicForm } from '@/hooks/topics/use-topic-form';
import { useFormatter } from '@/hooks/use-formatter';

import { FormulaKeypad } from './formula-keypad';
import { FormulaResult } from './formula-result';
import type { TokenText } from './formula-text';
import { FormulaTokens } from './formula-tokens';
import { RemoveFieldButton } from './remove-field-button';
import { findErrorMessage, getErrorMessage, hasInputError } from './topic-error-messages';

interface FormulaEditorProps {
	readonly form: TopicForm;
	readonly draft: FormulaDraft;
	readonly recentEntries: readonly Entry[];
	readonly getTokenText: (token: DraftToken) => TokenText;
	readonly onChange: (changes: Partial<FormulaDraft>) => void;
	readonly onRemove: () => void;
}

export function FormulaEditor({
	form: { topic, errors },
	draft,
	recentEntries,
	getTokenText,
	onChange,
	onRemove,
}: FormulaEditorProps): ReactNode {
	const { t } = useLingui();
	const formatter = useFormatter();
	const { id, tokens } = draft;
	// Counted from the end, which no edit at the cursor changes.
	const [trailingTokenCount, setTrailingTokenCount] = useState(0);
	const cursorIndex = tokens.length - trailingTokenCount;
	const formula = resolveFormulaDraft(draft);
	const column = createFormulaColumn(formula, topic.fields);
	const errorCode = validateFormula(formula, topic.fields);
	const isErrorShown = hasInputError(errors, 'formula', id);
	const numericFields = getVisibleFields(topic).filter(isNumericField);

	function editFormula(
		editTokens: (tokens: readonly DraftToken[]) => readonly DraftToken[],
	): void {
		Keyboard.dismiss();
		onChange({ tokens: editBeforeCursor(tokens, cursorIndex, editTokens) });
	}

	function insertToken(token: DraftToken): void {
		editFormula((leadingTokens) => appendToken(leadingTokens, token));
	}

	function renderOperands(kind: 'field' | 'change'): ReactNode {
		return (
			<PillRow>
				{numericFields.map((field) => {
					const token = { kind, fieldId: field.id };
					const { text: operandName } = getTokenText(token);
					return (
						<Pill
							key={field.id}
							label={operandName}
							accessibilityLabel={t`Insert ${operandName}`}
							onPress={() => insertToken(token)}
						/>
					);
				})}
			</PillRow>
		);
	}

	return (
		<>
			<TextField
				isOnCard
				label={t`Formula name`}
				placeholder={t`Such as Ratio`}
				value={draft.name}
				autoFocus={draft.name === ''}
				errorMessage={findErrorMessage(formatter, errors, 'name', id)}
				onChangeText={(name) => onChange({ name })}
			/>
			<View
				className={cn(
					'rounded-2xl border px-3 pt-1',
					isErrorShown ? 'border-danger' : 'border-separator',
				)}
			>
				<FormulaTokens
					tokens={tokens}
					cursorIndex={cursorIndex}
					color={topic.color}
					getTokenText={getTokenText}
					onMoveCursor={(index) => setTrailingTokenCount(tokens.length - index)}
				/>
				<View className="mt-1 min-h-20 justify-center border-t border-separator py-2">
					{column && (
						<FormulaResult
							topic={topic}
							column={column}
							tokens={tokens}
							recentEntries={recentEntries}
							getTokenText={getTokenText}
						/>
					)}
					{errorCode && (
						<Text variant="small" tone={isErrorShown ? 'danger' : 'muted'}>
							{errorCode === 'formula-incomplete' && !isErrorShown
								? t`The result appears here.`
								: t(getErrorMessage(errorCode))}
						</Text>
					)}
				</View>
			</View>
			<View className="-my-1">
				{renderOperands('field')}
				{renderOperands('change')}
			</View>
			<FormulaKeypad
				getTokenText={getTokenText}
				onInsert={insertToken}
				onDelete={() => editFormula(removeLastToken)}
			/>
			<TextField
				isOnCard
				label={t`Result’s unit`}
				placeholder={column?.unit ?? t`Automatic`}
				hint={t`Your own unit changes the label, not the number. Durations count in seconds.`}
				value={draft.unitText}
				autoCapitalize="none"
				autoCorrect={false}
				errorMessage={findErrorMessage(formatter, errors, 'unit', id)}
				onChangeText={(unitText) => onChange({ unitText })}
			/>
			<RemoveFieldButton field={draft} onPress={onRemove} />
		</>
	);
}
