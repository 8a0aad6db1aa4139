import { buildEntry, buildTopic } from '@test/support/builders';

import { getTopicOverview } from './topic-overview';

const topic = buildTopic();

test('skips newer entries that lack the headline value', () => {
	const entries = [{ Time: 27 }, { Dose: 19 }, { Dose: 18 }].map((values) =>
		buildEntry(topic, values),
	);

	expect(getTopicOverview(topic, entries)).toMatchObject({
		lastValues: [{ value: 19 }],
		bannerValues: [18, 19],
	});
});

test('uses another field if no entry has the headline value', () => {
	const entries = [{ Time: 27 }, { Time: 30 }].map((values) => buildEntry(topic, values));

	expect(getTopicOverview(topic, entries)).toMatchObject({
		lastValues: [{ value: 27 }],
		bannerValues: [30, 27],
	});
});
