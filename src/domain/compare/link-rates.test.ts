import { range } from 'd3-array';
import { probit } from 'simple-statistics';

import { TimeSlicer } from '@/domain/time-slicer';
import { EMPTY_ENTRY_LIST } from '@/stores/entry-list';
import { buildEntry, buildField, buildTopic } from '@test/support/builders';
import { buildInterval } from '@test/support/series';

import { compareVariables } from './compare-variables';

const TRIAL_COUNT = 1000;
const SEED = 20_270_109;
const MODULUS = 2 ** 31 - 1;
const INTERVAL = buildInterval('2026-01-01', '2026-03-31');
const COLUMNS = {
	number: buildField(),
	boolean: buildField({ type: 'bool' }),
	string: buildField({ type: 'text' }),
};
const TOPIC = buildTopic({ fields: Object.values(COLUMNS) });
const DAILY_ENTRIES = range(90).map((index) =>
	buildEntry(TOPIC, {}, { measuredAt: new Date(2026, 0, 1 + index, 12).getTime() }),
);

let state;
beforeEach(() => {
	state = SEED;
});

/** A standard normal value from a Park–Miller generator. */
function sampleNormal() {
	state = (state * 48_271) % MODULUS;
	return probit(state / MODULUS);
}

function mixWithNoise(value, correlation) {
	return correlation * value + Math.sqrt(1 - correlation ** 2) * sampleNormal();
}

function generateSeries(autocorrelation) {
	let value = sampleNormal();
	return DAILY_ENTRIES.map(() => {
		value = mixWithNoise(value, autocorrelation);
		return value;
	});
}

function buildVariable(values) {
	const column = COLUMNS[typeof values[0]];
	const entries = DAILY_ENTRIES.map((entry, index) => ({
		...entry,
		values: { [column.id]: values[index] },
	}));
	return {
		source: { topic: TOPIC, entryList: EMPTY_ENTRY_LIST.applyChanges([], entries) },
		column,
	};
}

async function measureLinkRate(generatePair) {
	let linkCount = 0;
	for (const index of range(TRIAL_COUNT)) {
		const [first, second] = generatePair(index).map(buildVariable);
		const request = { first, second, pairing: 'same-day', interval: INTERVAL };
		const { conclusion } = await compareVariables(request, new TimeSlicer());
		if (conclusion.kind === 'link') linkCount += 1;
	}
	return linkCount / TRIAL_COUNT;
}

test.each([
	['number', (value) => value],
	['event', (value) => value > 1],
	['choice', (value) => String(Math.sign(Math.round(value)))],
])(
	'links at most 7%% of series to an unrelated %s, half of them autocorrelated',
	async (_kind, convertValue) => {
		const linkRate = await measureLinkRate((index) => {
			const autocorrelation = index % 2 === 0 ? 0.7 : 0;
			return [
				generateSeries(autocorrelation),
				generateSeries(autocorrelation).map(convertValue),
			];
		});

		expect(linkRate).toBeLessThanOrEqual(0.07);
	},
);

test('links at least 90% of series with a correlation of 0.5', async () => {
	const linkRate = await measureLinkRate(() => {
		const values = generateSeries(0);
		return [values, values.map((value) => mixWithNoise(value, 0.5))];
	});

	expect(linkRate).toBeGreaterThanOrEqual(0.9);
});
