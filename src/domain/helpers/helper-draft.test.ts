import { ENTRY_COUNT_COLUMN } from '@/domain/series/series';
import { defineFormula } from '@/domain/templates/template-fields';
import { buildField, buildTopic } from '@test/support/builders';
import { getColumn } from '@test/support/series';

import { listHelperColumns } from './helper-columns';
import {
	convertDraftToHelper,
	convertHelperToDraft,
	createHelperDraft,
	normalizeDraft,
} from './helper-draft';
import { validateHelper } from './validate-helper';

const distanceField = buildField({ name: 'Distance', unit: 'km' });
const timeField = buildField({ name: 'Time', type: 'duration' });
const noteField = buildField({ name: 'Route', type: 'text' });
const topic = buildTopic({
	fields: [distanceField, timeField, noteField],
	formulas: [{ ...defineFormula('Pace', [timeField.id, '÷', distanceField.id]), id: 'pace' }],
});

function parseAlert(columnName, changes, locale = 'en-GB') {
	const column = listHelperColumns(topic).find(({ name }) => name === columnName);
	const draft = { ...createHelperDraft('alert', column), thresholdText: '5', ...changes };
	return convertDraftToHelper(draft, topic.id, { locale, referenceTime: new Date(0) });
}

test.each([
	['Distance', '-2.5', 'en-GB', -2.5],
	['Distance', '0', 'en-GB', 0],
	['Distance', '2,5', 'de-DE', 2.5],
	['Distance', '800 m', 'en-GB', 0.8],
	['Time', '45 min', 'en-GB', 2700],
	['Pace', '5:30', 'en-GB', 330],
])('reads the %s threshold "%s" in %s', (columnName, thresholdText, locale, expectedValue) => {
	expect(parseAlert(columnName, { thresholdText }, locale).threshold.value).toBe(expectedValue);
});

test.each(listHelperColumns(topic, 'alert'))(
	'an unedited draft keeps a threshold on $name',
	(column) => {
		const helper = { ...parseAlert(column.name), threshold: { operator: '≤', value: 330 } };

		expect(parseAlert(column.name, convertHelperToDraft(helper, column, 'en-GB'))).toEqual(
			helper,
		);
	},
);

test.each([
	[{ thresholdText: '' }, 'invalid-threshold'],
	[{ thresholdText: '5 kg' }, 'invalid-threshold'],
	[{ windowText: '' }, 'invalid-window'],
	[{ windowText: '0' }, 'invalid-window'],
	[{ windowText: '1.5' }, 'invalid-window'],
	[{ windowText: '3651' }, 'invalid-window'],
])('rejects %j', (changes, code) => {
	expect(validateHelper(parseAlert('Distance', changes), topic)).toEqual([{ code }]);
});

test('rejects a helper on a text field', () => {
	const input = { ...parseAlert('Distance'), fieldId: noteField.id };

	expect(validateHelper(input, topic)).toEqual([{ code: 'invalid-field' }]);
});

test('a total becomes an average when its field changes to a pace', () => {
	const draft = { ...createHelperDraft('stat', getColumn(topic, 'Pace')), stat: 'sum' };

	expect(normalizeDraft(draft, topic).stat).toBe('mean');
});

test('a count that becomes an alert moves to a numeric field', () => {
	const draft = createHelperDraft('alert', ENTRY_COUNT_COLUMN);

	expect(normalizeDraft(draft, topic).column).toBe(distanceField);
});
