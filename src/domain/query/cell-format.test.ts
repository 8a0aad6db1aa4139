import { getColumns } from '@/domain/columns';
import { buildField } from '@test/support/builders';
import { buildQueryTopic } from '@test/support/library';
import { createTestFormatter } from '@test/support/test-formatter';

import { createCellFormat } from './cell-format';

const formatter = createTestFormatter({ locale: 'en-GB', uses24HourClock: true });

function formatCells(column, values, sampleValues = values) {
	return values.map(createCellFormat(formatter, column, sampleValues));
}

test('pads numbers to the same decimals, without their unit', () => {
	expect(formatCells(buildField({ unit: 'g' }), [18, 18.2, undefined])).toEqual([
		'18.0',
		'18.2',
		'',
	]);
});

test('keeps every digit of a stored value that has more decimals than the sample', () => {
	expect(formatCells(buildField(), [18.25, 0.00004], [18.2])).toEqual(['18.25', '0.00004']);
});

test('rounds calculated values', () => {
	const ratioColumn = getColumns(buildQueryTopic()).at(-1);

	expect(formatCells(ratioColumn, [40 / 18, 2])).toEqual(['2.22', '2.00']);
});

test('keeps the unit of a duration, which varies by row', () => {
	expect(formatCells(buildField({ type: 'duration' }), [27, 4680])).toEqual(['27 s', '1:18 h']);
});
