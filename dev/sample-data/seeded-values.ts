import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, createView, utf8ToBytes } from '@noble/hashes/utils.js';

/** Gives at most 16 values, which is enough for one entry. */
export interface Sampler {
	/** Returns a number within `spread` of `mean`. */
	readonly sampleNumber: (mean: number, spread: number, decimalCount?: number) => number;
	readonly sampleBoolean: (probability: number) => boolean;
}

type Seed = readonly (string | number)[];

function hashSeed(seed: Seed): Uint8Array {
	return sha256(utf8ToBytes(seed.join('/')));
}

/**
 * Returns the id of a sample topic (`'Espresso'`), of one of its fields (`'Espresso', 'Dose'`) or
 * of one of its entries (`'Espresso', 0` is the newest).
 */
export function getSampleId(...seed: Seed): string {
	return bytesToHex(hashSeed(seed)).replace(
		/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/,
		'$1-$2-4$3-8$4-$5',
	);
}

export function createSampler(...seed: Seed): Sampler {
	const digest = createView(hashSeed(seed));
	let valueCount = 0;

	function sampleFraction(): number {
		return digest.getUint16(2 * valueCount++) / 2 ** 16;
	}

	return {
		sampleNumber: (mean, spread, decimalCount = 0) =>
			Number((mean + spread * (2 * sampleFraction() - 1)).toFixed(decimalCount)),
		sampleBoolean: (probability) => sampleFraction() < probability,
	};
}

/** Returns a sine wave between -1 and 1, for values that drift over weeks or seasons. */
export function getWaveValue(ageInDays: number, periodInDays: number): number {
	return Math.sin((2 * Math.PI * ageInDays) / periodInDays);
}
