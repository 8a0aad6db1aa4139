import { act, renderHook } from '@testing-library/react-native';

import { useDeferredRows } from './use-deferred-rows';

function renderList() {
	const { result, rerender } = renderHook((rows) => useDeferredRows(rows, String), {
		initialProps: [2, 1],
	});
	function scrollTo(y) {
		act(() => result.current.handleScroll({ nativeEvent: { contentOffset: { y } } }));
	}
	return { result, setRows: rerender, scrollTo };
}

test('shows a new row at once while the list is at its top', () => {
	const { result, setRows } = renderList();

	setRows([3, 2, 1]);

	expect(result.current).toMatchObject({ shownRows: [3, 2, 1], deferredRowCount: 0 });
});

test('defers a new row for as long as the list is scrolled', () => {
	const { result, setRows, scrollTo } = renderList();
	scrollTo(300);

	setRows([3, 2, 1]);
	scrollTo(200);

	expect(result.current).toMatchObject({ shownRows: [2, 1], deferredRowCount: 1 });
});

test('shows a deferred row when the list is back at its top', () => {
	const { result, setRows, scrollTo } = renderList();
	scrollTo(300);
	setRows([3, 2, 1]);

	scrollTo(0);

	expect(result.current.shownRows).toEqual([3, 2, 1]);
});

test('shows every row after the first shown one is removed', () => {
	const { result, setRows, scrollTo } = renderList();
	scrollTo(300);

	setRows([3, 1]);

	expect(result.current.shownRows).toEqual([3, 1]);
});
