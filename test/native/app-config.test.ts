import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { LANGUAGES } from '@/domain/language';

import { PROJECT_DIRECTORY, runAutolinking, runExpoCommand } from './run-expo-command';

const TRANSPORT_PACKAGE = 'com.google.android.datatransport.runtime';

const config = JSON.parse(runExpoCommand('expo', ['config', '--type', 'introspect', '--json']));
const { autolinkedModules, modResults } = config._internal;
const { entitlements, infoPlist } = modResults.ios;
const { manifest } = modResults.android.manifest;
const [application] = manifest.application;
const [mainActivity] = application.activity;

function getNames(elements) {
	return elements.map((element) => element.$['android:name']);
}

function getRemovedNames(elements) {
	return getNames(elements.filter((element) => element.$['tools:node'] === 'remove'));
}

function readLibraryPermissions(packageName) {
	const packageDirectory = path.join(PROJECT_DIRECTORY, 'node_modules', packageName);
	const manifestPath = path.join(packageDirectory, 'android/src/main/AndroidManifest.xml');
	if (!existsSync(manifestPath)) return [];
	const pattern = /<uses-permission[^>]*android:name="([^"]+)"/g;
	return [...readFileSync(manifestPath, 'utf8').matchAll(pattern)].map((match) => match[1]);
}

/** Merges the manifests as Gradle does. Those of Maven dependencies are not in node_modules. */
function getMergedPermissions() {
	const { dependencies } = runAutolinking('react-native-config', 'android');
	const declaredPermissions = new Set([
		...getNames(manifest['uses-permission']),
		...[...autolinkedModules, ...Object.keys(dependencies)].flatMap(readLibraryPermissions),
	]);
	const removedPermissions = getRemovedNames(manifest['uses-permission']);
	return [...declaredPermissions].filter((name) => !removedPermissions.includes(name));
}

/** Returns the identifiers in the first column of the checklist's tables that match `pattern`. */
function readDocumentedPermissions(pattern) {
	const checklist = readFileSync(
		path.join(PROJECT_DIRECTORY, 'docs/reference/device-checklist.md'),
		'utf8',
	);
	const identifiers = [...checklist.matchAll(/^\| `(\w+)` +\| \w/gm)].map((match) => match[1]);
	return identifiers.filter((identifier) => pattern.test(identifier)).sort();
}

describe('both platforms', () => {
	test('links no update service or development launcher', () => {
		expect(autolinkedModules.filter((name) => /^expo-(updates|dev-)/.test(name))).toEqual([]);
	});

	test('names no hosted project', () => {
		expect(JSON.stringify(config)).not.toMatch(/projectId|googleServicesFile/);
	});
});

describe('Android', () => {
	test('requests exactly the permissions whose reasons are documented', () => {
		const expectedPermissions = readDocumentedPermissions(/^[A-Z_]+$/).map(
			(name) => `android.permission.${name}`,
		);

		expect(getMergedPermissions().sort()).toEqual(expectedPermissions);
	});

	test.each([
		'com.google.android.gms.permission.AD_ID',
		'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
		'com.google.android.c2dm.permission.RECEIVE',
	])('removes %s from every dependency', (permission) => {
		expect(getRemovedNames(manifest['uses-permission'])).toContain(permission);
	});

	test('disables cloud backup and device transfer', () => {
		expect(application.$).toMatchObject({
			'android:allowBackup': 'false',
			'android:dataExtractionRules': '@xml/data_extraction_rules',
		});
	});

	test('removes the components that upload ML Kit telemetry', () => {
		expect(getRemovedNames([...application.service, ...application.receiver])).toEqual([
			`${TRANSPORT_PACKAGE}.backends.TransportBackendDiscovery`,
			`${TRANSPORT_PACKAGE}.scheduling.jobscheduling.JobInfoSchedulerService`,
			`${TRANSPORT_PACKAGE}.scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver`,
		]);
	});

	test('requests no ML Kit download', () => {
		expect(getRemovedNames(application['meta-data'])).toContain(
			'com.google.mlkit.vision.DEPENDENCIES',
		);
	});

	test('does not register with Firebase Messaging', () => {
		expect(application['meta-data']).toContainEqual({
			$: { 'android:name': 'firebase_messaging_auto_init_enabled', 'android:value': 'false' },
		});
	});

	test('does not enable cleartext HTTP', () => {
		expect(application.$).not.toHaveProperty('android:usesCleartextTraffic');
	});

	test('reports the keyboard as an inset', () => {
		expect(mainActivity.$['android:windowSoftInputMode']).toBe('adjustResize');
	});

	test('keeps a left-to-right layout in every language', () => {
		expect(modResults.android.strings.resources.string).toContainEqual({
			$: { name: 'ExpoLocalization_supportsRTL', translatable: 'false' },
			_: 'false',
		});
	});

	test("raises Gradle's metaspace limit", () => {
		expect(modResults.android.gradleProperties).toContainEqual({
			type: 'property',
			key: 'org.gradle.jvmargs',
			value: expect.stringContaining('-XX:MaxMetaspaceSize=1536m'),
		});
	});

	test('opens only tare:// links', () => {
		const dataElements = mainActivity['intent-filter'].flatMap((filter) => filter.data ?? []);

		expect(dataElements).toEqual([{ $: { 'android:scheme': 'tare' } }]);
	});
});

describe('iOS', () => {
	const usageKeys = Object.keys(infoPlist)
		.filter((key) => key.endsWith('UsageDescription'))
		.sort();

	test('declares exactly the permissions whose reasons are documented', () => {
		expect(usageKeys).toEqual(readDocumentedPermissions(/UsageDescription$/));
	});

	test.each(usageKeys)('replaces the default text of %s with a sentence about Tare', (key) => {
		expect(infoPlist[key]).toMatch(/^Tare .+\.$/);
	});

	test.each(LANGUAGES.slice(1))('translates every permission prompt into "%s"', (language) => {
		const { ios: prompts } = jest.requireActual(`@/i18n/permission-prompts/${language}.json`);

		expect(Object.keys(prompts).sort()).toEqual(usageKeys);
	});

	test('has no push, iCloud or other entitlement', () => {
		expect(entitlements).toEqual({});
	});

	test('does not run in the background', () => {
		expect(infoPlist).not.toHaveProperty('UIBackgroundModes');
	});

	test('does not show its documents in the Files app', () => {
		expect(infoPlist).not.toHaveProperty('UIFileSharingEnabled');
	});

	test('requires HTTPS outside the local network', () => {
		expect(infoPlist.NSAppTransportSecurity).toEqual({
			NSAllowsArbitraryLoads: false,
			NSAllowsLocalNetworking: true,
		});
	});

	test('browses only its own Bonjour service', () => {
		expect(infoPlist.NSBonjourServices).toEqual(['_tare._tcp']);
	});

	test('follows the system appearance', () => {
		expect(infoPlist.UIUserInterfaceStyle).toBe('Automatic');
	});
});
