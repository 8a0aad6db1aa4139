import { act, screen } from 'expo-router/testing-library';

import { DAY_MS } from '@/domain/time';
import { TEST_START_TIME } from '@test/fakes/fake-clock';
import { renderApp } from '@test/support/render-app';
import { createTestDevice } from '@test/support/test-device';

test('lists entries newest first, under their day', async () => {
	const device = await createTestDevice();
	const topic = await device.addTopic();
	await device.addEntry(topic, { Dose: 18 });
	await device.addEntry(topic, { Dose: 17 }, { measuredAt: TEST_START_TIME - DAY_MS });

	await renderApp(device);

	const rows = screen.getAllByText(/^(Today|Yesterday|1\d g)$/);
	['Today', '18 g', 'Yesterday', '17 g'].forEach((text, index) =>
		expect(rows[index]).toHaveTextContent(text),
	);
});

test('shows an entry as soon as it is saved', async () => {
	const device = await createTestDevice();
	const topic = await device.addTopic();
	await renderApp(device);

	await act(() => device.addEntry(topic, { Dose: 18 }));

	expect(screen.getByText('18 g')).toBeOnTheScreen();
});
