import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

/** ML Kit uploads usage metrics through this library, which discards them without a backend. */
const TRANSPORT_PACKAGE = 'com.google.android.datatransport.runtime';
const TRANSPORT_SERVICES = [
	`${TRANSPORT_PACKAGE}.backends.TransportBackendDiscovery`,
	`${TRANSPORT_PACKAGE}.scheduling.jobscheduling.JobInfoSchedulerService`,
];
const TRANSPORT_RECEIVER = `${TRANSPORT_PACKAGE}.scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver`;

/** Makes Play services download a scanner screen that the app never opens. */
const MODULE_DOWNLOAD_METADATA = 'com.google.mlkit.vision.DEPENDENCIES';

interface RemovalMarker {
	readonly $: { readonly 'android:name': string; readonly 'tools:node': 'remove' };
}

/** Tells Gradle's manifest merger to drop the element called `name` from every library. */
function createRemovalMarker(name: string): RemovalMarker {
	return { $: { 'android:name': name, 'tools:node': 'remove' } };
}

/** Idempotent, since prebuild can run again on its own output. */
function markForRemoval<Element extends { $: { 'android:name': string } }>(
	elements: readonly Element[] | undefined,
	names: readonly string[],
): (Element | RemovalMarker)[] {
	const otherElements = (elements ?? []).filter(({ $ }) => !names.includes($['android:name']));
	return [...otherElements, ...names.map(createRemovalMarker)];
}

const withNoAndroidTelemetry: ConfigPlugin = (config) =>
	withAndroidManifest(config, (modConfig) => {
		const manifest = AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
		const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
		application.service = markForRemoval(application.service, TRANSPORT_SERVICES);
		application.receiver = markForRemoval(application.receiver, [TRANSPORT_RECEIVER]);
		application['meta-data'] = markForRemoval(application['meta-data'], [
			MODULE_DOWNLOAD_METADATA,
		]);
		// expo-notifications links Firebase Messaging, which local notifications do not need.
		AndroidConfig.Manifest.addMetaDataItemToMainApplication(
			application,
			'firebase_messaging_auto_init_enabled',
			'false',
		);
		return modConfig;
	});

export default withNoAndroidTelemetry;
