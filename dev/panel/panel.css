#host-page {
	--panel-canvas: #e4e4e7;
	--panel-card: #fff;
	--panel-control: #f0f0f2;
	--panel-text: #18181b;
	--panel-muted: #5b5b66;
	color-scheme: light dark;
	position: fixed;
	inset: 0;
	display: flex;
	align-items: center;
	justify-content: center;
	gap: 40px;
	padding: 0 32px;
	background: var(--panel-canvas);
	color: var(--panel-text);
	font:
		13px/18px system-ui,
		sans-serif;
}

@media (prefers-color-scheme: dark) {
	#host-page {
		--panel-canvas: #1c1c20;
		--panel-card: #27272c;
		--panel-control: #38383f;
		--panel-text: #fafafa;
		--panel-muted: #a8a8b3;
	}
}

:where(#host-page) * {
	box-sizing: border-box;
	margin: 0;
	border: 0;
	background: none;
	color: inherit;
}

#host-page :is(button, select, input) {
	font: inherit;
}

#host-page iframe {
	flex: none;
	width: 390px;
	height: min(844px, 100vh - 40px);
	border-radius: 46px;
	background: var(--panel-card);
	box-shadow:
		0 0 0 8px #0c0c0e,
		0 0 0 9px #52525b,
		0 24px 60px rgb(0 0 0 / 30%);
}

#host-page aside {
	flex: 0 1 660px;
	max-height: 100vh;
	padding: 20px 0 4px;
	overflow-y: auto;
	scrollbar-width: thin;
}

#host-page header {
	display: flex;
	align-items: baseline;
	justify-content: space-between;
	margin: 0 4px 12px;
}

#host-page h1 {
	font-size: 20px;
	font-weight: 600;
	line-height: 28px;
}

#host-page h2 {
	margin: 0 4px 6px;
	font-size: 11px;
	font-weight: 600;
	letter-spacing: 0.1em;
	text-transform: uppercase;
}

#host-page :is(h2, p, small) {
	color: var(--panel-muted);
}

#host-page section {
	padding-bottom: 16px;
	break-inside: avoid;
}

#host-page label {
	display: flex;
	align-items: center;
	justify-content: space-between;
	gap: 12px;
	height: 36px;
}

#host-page :is(select, input[type='text']) {
	width: 150px;
	height: 26px;
	padding: 0 8px;
	border-radius: 8px;
	background: var(--panel-control);
}

#host-page form input[type='text'] {
	flex: 1;
	width: 0;
	height: 28px;
}

#host-page input[type='checkbox'] {
	width: 16px;
	height: 16px;
	accent-color: var(--panel-text);
}

#host-page button {
	cursor: pointer;
}

#host-page button:hover {
	opacity: 0.7;
}

.panel-columns {
	columns: 290px;
	column-gap: 16px;
}

.panel-card {
	max-height: 260px;
	padding: 0 14px;
	overflow-y: auto;
	border-radius: 14px;
	background: var(--panel-card);
}

.panel-card > * {
	padding: 9px 0;
}

.panel-card > * + * {
	border-top: 1px solid var(--panel-control);
}

.panel-actions {
	display: flex;
	flex-wrap: wrap;
	gap: 6px;
}

.panel-actions button {
	padding: 5px 12px;
	border-radius: 14px;
	background: var(--panel-control);
}

.panel-notification {
	display: grid;
	grid-template-columns: 1fr auto;
	width: 100%;
	text-align: left;
}

.panel-notification span {
	grid-column: 1 / -1;
}
