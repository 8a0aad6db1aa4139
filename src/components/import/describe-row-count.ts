import { msg, plural } from '@lingui/core/macro';

import type { Formatter } from '@/domain/format/formatter';

export function describeRowCount({ formatNumber, translate }: Formatter, rowCount: number): string {
	const count = formatNumber(rowCount);
	return translate(msg`${plural(rowCount, { one: `${count} row`, other: `${count} rows` })}`);
}
