import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from 'tailwind-variants';

import { useTopicPalette } from '@/components/topic/topic-palette';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { DraftToken } from '@/domain/topic-editor/formula-draft';
import type { TopicColor } from '@tare/protocol/topic-appearance';

import type { TokenText } from './formula-text';

interface FormulaTokensProps {
	readonly tokens: readonly DraftToken[];
	/** The number of tokens before the cursor. */
	readonly cursorIndex: number;
	readonly color: TopicColor;
	readonly getTokenText: (token: DraftToken) => TokenText;
	readonly onMoveCursor: (cursorIndex: number) => void;
}

/** A formula with its cursor. Pressing a token moves the cursor after it, and then before it. */
export function FormulaTokens({
	tokens,
	cursorIndex,
	color,
	getTokenText,
	onMoveCursor,
}: FormulaTokensProps): ReactNode {
	const { t } = useLingui();
	const { tint } = useTopicPalette(color);

	function renderToken(token: DraftToken, index: number): ReactNode {
		const { text, label = text } = getTokenText(token);
		const isOperand = 'fieldId' in token;
		const isBeforeCursor = index + 1 === cursorIndex;
		return (
			<Touchable
				key={index}
				aria-label={
					isBeforeCursor
						? t({
								message: `Move before ${label}`,
								comment: 'Moves the cursor in a formula',
							})
						: t({
								message: `Move after ${label}`,
								comment: 'Moves the cursor in a formula',
							})
				}
				onPress={() => onMoveCursor(isBeforeCursor ? index : index + 1)}
				className="min-h-11 max-w-full min-w-7 items-center justify-center p-0.5"
			>
				<View
					className={cn('max-w-full', isOperand && 'rounded-lg px-2 py-1')}
					style={isOperand && { backgroundColor: tint }}
				>
					<Text variant={isOperand ? 'label' : 'heading'}>{text}</Text>
				</View>
			</Touchable>
		);
	}

	const tokenElements = tokens.map(renderToken);
	return (
		<View
			role="group"
			aria-label={t`Formula`}
			className="min-h-11 flex-row flex-wrap items-center"
		>
			{tokenElements.slice(0, cursorIndex)}
			<View className="h-6 w-0.5 rounded-full bg-foreground" />
			{tokenElements.slice(cursorIndex)}
			{tokens.length === 0 && (
				<Text tone="muted" className="flex-1 pl-1">{t`Tap a field to start`}</Text>
			)}
		</View>
	);
}
