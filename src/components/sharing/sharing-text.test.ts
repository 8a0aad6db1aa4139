import { createTestFormatter } from '@test/support/test-formatter';

import { describeMediaNotice } from './sharing-text';

const MEDIA_FACT = 'Anyone holding a photo’s link can fetch it.';

test.each([
	['', MEDIA_FACT],
	[MEDIA_FACT, MEDIA_FACT],
	['Photos are kept for a year.', `${MEDIA_FACT} Photos are kept for a year.`],
])('the media notice %p is shown with the fact that photos are public', (notice, expectedText) => {
	expect(describeMediaNotice(createTestFormatter(), notice)).toBe(expectedText);
});
