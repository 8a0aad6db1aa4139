import { base64 } from '@scure/base';

/** Every picture is a square of this many pixels. */
export const PICTURE_SIDE_LENGTH = 800;

const JPEG_QUALITY = 0.85;

export type DrawPicture = (context: CanvasRenderingContext2D) => void;

export interface Circle {
	readonly x: number;
	readonly y: number;
	readonly radius: number;
}

export function renderJpeg(width: number, height: number, drawPicture: DrawPicture): Uint8Array {
	const canvas = Object.assign(document.createElement('canvas'), { width, height });
	const context = canvas.getContext('2d', { willReadFrequently: true });
	if (!context) throw new Error(`No 2D context for a canvas of ${width} × ${height} pixels`);
	drawPicture(context);

	// toBlob would wait for an idle period, which can take seconds on a busy machine.
	const dataUrl = canvas.toDataURL('image/jpeg', JPEG_QUALITY);
	return base64.decode(dataUrl.slice(dataUrl.indexOf(',') + 1));
}

export function renderPicture(drawPicture: DrawPicture): Uint8Array {
	return renderJpeg(PICTURE_SIDE_LENGTH, PICTURE_SIDE_LENGTH, drawPicture);
}

/** Fills the picture with a gradient through evenly spaced `colors`, from top to bottom. */
export function fillBackground(context: CanvasRenderingContext2D, colors: readonly string[]): void {
	const gradient = context.createLinearGradient(0, 0, 0, PICTURE_SIDE_LENGTH);
	colors.forEach((color, index) => gradient.addColorStop(index / (colors.length - 1), color));
	context.fillStyle = gradient;
	context.fillRect(0, 0, PICTURE_SIDE_LENGTH, PICTURE_SIDE_LENGTH);
}

/** `fill` is a colour, or the colours of a radial gradient by offset from 0 to 1. */
export function fillCircle(
	context: CanvasRenderingContext2D,
	{ x, y, radius }: Circle,
	fill: string | Record<number, string>,
): void {
	const gradient = context.createRadialGradient(x, y, 0, x, y, radius);
	const colorByOffset = typeof fill === 'string' ? { 0: fill } : fill;
	for (const [offset, color] of Object.entries(colorByOffset))
		gradient.addColorStop(Number(offset), color);
	context.fillStyle = gradient;
	context.beginPath();
	context.arc(x, y, radius, 0, 2 * Math.PI);
	context.fill();
}

/** `pathData` is in SVG path syntax. */
export function fillPath(context: CanvasRenderingContext2D, pathData: string, color: string): void {
	context.fillStyle = color;
	context.fill(new Path2D(pathData));
}

/** `pathData` is in SVG path syntax. */
export function strokePath(
	context: CanvasRenderingContext2D,
	pathData: string,
	color: string,
	lineWidth: number,
): void {
	Object.assign(context, { strokeStyle: color, lineWidth, lineCap: 'round', lineJoin: 'round' });
	context.stroke(new Path2D(pathData));
}
