import { fillBackground, fillCircle, fillPath, strokePath } from './canvas';

const CENTER = { x: 400, y: 400 };
const FLECK_COUNT = 140;
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

function drawSaucer(context: CanvasRenderingContext2D): void {
	fillCircle(context, { x: 422, y: 426, radius: 316 }, { 0.86: '#4a352059', 1: '#4a352000' });
	fillCircle(
		context,
		{ ...CENTER, radius: 290 },
		{ 0.6: '#e9e4da', 0.92: '#f7f4ed', 0.97: '#fffefb', 1: '#e6e0d4' },
	);
}

function drawSpoon(context: CanvasRenderingContext2D): void {
	strokePath(context, 'M186 392 L226 618', '#4a35201f', 16);
	strokePath(context, 'M178 380 L218 608', '#b4b1ac', 13);
	fillPath(context, 'M161 286 a29 48 -10 1 0 17 95 a29 48 -10 1 0 -17 -95', '#b4b1ac');
	fillPath(context, 'M163 296 a20 38 -10 1 0 13 75 a20 38 -10 1 0 -13 -75', '#d9d7d3');
}

function drawCup(context: CanvasRenderingContext2D): void {
	fillCircle(context, { x: 420, y: 424, radius: 204 }, { 0.8: '#4a35204d', 1: '#4a352000' });
	strokePath(context, 'M560 412 H634', '#4a35201a', 60);
	strokePath(context, 'M550 400 H626', '#ffffff', 56);
	fillCircle(
		context,
		{ ...CENTER, radius: 178 },
		{ 0.78: '#ddd5c8', 0.9: '#f8f6f1', 0.94: '#ffffff', 1: '#f3f0ea' },
	);
}

function drawCrema(context: CanvasRenderingContext2D): void {
	fillCircle(
		context,
		{ ...CENTER, radius: 144 },
		{ 0: '#dda567', 0.45: '#c6843f', 0.78: '#a55d25', 0.93: '#6d3313', 1: '#43200c' },
	);
	for (let index = 0; index < FLECK_COUNT; index++) {
		const distance = 128 * Math.sqrt(index / FLECK_COUNT);
		const angle = index * GOLDEN_ANGLE + Math.sin(index ** 2);
		const fleck = {
			x: CENTER.x + distance * Math.cos(angle),
			y: CENTER.y + distance * Math.sin(angle),
			radius: 3 + (index % 9),
		};
		fillCircle(
			context,
			fleck,
			index % 3 === 0
				? { 0: '#f3cd9640', 1: '#f3cd9600' }
				: { 0: '#7a38142e', 1: '#7a381400' },
		);
	}
	strokePath(context, 'M292 346 A121 121 0 0 1 358 287', '#ffffff47', 7);
}

/** An espresso cup on its saucer, from above. */
export function drawEspresso(context: CanvasRenderingContext2D): void {
	fillBackground(context, ['#d8c7b1', '#c4af95']);
	drawSaucer(context);
	drawSpoon(context);
	drawCup(context);
	drawCrema(context);
}
