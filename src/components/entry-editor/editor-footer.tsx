import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from 'tailwind-variants';

import { Button, type ButtonProps } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { getDecimalSeparator } from '@/domain/parser/readers/locale-conventions';
import type { EntryForm } from '@/hooks/entry-editor/use-entry-form';
import { useFormatter } from '@/hooks/use-formatter';

import { describeDraftError } from './editor-messages';

const DIGITS = ['1', '2', '3', '4', '5', '6', '7', '8', '9', '0'];
/** Leaves the note room above the keyboard. */
const MAX_FONT_SCALE = 1.4;

interface KeyRowProps {
	readonly characters: readonly string[];
	readonly onKeyPress: (character: string) => void;
}

function KeyRow({ characters, onKeyPress }: KeyRowProps): ReactNode {
	return (
		<View className="flex-row">
			{characters.map((character) => (
				<Touchable
					key={character}
					onPress={() => onKeyPress(character)}
					className="flex-1 p-[3px]"
				>
					<View className="h-11 items-center justify-center rounded-lg bg-default">
						<Text variant="heading" maxFontSizeMultiplier={MAX_FONT_SCALE}>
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
	readonly saveButtonProps: ButtonProps;
}

/**
 * Holds the save button, the reason why saving is blocked, and the note's digits and separators.
 * The digits span the screen, so each is as wide as the system keyboard's key below it.
 */
export function EditorFooter({ form, onKeyPress, saveButtonProps }: EditorFooterProps): ReactNode {
	const formatter = useFormatter();
	const hasKeys = form.activeInput.kind === 'note';
	const separators = [getDecimalSeparator(formatter.locale), ':', '/', '-'];
	const [error] = form.visibleErrors;
	return (
		<>
			{error && (
				<Notice icon={CircleAlert} isError maxFontSizeMultiplier={MAX_FONT_SCALE}>
					{describeDraftError(formatter, error)}
				</Notice>
			)}
			<View className={hasKeys ? '-mx-4 -my-1' : undefined}>
				{hasKeys && <KeyRow characters={DIGITS} onKeyPress={onKeyPress} />}
				<View className="flex-row items-center">
					{hasKeys && (
						<View className="w-1/2 min-w-44">
							<KeyRow characters={separators} onKeyPress={onKeyPress} />
						</View>
					)}
					<Button
						{...saveButtonProps}
						maxFontSizeMultiplier={hasKeys ? MAX_FONT_SCALE : undefined}
						className={cn('flex-1', hasKeys && 'm-[3px] min-h-11 px-2 py-1')}
					/>
				</View>
			</View>
		</>
	);
}
