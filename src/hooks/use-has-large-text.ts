import { useWindowDimensions } from 'react-native';

const MAX_TWO_COLUMN_FONT_SCALE = 1.3;

/** Returns whether the phone's text size is too large for two columns of text. */
export function useHasLargeText(): boolean {
	return useWindowDimensions().fontScale > MAX_TWO_COLUMN_FONT_SCALE;
}
