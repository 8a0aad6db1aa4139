import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { before, describe, test } from 'node:test';

import { PROJECT_DIRECTORY, runExpoCommand } from '../native/run-expo-command';

const PLATFORMS = ['ios', 'android'];
const MAX_BYTECODE_BYTE_LENGTH = 10_000_000;
/** Kept after the run, so that its source maps can explain a failure. */
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dist');

function readJson(filePath: string) {
	return JSON.parse(readFileSync(filePath, 'utf8'));
}

function getBytecodePath(platform: string): string {
	const { fileMetadata } = readJson(path.join(OUTPUT_DIRECTORY, 'metadata.json'));
	return path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
}

/** Returns paths from the project's root, such as `/src/app/_layout.tsx`. */
function readModulePaths(platform: string): string[] {
	return readJson(`${getBytecodePath(platform)}.map`).sources;
}

describe('Hermes bundles', () => {
	before(() => {
		runExpoCommand('expo', ['export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY]);
	});

	for (const platform of PLATFORMS) {
		test(`${platform}: includes the native adapters`, () => {
			const expectedPath = '/src/adapters/native/create-native-adapters.ts';

			assert.ok(readModulePaths(platform).includes(expectedPath));
		});

		test(`${platform}: includes no module from dev/, test/ or server/, and no test file`, () => {
			const forbiddenPaths = readModulePaths(platform).filter((modulePath) =>
				/^\/(dev|test|server)\/|\.test\.tsx?$/.test(modulePath),
			);

			assert.deepEqual(forbiddenPaths, []);
		});

		test(`${platform}: has less than 10 MB of bytecode`, (context) => {
			const { size } = statSync(getBytecodePath(platform));
			context.diagnostic(`${size} bytes`);

			assert.ok(
				size < MAX_BYTECODE_BYTE_LENGTH,
				`bytecode must be under ${MAX_BYTECODE_BYTE_LENGTH} bytes, received ${size}`,
			);
		});
	}
});
