import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { before, describe, test } from 'node:test';

import shippedPackagePaths from '../../scripts/shipped-packages.json';
import { PROJECT_DIRECTORY, runAutolinking, runExpoCommand } from '../native/run-expo-command';

const PLATFORMS = ['ios', 'android'];
const MAX_BYTECODE_BYTE_LENGTH = 11_000_000;
const PACKAGE_PATH_PATTERN = /\/node_modules\/((?:.*\/node_modules\/)?(?:@[^/]+\/)?[^/]+)/;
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

function listAutolinkedDirectories(platform: string): string[] {
	const expoModules = runAutolinking('search', platform);
	const { dependencies } = runAutolinking('react-native-config', platform);
	return [
		...Object.values(expoModules).map((expoModule) => expoModule.path),
		...Object.values(dependencies).map((dependency) => dependency.root),
	];
}

/** Returns the bundled and autolinked packages, as paths from the project's node_modules. */
function listPackagePaths(platform: string): string[] {
	const packagePaths = [
		...readModulePaths(platform),
		...listAutolinkedDirectories(platform),
	].flatMap((filePath) => PACKAGE_PATH_PATTERN.exec(filePath)?.[1] ?? []);
	return [...new Set(packagePaths)];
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

		test(`${platform}: omits the code pages of xlsx`, () => {
			const xlsxPaths = readModulePaths(platform).filter((modulePath) =>
				modulePath.startsWith('/node_modules/xlsx/'),
			);

			assert.deepEqual(xlsxPaths, ['/node_modules/xlsx/xlsx.mjs']);
		});

		test(`${platform}: scripts/shipped-packages.json lists every package, for its licence`, () => {
			const unlistedPaths = listPackagePaths(platform).filter(
				(packagePath) => !shippedPackagePaths.includes(packagePath),
			);

			assert.deepEqual(unlistedPaths, []);
		});

		test(`${platform}: has less than 11 MB of bytecode`, (context) => {
			const { size } = statSync(getBytecodePath(platform));
			context.diagnostic(`${size} bytes`);

			assert.ok(
				size < MAX_BYTECODE_BYTE_LENGTH,
				`bytecode must be under ${MAX_BYTECODE_BYTE_LENGTH} bytes, received ${size}`,
			);
		});
	}
});
