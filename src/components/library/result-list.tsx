import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import {
	type ReactNode,
	type Ref,
	useEffect,
	useEffectEvent,
	useImperativeHandle,
	useRef,
} from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedScrollHandler } from 'react-native-reanimated';

import { ACTION_BUTTON_CLEARANCE } from '@/components/ui/action-button';
import { ListCell } from '@/components/ui/list-cell';
import type { Entry } from '@/domain/entry';
import type { LibraryQuery } from '@/domain/query/library-query';
import type { QueryResult } from '@/domain/query/run-query';

import type { HeaderLayout } from './use-header-layout';

/** FlashList's layout work is linear in `data`, so each view adds this many entries at a time. */
export const PAGE_ENTRY_COUNT = 100;

export const LIST_PADDING = 16;

// The cast restores the item type parameter, which createAnimatedComponent erases.
const AnimatedFlashList = Animated.createAnimatedComponent(FlashList) as typeof FlashList;

export interface ResultViewProps {
	readonly result: QueryResult;
	readonly headerLayout: HeaderLayout;
	readonly onLongPress: (entry: Entry) => void;
}

export interface ResultListHandle {
	/** Scrolls to the offset at which the header is collapsed and no content is hidden. */
	readonly collapseHeader: () => void;
}

interface ResultListProps<Row> extends Pick<
	FlashListProps<Row>,
	'data' | 'renderItem' | 'keyExtractor' | 'onEndReached'
> {
	readonly ref?: Ref<ResultListHandle>;
	/** The list returns to its first row when this changes. */
	readonly query: LibraryQuery;
	readonly headerLayout: HeaderLayout;
	/** Scrolls with the rows, above the first. */
	readonly children?: ReactNode;
}

/** The virtualised list of every Library view. It scrolls under the screen's header. */
export function ResultList<Row>({
	ref,
	query,
	headerLayout,
	children,
	...listProps
}: ResultListProps<Row>): ReactNode {
	const { height, collapseDistance, scrollOffset } = headerLayout;
	const listRef = useRef<FlashListRef<Row>>(null);
	useScrollToTop(listRef);
	const handleScroll = useAnimatedScrollHandler((event) => {
		scrollOffset.set(event.contentOffset.y);
	});

	function collapseHeader(): void {
		listRef.current?.scrollToOffset({ offset: collapseDistance, animated: false });
	}

	useImperativeHandle(ref, () => ({ collapseHeader }));

	// The header stays collapsed, so that a table's sort control does not move between two taps.
	const scrollToFirstRow = useEffectEvent(() => {
		if (scrollOffset.get() > collapseDistance) collapseHeader();
	});
	useEffect(() => scrollToFirstRow(), [query]);
	useEffect(() => () => scrollOffset.set(0), [scrollOffset]);

	return (
		<AnimatedFlashList
			CellRendererComponent={ListCell}
			{...listProps}
			ref={listRef}
			testID="library-results"
			onScroll={handleScroll}
			scrollEventThrottle={16}
			onEndReachedThreshold={3}
			maintainVisibleContentPosition={{ disabled: true }}
			keyboardDismissMode="on-drag"
			keyboardShouldPersistTaps="handled"
			ListHeaderComponent={<View style={{ paddingTop: height }}>{children}</View>}
			contentContainerStyle={{
				paddingHorizontal: LIST_PADDING,
				paddingBottom: ACTION_BUTTON_CLEARANCE,
			}}
		/>
	);
}
