import { buildTopic } from '@test/support/builders';

import { publishTopic } from './community-topic-service';

test('refuses a topic without fields before any request', async () => {
	const sessionWithoutClient = {};

	await expect(publishTopic(sessionWithoutClient, buildTopic({ fields: [] }))).rejects.toThrow(
		'no-visible-field',
	);
});
