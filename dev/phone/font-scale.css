/* font-scale.ts sets the attribute and both properties. */
#root [data-font-scaled] {
	font-size: var(--scaled-font-size) !important;
	line-height: var(--scaled-line-height) !important;
}
