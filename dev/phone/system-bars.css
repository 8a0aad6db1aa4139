.system-bars {
	position: fixed;
	z-index: 2147483647;
	inset: 0;
	color: #18181b;
	font:
		16px/20px GoogleSansFlex_600SemiBold,
		sans-serif;
	pointer-events: none;
}

.dark .system-bars {
	color: #fafafa;
}

.system-bars::before {
	position: absolute;
	top: 15px;
	left: 36px;
	content: attr(data-time);
}

.system-bars svg {
	position: absolute;
	top: 18px;
	right: 26px;
}

.system-bars::after {
	position: absolute;
	bottom: 8px;
	left: calc(50% - 67px);
	width: 134px;
	height: 5px;
	border-radius: 3px;
	background: currentColor;
	content: '';
}
