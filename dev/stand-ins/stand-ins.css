.stand-in-image {
	position: absolute;
	inset: 0;
	width: 100%;
	height: 100%;
	object-fit: cover;
	color: transparent;
}

.stand-in-scanner {
	background: radial-gradient(circle at 50% 40%, #57534e, #1c1917);
}

.stand-in-date-time {
	position: relative;
	width: fit-content;
	padding: 0 11px;
	border-radius: 8px;
	background: rgb(118 118 128 / 12%);
	color: #000;
	font:
		16px/34px GoogleSansFlex_400Regular,
		sans-serif;
	white-space: nowrap;
}

.stand-in-date-time[data-color-scheme='dark'] {
	background: rgb(118 118 128 / 24%);
	color: #fff;
}

.stand-in-date-time input {
	position: absolute;
	inset: -5px 0;
	width: 100%;
	height: 44px;
	opacity: 0;
	cursor: pointer;
}
