import { useLingui } from '@lingui/react/macro';
import Delete from 'lucide-react-native/icons/delete';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from 'tailwind-variants';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { DraftToken } from '@/domain/topic-editor/formula-draft';

import type { TokenText } from './formula-text';

function createDigitKeys(...texts: string[]): DraftToken[] {
	return texts.map((text) => ({ kind: 'constant', text }));
}

/** Five per row. The Delete key takes the rest of the last row. */
const KEY_TOKENS: readonly DraftToken[] = [
	...createDigitKeys('7', '8', '9'),
	{ kind: 'open' },
	{ kind: 'close' },
	...createDigitKeys('4', '5', '6'),
	{ kind: 'operator', operator: 'multiply' },
	{ kind: 'operator', operator: 'divide' },
	...createDigitKeys('1', '2', '3'),
	{ kind: 'operator', operator: 'add' },
	{ kind: 'operator', operator: 'subtract' },
	...createDigitKeys('0', '.'),
];

interface KeypadKeyProps {
	readonly label: string;
	readonly isWide: boolean;
	readonly isDigit?: boolean;
	readonly onPress: () => void;
	readonly children: ReactNode;
}

function KeypadKey({ label, isWide, isDigit, onPress, children }: KeypadKeyProps): ReactNode {
	return (
		<Touchable
			aria-label={label}
			onPress={() => onPress()}
			className={cn('p-0.5', isWide ? 'w-2/5' : 'w-1/5')}
		>
			<View
				className={cn(
					'min-h-11 grow items-center justify-center rounded-xl',
					isDigit ? 'bg-default/50' : 'bg-default',
				)}
			>
				{children}
			</View>
		</Touchable>
	);
}

interface FormulaKeypadProps {
	readonly getTokenText: (token: DraftToken) => TokenText;
	readonly onInsert: (token: DraftToken) => void;
	readonly onDelete: () => void;
}

export function FormulaKeypad({ getTokenText, onInsert, onDelete }: FormulaKeypadProps): ReactNode {
	const { t } = useLingui();
	return (
		<View role="group" aria-label={t`Numbers and signs`} className="-m-0.5 flex-row flex-wrap">
			{KEY_TOKENS.map((token) => {
				const { text, label = text } = getTokenText(token);
				return (
					<KeypadKey
						key={text}
						label={label}
						isWide={text === '0'}
						isDigit={token.kind === 'constant'}
						onPress={() => onInsert(token)}
					>
						<Text variant="heading">{text}</Text>
					</KeypadKey>
				);
			})}
			<KeypadKey isWide label={t`Backspace`} onPress={onDelete}>
				<Icon icon={Delete} />
			</KeypadKey>
		</View>
	);
}
