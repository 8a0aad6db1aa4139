import { Keyboard, TextInput } from 'react-native';

import { findReactProp } from './find-react-prop';

/** What react-native-web renders for a Pressable and for a view with the button role. */
const CONTROL_SELECTOR = '#root [tabindex], #root button';

/** On a phone, pressing a control leaves the focus in the text input. */
function preventFocusChange(event: MouseEvent): void {
	const target = event.target as Element;
	if (target.closest(CONTROL_SELECTOR) && !target.matches('input, textarea'))
		event.preventDefault();
}

/** react-native-web ignores `submitBehavior`, and would insert a line break. */
function blurOnEnter(event: KeyboardEvent): void {
	const { key, target } = event;
	if (key !== 'Enter' || !(target instanceof HTMLTextAreaElement)) return;
	if (findReactProp(target, 'submitBehavior') !== 'blurAndSubmit') return;
	event.preventDefault();
	target.blur();
}

function blurFocusedInput(): void {
	document.querySelector<HTMLElement>('input:focus, textarea:focus')?.blur();
}

/** react-native-web applies `keyboardDismissMode="on-drag"` to a programmatic scroll too. */
function limitDismissalToDrags(): void {
	let isLastInputDrag = false;
	for (const eventType of ['wheel', 'touchmove', 'focusin', 'input', 'click']) {
		const isDrag = eventType === 'wheel' || eventType === 'touchmove';
		document.addEventListener(eventType, () => (isLastInputDrag = isDrag), { capture: true });
	}
	TextInput.State.blurTextInput = () => {
		if (isLastInputDrag) blurFocusedInput();
	};
	Keyboard.dismiss = blurFocusedInput;
}

/** Makes text inputs keep and lose their focus as they do on a phone. */
export function simulateInputFocus(): void {
	document.addEventListener('mousedown', preventFocusChange, { capture: true });
	document.addEventListener('keydown', blurOnEnter, { capture: true });
	limitDismissalToDrags();
}
