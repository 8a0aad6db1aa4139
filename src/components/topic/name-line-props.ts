import type { TextProps } from 'react-native';

const MIN_FONT_SCALE = 0.75;

/** Wraps `name` to `maxLineCount` lines. A single word shrinks instead, so that it is not split. */
export function getNameLineProps(name: string, maxLineCount: number): TextProps {
	return /[\s-]/.test(name)
		? { numberOfLines: maxLineCount }
		: { numberOfLines: 1, adjustsFontSizeToFit: true, minimumFontScale: MIN_FONT_SCALE };
}
