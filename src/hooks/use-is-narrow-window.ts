import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WINDOW_WIDTH = 360;

/** Returns whether the window is narrow for the phone's text size, so a row of controls must shrink. */
export function useIsNarrowWindow(): boolean {
	const { width, fontScale } = useWindowDimensions();
	return width / fontScale < MIN_REGULAR_WINDOW_WIDTH;
}
