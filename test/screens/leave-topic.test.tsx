import { randomUUID } from 'node:crypto';

import { screen } from 'expo-router/testing-library';

import { getRowId } from '@/domain/community/community';
import { joinCommunityTopic } from '@/services/community/community-topic-service';
import { buildGrant } from '@test/support/builders';
import { pressButton, renderApp } from '@test/support/render-app';
import { createTestDevice } from '@test/support/test-device';

test('leaving a community topic says that its waiting post is cancelled', async () => {
	const device = await createTestDevice();
	// The app connects to no community in the background.
	device.adapters.appLifecycle.setForeground(false);
	const topic = await device.addTopic();
	const communityId = 'https://coffee.invalid';
	const recordId = randomUUID();
	const id = getRowId(communityId, recordId);
	await device.putRows('communities', [
		{ id: communityId, name: 'Coffee club', description: '', mediaNotice: '', joinedAt: 0 },
	]);
	await device.putRows('communityTopics', [{ id, communityId, recordId, snapshot: topic }]);
	await joinCommunityTopic(device.services, id, topic.id);
	const grants = [buildGrant(topic, { kind: 'community', communityId })];
	await device.addEntry(topic, { Dose: 18 }, { visibility: 'public', grants });
	await renderApp(
		device,
		`/community?communityId=${encodeURIComponent(communityId)}&section=topics`,
	);

	await pressButton(new RegExp(`^${topic.name}`));
	await pressButton('Leave topic');

	expect(screen.getByText(/^Your post that hasn’t been sent yet is cancelled/)).toBeOnTheScreen();
});
