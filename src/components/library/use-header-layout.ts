import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

/** The heights at the default text size, used until the first layout. */
const INITIAL_TITLE_HEIGHT = 84;
const INITIAL_CONTROLS_HEIGHT = 162;

/** Controls that would cover more of the window than this scroll away with the title. */
const MAX_PINNED_FRACTION = 0.26;

/** The geometry that the header shares with the list that scrolls under it. */
export interface HeaderLayout {
	readonly height: number;
	/** The controls leave little space for results, so they scroll away with the title. */
	readonly isWindowShort: boolean;
	/** How far the header moves up before it stays in place. */
	readonly collapseDistance: number;
	readonly scrollOffset: SharedValue<number>;
	readonly setTitleHeight: (height: number) => void;
	readonly setControlsHeight: (height: number) => void;
}

export function useHeaderLayout(initialControlsHeight = INITIAL_CONTROLS_HEIGHT): HeaderLayout {
	const { height: windowHeight } = useWindowDimensions();
	const [titleHeight, setTitleHeight] = useState(INITIAL_TITLE_HEIGHT);
	const [controlsHeight, setControlsHeight] = useState(initialControlsHeight);
	const scrollOffset = useSharedValue(0);
	const height = titleHeight + controlsHeight;
	const isWindowShort = controlsHeight > windowHeight * MAX_PINNED_FRACTION;
	const collapseDistance = isWindowShort ? height : titleHeight;
	return {
		height,
		isWindowShort,
		collapseDistance,
		scrollOffset,
		setTitleHeight,
		setControlsHeight,
	};
}
