import { randomUUID } from 'node:crypto';

import { createTestDevice } from '@test/support/test-device';

import { retryItem } from './outbox-service';

test('retrying an item that has just been acknowledged queues nothing', async () => {
	const device = await createTestDevice();

	await retryItem(device.services, randomUUID());

	expect(device.state.outbox.size).toBe(0);
});
