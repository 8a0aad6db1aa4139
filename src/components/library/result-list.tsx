import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import { Keyboard, View } from 'react-native';
import Animated, { useAnimatedScrollHandler } from 'react-native-reanimated';

import { ACTION_BUTTON_CLEARANCE } from '@/components/ui/action-button';
import type { LibraryQuery } from '@/domain/query/library-query';
import type { QueryResult } from '@/domain/query/run-query';

import type { HeaderLayout } from './collapsing-header';

/** FlashList's layout work is linear in `data`, so each view adds this many entries at a time. */
export const PAGE_ENTRY_COUNT = 100;

export const LIST_PADDING = 16;

// The cast restores the item type parameter, which createAnimatedComponent erases.
const AnimatedFlashList = Animated.createAnimatedComponent(FlashList) as typeof FlashList;

export interface ResultViewProps {
	readonly result: QueryResult;
	readonly headerLayout: HeaderLayout;
}

interface ResultListProps<Row> extends Pick<
	FlashListProps<Row>,
	'data' | 'renderItem' | 'keyExtractor' | 'onEndReached'
> {
	/** The list returns to its first row when this changes. */
	readonly query: LibraryQuery;
	readonly headerLayout: HeaderLayout;
	/** Scrolls with the rows, above the first. */
	readonly children?: ReactNode;
}

/** The virtualised list of every Library view. It scrolls under the screen's header. */
export function ResultList<Row>({
	query,
	headerLayout,
	children,
	...listProps
}: ResultListProps<Row>): ReactNode {
	const { height, collapseDistance, scrollOffset } = headerLayout;
	const listRef = useRef<FlashListRef<Row>>(null);
	const handleScroll = useAnimatedScrollHandler((event) => {
		scrollOffset.set(event.contentOffset.y);
	});

	// The header stays collapsed, so that a table's sort control does not move between two taps.
	const scrollToFirstRow = useEffectEvent(() => {
		const list = listRef.current;
		if (!list || list.getAbsoluteLastScrollOffset() <= collapseDistance) return;
		list.scrollToOffset({ offset: collapseDistance, animated: false });
	});
	useEffect(() => scrollToFirstRow(), [query]);
	useEffect(() => () => scrollOffset.set(0), [scrollOffset]);

	return (
		<AnimatedFlashList
			{...listProps}
			ref={listRef}
			testID="library-results"
			onScroll={handleScroll}
			scrollEventThrottle={16}
			onEndReachedThreshold={3}
			maintainVisibleContentPosition={{ disabled: true }}
			onScrollBeginDrag={() => Keyboard.dismiss()}
			keyboardShouldPersistTaps="handled"
			ListHeaderComponent={<View style={{ paddingTop: height }}>{children}</View>}
			contentContainerStyle={{
				paddingHorizontal: LIST_PADDING,
				paddingBottom: ACTION_BUTTON_CLEARANCE,
			}}
		/>
	);
}
