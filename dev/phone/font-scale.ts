import './font-scale.css';

import { Dimensions } from 'react-native';

import { findReactProp } from './find-react-prop';
import { type AnswerStore, subscribeToAnswer } from '../stand-ins/answers';

/** What react-native-web renders for a Text, a nested Text and a TextInput. */
const TEXT_SELECTOR = '#root :is([dir="auto"], [dir="auto"] span, input, textarea)';
const SCALED_ATTRIBUTE = 'data-font-scaled';

/** `length` is a computed value: pixels, or a keyword such as `normal`. */
function scaleLength(length: string, scale: number): string {
	return length.endsWith('px') ? `${parseFloat(length) * scale}px` : length;
}

function shrinkToFit(element: HTMLElement): void {
	const { clientWidth, scrollWidth } = element;
	if (scrollWidth <= clientWidth) return;
	// Both widths are rounded, so one pixel is left spare.
	const fontSize = scaleLength(
		getComputedStyle(element).fontSize,
		(clientWidth - 1) / scrollWidth,
	);
	element.style.setProperty('--scaled-font-size', fontSize);
}

function scaleText(fontScale: number): void {
	const elements = [...document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)];
	for (const element of elements) element.removeAttribute(SCALED_ATTRIBUTE);
	if (fontScale === 1) return;

	// Every size is read before any is written, because a nested Text inherits its size.
	const unscaledTexts = elements.map((element) => {
		const { fontSize, lineHeight } = getComputedStyle(element);
		return { element, fontSize, lineHeight };
	});
	for (const { element, fontSize, lineHeight } of unscaledTexts) {
		const maxScale = findReactProp(element, 'maxFontSizeMultiplier') ?? Infinity;
		const scale = Math.min(fontScale, maxScale);
		element.style.setProperty('--scaled-font-size', scaleLength(fontSize, scale));
		element.style.setProperty('--scaled-line-height', scaleLength(lineHeight, scale));
		element.setAttribute(SCALED_ATTRIBUTE, '');
	}
	for (const element of elements) {
		if (findReactProp(element, 'adjustsFontSizeToFit')) shrinkToFit(element);
	}
}

/** Simulates the phone's text size, which react-native-web lacks, from the `fontScale` answer. */
export function simulateFontScale(answerStore: AnswerStore): void {
	const observer = new MutationObserver(() => scaleText(answerStore.getState().fontScale));

	function applyFontScale(fontScale: number): void {
		observer.disconnect();
		if (fontScale !== 1) {
			observer.observe(document.body, {
				subtree: true,
				childList: true,
				characterData: true,
				attributeFilter: ['class'],
			});
		}
		scaleText(fontScale);
		// react-native-web emits its `change` event on a resize.
		window.visualViewport?.dispatchEvent(new Event('resize'));
	}

	// This listener runs before those of the app, which receive the same object.
	Dimensions.addEventListener('change', (dimensions) => {
		dimensions.window.fontScale = answerStore.getState().fontScale;
	});
	subscribeToAnswer(answerStore, 'fontScale', applyFontScale);
	applyFontScale(answerStore.getState().fontScale);
}
