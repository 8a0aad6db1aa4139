import { type ConfigPlugin, withEntitlementsPlist } from 'expo/config-plugins';

/**
 * Removes the push entitlement that expo-notifications always adds. Mods run in reverse order, so
 * this plugin must be listed before that one.
 */
const withNoPushEntitlement: ConfigPlugin = (config) =>
	withEntitlementsPlist(config, (modConfig) => {
		delete modConfig.modResults['aps-environment'];
		return modConfig;
	});

export default withNoPushEntitlement;
