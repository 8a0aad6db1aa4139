import assert from 'node:assert/strict';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';

import { XML } from 'expo/config-plugins';

import { PROJECT_DIRECTORY, runAutolinking, runExpoCommand } from '../native/run-expo-command';

const PREBUILD_INPUTS = [
	'app.config.ts',
	'assets',
	'modules',
	'package.json',
	'plugins',
	'src/i18n/permission-prompts',
];
const ANDROID_SOURCE_DIRECTORY = 'android/app/src/main';

describe('generated native projects', () => {
	// Prebuild edits package.json, so it runs in a copy of the project.
	const copyDirectory = mkdtempSync(path.join(tmpdir(), 'tare-prebuild-'));

	function readGeneratedFile(...segments: string[]): string {
		return readFileSync(path.join(copyDirectory, ...segments), 'utf8');
	}

	before(() => {
		for (const name of PREBUILD_INPUTS) {
			cpSync(path.join(PROJECT_DIRECTORY, name), path.join(copyDirectory, name), {
				recursive: true,
			});
		}
		symlinkSync(
			path.join(PROJECT_DIRECTORY, 'node_modules'),
			path.join(copyDirectory, 'node_modules'),
		);
		runExpoCommand('expo', ['prebuild', '--no-install'], copyDirectory);
	});

	after(() => rmSync(copyDirectory, { recursive: true }));

	test('the Android manifest disables backup and refers to the extraction rules', () => {
		const manifest = readGeneratedFile(ANDROID_SOURCE_DIRECTORY, 'AndroidManifest.xml');

		assert.match(manifest, /android:allowBackup="false"/);
		assert.match(manifest, /android:dataExtractionRules="@xml\/data_extraction_rules"/);
	});

	test('the Android manifest removes the telemetry backend', () => {
		const manifest = readGeneratedFile(ANDROID_SOURCE_DIRECTORY, 'AndroidManifest.xml');

		assert.match(manifest, /TransportBackendDiscovery" tools:node="remove"/);
	});

	for (const section of ['cloud-backup', 'device-transfer']) {
		test(`the ${section} rules exclude files, databases and preferences`, async () => {
			const rules = await XML.parseXMLAsync(
				readGeneratedFile(ANDROID_SOURCE_DIRECTORY, 'res/xml/data_extraction_rules.xml'),
			);
			const [{ exclude: exclusions }] = rules['data-extraction-rules'][section];

			const includedDomains = ['root', 'file', 'database', 'sharedpref'].filter(
				(domain) => !exclusions.some(({ $ }) => $.domain === domain && $.path === '.'),
			);

			assert.deepEqual(includedDomains, []);
		});
	}

	test('the iOS project has no entitlement', () => {
		assert.doesNotMatch(readGeneratedFile('ios/Tare/Tare.entitlements'), /<key>/);
	});

	test('the iOS project has translated permission prompts', () => {
		const prompts = readGeneratedFile('ios/Tare/Supporting/de.lproj/InfoPlist.strings');

		assert.match(prompts, /NSCameraUsageDescription"? = "Tare nutzt die Kamera/);
	});

	test('the iOS icon has dark and tinted variants', () => {
		const contents = readGeneratedFile(
			'ios/Tare/Images.xcassets/AppIcon.appiconset/Contents.json',
		);
		const appearances = JSON.parse(contents).images.flatMap((image) => image.appearances ?? []);

		assert.deepEqual(
			appearances.map(({ value }) => value),
			['dark', 'tinted'],
		);
	});

	for (const className of [
		'BackupExclusionModule',
		'ExternalStorageModule',
		'LocalNetworkModule',
		'VisionTextModule',
	]) {
		test(`autolinking finds ${className} on iOS`, () => {
			const { modules: packages } = runAutolinking('resolve', 'apple', copyDirectory);
			const nativeModules = packages.flatMap(({ modules }) => modules);

			assert.ok(nativeModules.some((nativeModule) => nativeModule.class === className));
		});
	}

	for (const className of ['ExternalStorageModule', 'LocalNetworkModule']) {
		test(`autolinking finds ${className} on Android`, () => {
			const { modules: packages } = runAutolinking('resolve', 'android', copyDirectory);

			assert.match(JSON.stringify(packages), new RegExp(`app\\.tare\\.\\w+\\.${className}`));
		});
	}

	test('autolinking links ML Kit only on Android', () => {
		const linkedPlatforms = ['ios', 'android'].filter((platform) => {
			const { dependencies } = runAutolinking('react-native-config', platform, copyDirectory);
			return '@react-native-ml-kit/text-recognition' in dependencies;
		});

		assert.deepEqual(linkedPlatforms, ['android']);
	});
});
