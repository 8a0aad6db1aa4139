import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { getDecimalSeparator } from '@/domain/parser/readers/locale-conventions';
import type { EntryForm } from '@/hooks/entry-editor/use-entry-form';
import { useFormatter } from '@/hooks/use-formatter';

import { describeDraftError } from './editor-messages';

const DIGITS = ['1', '2', '3', '4', '5', '6', '7', '8', '9', '0'];
const MAX_KEY_FONT_SCALE = 1.4;

interface KeyRowProps {
	readonly characters: readonly string[];
	readonly onKeyPress: (character: string) => void;
}

/** Keys as wide as those of the system keyboard, which they sit on. */
function KeyRow({ characters, onKeyPress }: KeyRowProps): ReactNode {
	return (
		<View className="flex-row">
			{characters.map((character) => (
				<Touchable
					key={character}
					onPress={() => onKeyPress(character)}
					className="flex-1 p-0.5"
				>
					<View className="min-h-10 items-center justify-center rounded-xl bg-default">
						<Text variant="heading" maxFontSizeMultiplier={MAX_KEY_FONT_SCALE}>
							{character}
						</Text>
					</View>
				</Touchable>
			))}
		</View>
	);
}

interface EditorFooterProps extends Pick<KeyRowProps, 'onKeyPress'> {
	readonly form: EntryForm;
	/** The save button. */
	readonly children: ReactNode;
}

/** Holds the save button, the reason why saving is blocked, and the note's digits and separators. */
export function EditorFooter({ form, onKeyPress, children }: EditorFooterProps): ReactNode {
	const formatter = useFormatter();
	const hasKeys = form.activeInput.kind === 'note';
	const separators = [getDecimalSeparator(formatter.locale), ':', '/', '-'];
	const [error] = form.visibleErrors;
	return (
		<>
			{error && (
				<Notice icon={CircleAlert} isError>
					{describeDraftError(formatter, error)}
				</Notice>
			)}
			<View className={hasKeys ? '-mx-2.5 gap-0.5' : undefined}>
				{hasKeys && <KeyRow characters={DIGITS} onKeyPress={onKeyPress} />}
				<View className="flex-row items-center gap-1.5">
					{hasKeys && (
						<View className="w-[40%]">
							<KeyRow characters={separators} onKeyPress={onKeyPress} />
						</View>
					)}
					<View className="flex-1">{children}</View>
				</View>
			</View>
		</>
	);
}
