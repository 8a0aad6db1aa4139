import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from 'tailwind-variants';

import { Button, type ButtonProps } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { getDecimalSeparator } from '@/domain/parser/readers/locale-conventions';
import type { EditorForm } from '@/hooks/entry-editor/use-entry-form';
import { useKeyRollover } from '@/hooks/entry-editor/use-key-rollover';
import { useFormatter } from '@/hooks/use-formatter';
import { useIsNarrowWindow } from '@/hooks/use-is-narrow-window';

import { describeDraftError } from './editor-messages';
import { KeyRow, MAX_KEY_FONT_SCALE } from './key-row';

const DIGITS = ['1', '2', '3', '4', '5', '6', '7', '8', '9', '0'];

interface EditorFooterProps {
	readonly form: EditorForm;
	/** Shown above the keys and the button. */
	readonly notice?: ReactNode;
	readonly onKeyPress: (character: string) => void;
	readonly saveButtonProps: ButtonProps;
}

/**
 * Holds the save button, the reason why saving is blocked, and the note's digits and separators.
 * The digits span the screen, so each is as wide as the system keyboard's key below it.
 */
export function EditorFooter({
	form,
	notice,
	onKeyPress,
	saveButtonProps,
}: EditorFooterProps): ReactNode {
	const formatter = useFormatter();
	const isNarrowWindow = useIsNarrowWindow();
	const rollover = useKeyRollover(onKeyPress);
	const hasKeys = form.activeInput.kind === 'note';
	const separators = [getDecimalSeparator(formatter.locale), ':', '/', '-'];
	const [error] = form.visibleErrors;
	return (
		<>
			{error && (
				<Notice icon={CircleAlert} isError maxFontSizeMultiplier={MAX_KEY_FONT_SCALE}>
					{describeDraftError(formatter, error)}
				</Notice>
			)}
			{notice}
			<View className={hasKeys ? '-mx-4 -my-1' : undefined}>
				{hasKeys && <KeyRow characters={DIGITS} rollover={rollover} />}
				<View className="flex-row items-center">
					{hasKeys && (
						<View className="w-1/2 min-w-44">
							<KeyRow characters={separators} rollover={rollover} />
						</View>
					)}
					<Button
						{...saveButtonProps}
						isCompact={hasKeys && isNarrowWindow}
						maxFontSizeMultiplier={hasKeys ? MAX_KEY_FONT_SCALE : undefined}
						className={cn('flex-1', hasKeys && 'm-[3px] min-h-11 px-2 py-1')}
					/>
				</View>
			</View>
		</>
	);
}
