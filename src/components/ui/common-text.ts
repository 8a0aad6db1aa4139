import { msg, plural } from '@lingui/core/macro';

import type { Formatter } from '@/domain/format/formatter';

/** Returns, for example, "1 entry" or "1,204 entries". It stands alone, never inside a sentence. */
export function describeEntryCount(
	{ formatNumber, translate }: Formatter,
	entryCount: number,
): string {
	const count = formatNumber(entryCount);
	return translate(
		msg`${plural(entryCount, { one: `${count} entry`, other: `${count} entries` })}`,
	);
}

/** Returns "A", "A and B" or "A, B and C". Hermes has no Intl.ListFormat. */
export function formatList({ translate }: Formatter, items: readonly string[]): string {
	const lastItem = items.at(-1) ?? '';
	const firstItems = items.slice(0, -1).join(', ');
	return items.length < 2 ? lastItem : translate(msg`${firstItems} and ${lastItem}`);
}
