import { AndroidConfig, type ConfigPlugin, withGradleProperties } from 'expo/config-plugins';

const JVM_ARGUMENTS = '-Xmx4096m -XX:MaxMetaspaceSize=1536m';

/** A release build's lint and KSP tasks can exhaust the template's 512 MB of metaspace. */
const withGradleMemory: ConfigPlugin = (config) =>
	withGradleProperties(config, (modConfig) => {
		modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
			modConfig.modResults,
			'org.gradle.jvmargs',
			JVM_ARGUMENTS,
		);
		return modConfig;
	});

export default withGradleMemory;
