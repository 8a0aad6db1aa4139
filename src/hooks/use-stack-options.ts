import { useThemeColor } from 'heroui-native/hooks';

interface StackOptions {
	readonly headerShown: boolean;
	readonly contentStyle: { readonly backgroundColor: string };
}

export function useStackOptions(): StackOptions {
	return { headerShown: false, contentStyle: { backgroundColor: useThemeColor('background') } };
}
