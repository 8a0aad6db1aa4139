import { FlashList } from '@shopify/flash-list';
import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ListCell } from './list-cell';

const RESIZE_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 150 } } };

function buildList(rows, onCommitLayoutEffect) {
	return (
		<FlashList
			data={rows}
			renderItem={({ item }) => <Text>{item}</Text>}
			CellRendererComponent={ListCell}
			onCommitLayoutEffect={onCommitLayoutEffect}
		/>
	);
}

function getCellLayoutHandler(text) {
	let element = screen.getByText(text);
	while (!element.props.onLayout) element = element.parent;
	return element.props.onLayout;
}

beforeEach(() => jest.useFakeTimers());

test('ignores a layout event of a row that has been removed', () => {
	render(buildList(['First', 'Second']));
	const handleLayout = getCellLayoutHandler('Second');

	screen.rerender(buildList(['First']));

	expect(() => handleLayout(RESIZE_EVENT)).not.toThrow();
});

test('lays the list out again when an existing row is resized', () => {
	const onCommitLayoutEffect = jest.fn();
	render(buildList(['First', 'Second'], onCommitLayoutEffect));
	onCommitLayoutEffect.mockClear();

	act(() => getCellLayoutHandler('Second')(RESIZE_EVENT));

	expect(onCommitLayoutEffect).toHaveBeenCalled();
});
