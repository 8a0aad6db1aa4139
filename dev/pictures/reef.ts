import { fillBackground, fillCircle, fillPath, strokePath } from './canvas';

const CORALS = [
	[
		'M130 740 V520 M130 640 Q60 610 62 500 M130 590 Q200 560 196 450 M130 520 Q105 470 118 410',
		'#f2789f',
	],
	[
		'M670 740 V500 M670 650 Q600 620 596 530 M670 590 Q742 570 738 460 M670 500 Q650 460 662 420',
		'#b592f5',
	],
	['M400 750 V640 M400 710 Q345 690 340 625 M400 700 Q460 680 462 610', '#7de0c0'],
] as const;
const BUBBLES = [
	{ x: 548, y: 352, radius: 8 },
	{ x: 570, y: 306, radius: 12 },
	{ x: 556, y: 244, radius: 16 },
];
const FISH_BODY = 'M300 400 C340 315 480 315 520 400 C480 475 340 480 300 400Z';

function drawClownfish(context: CanvasRenderingContext2D): void {
	fillPath(
		context,
		'M315 400 C230 310 230 490 315 400Z M345 360 Q390 285 455 348Z M365 445 Q390 500 430 450Z',
		'#e2620f',
	);
	fillPath(context, FISH_BODY, '#fb8324');
	context.save();
	context.clip(new Path2D(FISH_BODY));
	const stripes = 'M318 320 V480 M392 320 Q412 400 388 480 M468 320 Q444 400 468 480';
	strokePath(context, stripes, '#2b1a10', 25);
	strokePath(context, stripes, '#fffaf2', 19);
	context.restore();
	fillCircle(context, { x: 491, y: 390, radius: 7 }, '#2b1a10');
}

/** A clownfish among corals. */
export function drawReef(context: CanvasRenderingContext2D): void {
	fillBackground(context, ['#49b8e0', '#1a73b5', '#123a75']);
	fillPath(
		context,
		'M180 0 H290 L150 800 H-60Z M420 0 H490 L520 800 H340Z M610 0 H700 L900 800 H690Z',
		'#ffffff12',
	);
	for (const [pathData, color] of CORALS) strokePath(context, pathData, color, 28);
	fillPath(context, 'M0 720 Q200 680 400 730 T800 710 V800 H0Z', '#d9d2bd');
	for (const bubble of BUBBLES) fillCircle(context, bubble, { 0.6: '#ffffff14', 1: '#ffffff99' });
	drawClownfish(context);
}
