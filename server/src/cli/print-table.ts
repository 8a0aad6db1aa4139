export function formatTime(timestamp: number): string {
	return `${new Date(timestamp).toISOString().slice(0, 16).replace('T', ' ')} UTC`;
}

/** Members write some cells, so control characters must not reach the organiser's terminal. */
function sanitizeCell(text: string): string {
	return text.replace(/[\p{Cc}\p{Bidi_Control}]/gu, ' ');
}

export function printTable(headers: readonly string[], rows: readonly (readonly string[])[]): void {
	const lines = [headers, ...rows].map((cells) => cells.map(sanitizeCell));
	const widths = headers.map((_, columnIndex) =>
		lines.reduce((width, cells) => Math.max(width, cells[columnIndex]?.length ?? 0), 0),
	);
	for (const cells of lines) {
		const paddedCells = cells.map((cell, columnIndex) => cell.padEnd(widths[columnIndex] ?? 0));
		console.log(paddedCells.join('  ').trimEnd());
	}
}
