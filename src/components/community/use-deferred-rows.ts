import { useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

/** Up to this scroll offset, in points, the list counts as being at its top. */
const TOP_TOLERANCE = 24;

interface DeferredRows<Row> {
	readonly shownRows: readonly Row[];
	readonly deferredRowCount: number;
	readonly handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
}

/** Defers rows that are prepended to a scrolled list until it is back at its top, so nothing moves. */
export function useDeferredRows<Row>(
	rows: readonly Row[],
	getKey: (row: Row) => string,
): DeferredRows<Row> {
	const [firstShownKey, setFirstShownKey] = useState<string>();
	const deferredRowCount = Math.max(
		0,
		rows.findIndex((row) => getKey(row) === firstShownKey),
	);
	const shownRows = rows.slice(deferredRowCount);

	function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
		const [firstRow] = shownRows;
		const isScrolled = nativeEvent.contentOffset.y > TOP_TOLERANCE;
		setFirstShownKey(isScrolled && firstRow ? getKey(firstRow) : undefined);
	}

	return { shownRows, deferredRowCount, handleScroll };
}
