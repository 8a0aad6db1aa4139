/** Returns each table row of `html` as its non-empty cells, joined by " | ". */
export function listTableRows(html) {
	return [...html.matchAll(/<tr.*?<\/tr>/gs)].map(([row]) =>
		row
			.split(/<[^>]+>/)
			.filter(Boolean)
			.join(' | '),
	);
}
