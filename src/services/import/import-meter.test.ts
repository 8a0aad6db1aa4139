import { createSeries } from '@/domain/series/create-series';
import { summarizePoints } from '@/domain/series/summary';
import { getSeriesSource } from '@/stores/series-source';
import { buildField } from '@test/support/builders';
import { importFile } from '@test/support/import-file';
import { buildInterval } from '@test/support/series';
import { createTestDevice } from '@test/support/test-device';

test.each([
	['counts on after its replacement', [14_000, 14_310, 12, 320, 630], 928],
	['gains no use from a slip', [14_000, 14_310, 1462, 14_930, 15_240], 1240],
])('an imported meter %s', async (_description, readings, expectedUse) => {
	const device = await createTestDevice();
	const field = buildField({ name: 'Reading', unit: 'kWh', meaning: 'meter' });
	const topic = await device.addTopic({ fields: [field] });
	const lines = readings.map((reading, index) => `2026-0${index + 1}-13,${reading}`);

	await importFile(device, ['Date,Reading', ...lines].join('\n'), { topicId: topic.id });

	const year = buildInterval('2026-01-01', '2026-12-31');
	const { points } = createSeries(getSeriesSource(device.state, topic), field, year);
	expect(summarizePoints(points).sum).toBeCloseTo(expectedUse);
});
