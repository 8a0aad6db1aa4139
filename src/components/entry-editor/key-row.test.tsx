import 'react-native-gesture-handler/jestSetup';

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { useKeyRollover } from '@/hooks/entry-editor/use-key-rollover';

import { KeyRow } from './key-row';

/** The transitions of a native tap recogniser. Each key has its own, which tracks one pointer. */
const TRANSITIONS_BY_ACTION = {
	down: [[State.UNDETERMINED, State.BEGAN]],
	up: [
		[State.BEGAN, State.ACTIVE],
		[State.ACTIVE, State.END],
	],
	cancel: [[State.BEGAN, State.CANCELLED]],
};

let typedText;

function Keys() {
	const rollover = useKeyRollover(appendCharacter);
	return <KeyRow characters={['2', '5', '8', '.']} rollover={rollover} />;
}

function appendCharacter(character) {
	typedText += character;
}

function emitTouches(touches) {
	for (const touch of touches.split(', ')) {
		const [character, action] = touch.split(' ');
		const { handlerTag } = getByGestureTestId(`key-${character}`);
		for (const [oldState, state] of TRANSITIONS_BY_ACTION[action]) {
			const event = { handlerTag, oldState, state };
			act(() => DeviceEventEmitter.emit('onGestureHandlerStateChange', event));
		}
	}
}

beforeEach(() => {
	typedText = '';
	render(<Keys />);
});

test.each([
	['separate touches', '8 down, 8 up, 2 down, 2 up, . down, . up, 5 down, 5 up'],
	['overlapping touches', '8 down, 2 down, 8 up, . down, 2 up, 5 down, . up, 5 up'],
	['touches that end in reverse order', '8 down, 2 down, 2 up, 8 up, . down, 5 down, 5 up, . up'],
])('types 82.5 from %s', (_description, touches) => {
	emitTouches(touches);

	expect(typedText).toBe('82.5');
});

test('types a repeated key twice', () => {
	emitTouches('8 down, 8 up, 8 down, 8 up');

	expect(typedText).toBe('88');
});

test('types nothing for a touch that becomes a system gesture', () => {
	emitTouches('2 down, 2 cancel, 5 down, 5 up');

	expect(typedText).toBe('5');
});

test('types a key that a screen reader activates', () => {
	fireEvent(screen.getByRole('button', { name: '8' }), 'accessibilityAction');

	expect(typedText).toBe('8');
});
