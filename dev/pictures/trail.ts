import { fillBackground, fillCircle, fillPath } from './canvas';

const HILLS = [
	['M0 420 Q110 330 230 385 T470 380 T800 350 V800 H0Z', '#b79bc4'],
	['M0 450 Q140 400 290 445 T560 430 T800 440 V800 H0Z', '#8580b8'],
	['M0 480 Q200 450 400 490 T800 470 V800 H0Z', '#555a96'],
	['M0 590 Q220 520 430 575 T800 560 V800 H0Z', '#353a6e'],
] as const;
const TREES = [
	{ x: 70, y: 600, height: 230 },
	{ x: 150, y: 580, height: 160 },
	{ x: 655, y: 610, height: 140 },
	{ x: 730, y: 610, height: 210 },
];

/** A trail through hills at sunrise. */
export function drawTrail(context: CanvasRenderingContext2D): void {
	fillBackground(context, ['#8f9fe0', '#e7b7c6', '#ffdcae', '#ffdcae', '#ffdcae']);
	fillCircle(context, { x: 370, y: 370, radius: 260 }, { 0: '#fff6dcd9', 1: '#fff6dc00' });
	fillCircle(context, { x: 370, y: 370, radius: 54 }, '#fffaea');
	for (const [pathData, color] of HILLS) fillPath(context, pathData, color);
	fillPath(
		context,
		'M392 489 C470 530 300 560 340 630 S250 740 200 800 H520 C540 720 470 670 420 620 S500 530 404 491Z',
		'#e9c9b4',
	);
	for (const { x, y, height } of TREES) {
		fillPath(
			context,
			`M${x} ${y - height} l${height / 5} ${height} h${-height / 2.5}Z`,
			'#23264d',
		);
	}
}
