import { buildTopic } from '@test/support/builders';
import { buildNamedField, readFirstSheet } from '@test/support/spreadsheets';

import { suggestTopic } from './suggest-topic';

test('returns the topic whose fields the sheet names', async () => {
	const topics = [buildTopic({ fields: [buildNamedField('Weight')] }), buildTopic()];
	const sheet = await readFirstSheet('Date,Dose,Yield\n2025-01-31,18,40');

	expect(suggestTopic(sheet, topics, 'en-GB')).toBe(topics[1]);
});
