import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Figure } from '@/components/ui/figure';
import { Text } from '@/components/ui/text';
import type { Entry } from '@/domain/entry';
import {
	formatDerivedValue,
	formatValue,
	formatValueText,
	joinValueAndUnit,
} from '@/domain/format/value-format';
import type { FormulaColumn } from '@/domain/formulas/formula-column';
import type { DraftToken } from '@/domain/topic-editor/formula-draft';
import { previewFormula } from '@/domain/topic-editor/formula-preview';
import { useFormatter } from '@/hooks/use-formatter';
import type { TopicSnapshot } from '@tare/protocol/topic-snapshot';

import { joinTokenTexts, type TokenText } from './formula-text';

interface FormulaResultProps {
	readonly topic: TopicSnapshot;
	readonly column: FormulaColumn;
	readonly tokens: readonly DraftToken[];
	readonly recentEntries: readonly Entry[];
	readonly getTokenText: (token: DraftToken) => TokenText;
}

/** The live preview of a valid formula: its result, and the values that gave it. */
export function FormulaResult({
	topic,
	column,
	tokens,
	recentEntries,
	getTokenText,
}: FormulaResultProps): ReactNode {
	const { t } = useLingui();
	const formatter = useFormatter();
	const { values, changes, result, entry } = previewFormula(
		topic,
		column.calculation,
		recentEntries,
	);

	function describeTokenValue(token: DraftToken): string {
		const field = topic.fields.find(({ id }) => 'fieldId' in token && id === token.fieldId);
		if (!field) return getTokenText(token).text;
		return token.kind === 'change'
			? joinValueAndUnit(formatDerivedValue(formatter, field, changes[field.id] ?? 0))
			: formatValueText(formatter, field, values[field.id] ?? 0);
	}

	const operandText = joinTokenTexts(tokens.map(describeTokenValue));
	return (
		<View aria-live="polite">
			{result === undefined ? (
				<Text variant="label">{t`No result, because it divides by zero`}</Text>
			) : (
				<Figure value={formatValue(formatter, column, result)} />
			)}
			<Text variant="caption" tone="muted">
				{entry ? t`From a recent entry: ${operandText}` : t`For example: ${operandText}`}
			</Text>
		</View>
	);
}
