import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import {
	AndroidConfig,
	type ConfigPlugin,
	withAndroidManifest,
	withDangerousMod,
} from 'expo/config-plugins';

const RESOURCE_NAME = 'data_extraction_rules';
const DOMAINS = [
	'root',
	'file',
	'database',
	'sharedpref',
	'external',
	'device_root',
	'device_file',
	'device_database',
	'device_sharedpref',
];
const EXCLUSIONS = DOMAINS.map((domain) => `<exclude domain="${domain}" path="." />`).join(
	'\n\t\t',
);
const RULES_XML = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
	<cloud-backup>
		${EXCLUSIONS}
	</cloud-backup>
	<device-transfer>
		${EXCLUSIONS}
	</device-transfer>
</data-extraction-rules>
`;

const withRulesFile: ConfigPlugin = (config) =>
	withDangerousMod(config, [
		'android',
		async (modConfig) => {
			const { platformProjectRoot } = modConfig.modRequest;
			const outputDirectory = path.join(platformProjectRoot, 'app/src/main/res/xml');
			await mkdir(outputDirectory, { recursive: true });
			await writeFile(path.join(outputDirectory, `${RESOURCE_NAME}.xml`), RULES_XML);
			return modConfig;
		},
	]);

const withRulesAttribute: ConfigPlugin = (config) =>
	withAndroidManifest(config, (modConfig) => {
		const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
		application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
		return modConfig;
	});

/** From Android 12, a transfer to a new phone ignores `allowBackup` and obeys only these rules. */
const withNoAndroidBackup: ConfigPlugin = (config) => withRulesAttribute(withRulesFile(config));

export default withNoAndroidBackup;
