import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useThemeColor } from 'heroui-native/hooks';
import { type ComponentType, type ReactNode, type Ref, use } from 'react';
import {
	TextInput as NativeTextInput,
	type TextInputProps as NativeTextInputProps,
} from 'react-native';
import { cn } from 'tailwind-variants';
import { withUniwind } from 'uniwind';

import { useColorScheme } from '@/hooks/use-color-scheme';

import { SheetIdContext } from './sheet-context';

export interface TextInputProps extends NativeTextInputProps {
	readonly ref?: Ref<NativeTextInput>;
}

const SheetTextInput = withUniwind(BottomSheetTextInput) as ComponentType<TextInputProps>;

/** An input with the theme's colours, and no font or decoration of its own. */
export function TextInput({ className, ...inputProps }: TextInputProps): ReactNode {
	const [muted, foreground] = useThemeColor(['muted', 'foreground']);
	const colorScheme = useColorScheme();
	const Input = use(SheetIdContext) === undefined ? NativeTextInput : SheetTextInput;
	return (
		<Input
			placeholderTextColor={muted}
			cursorColor={foreground}
			keyboardAppearance={colorScheme}
			// A line height, which `text-base` sets, misplaces single-line text on iOS.
			className={cn('min-w-0 text-[16px] text-foreground', className)}
			{...inputProps}
		/>
	);
}
