/* Reanimated does not update the `start` style on web, so the Switch thumb never moves. */
[role='switch'][aria-checked='true'] .switch__thumb {
	left: auto !important;
	right: 2px !important;
}
[role='switch'][aria-checked='false'] .switch__thumb {
	left: 2px !important;
	right: auto !important;
}

/* InputOTP hides its TextInput on iOS and Android only. */
input[autocomplete='one-time-code'] {
	opacity: 0;
}

/* HeroUI's colorKit cannot parse color-mix(); outline and ghost buttons read this variable. */
:root,
:root * {
	--color-default-hover: #808080 !important;
}

/* `box-none` is not a CSS value, so the full-screen Toast container intercepts every click. */
.pointer-events-box-none {
	pointer-events: none;
}

/* react-native-safe-area-context reads the insets from the padding of this hidden element. */
body > div[style*='safe-area-inset-top'] {
	padding-top: 47px !important;
	padding-bottom: 34px !important;
}

/* A phone's scroll indicators take no width. */
* {
	scrollbar-width: none;
}

/* A phone draws no focus ring around a text input. */
:where(#root) :where(input, textarea):focus-visible {
	outline: none;
}

/* Expo's Fast Refresh badge would cover the tab bar in screenshots. */
.__expo_fast_refresh {
	display: none !important;
}

/* A nested Text in another font makes its line taller in a browser, but not on a phone. */
#root [dir='auto'] > span {
	line-height: 0;
}

/* A multiline TextInput grows with its text on a phone. */
#root textarea {
	field-sizing: content;
	resize: none;
}

/* After a custom entering animation, Reanimated on web pins the element to a wrong position. */
.dialog__portal div:has(.dialog__content) {
	position: relative !important;
	inset: auto !important;
	width: auto !important;
	height: auto !important;
}

/* It also pins a toast's width, which then overflows a resized window. */
[style*='REA-ENTERING']:has(.toast__root) {
	width: auto !important;
}

/* A covered screen keeps its layout on a phone. Without one, its list would mount every row. */
[aria-hidden='true'][style*='display: none'] {
	display: flex !important;
	visibility: hidden;
}

/* A browser can scroll a box with hidden overflow, which displaces a sheet that is sliding in. */
[role='dialog'] [style*='overflow: hidden'] {
	overflow: clip !important;
}
