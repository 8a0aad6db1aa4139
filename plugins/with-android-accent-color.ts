import { AndroidConfig, type ConfigPlugin, withAndroidStyles } from 'expo/config-plugins';

/** Colours date and time dialogs and text selection with `primaryColor` instead of teal. */
const withAndroidAccentColor: ConfigPlugin = (config) =>
	withAndroidStyles(config, (modConfig) => {
		modConfig.modResults = AndroidConfig.Styles.assignStylesValue(modConfig.modResults, {
			add: true,
			parent: AndroidConfig.Styles.getAppThemeGroup(),
			name: 'colorAccent',
			value: '@color/colorPrimary',
		});
		return modConfig;
	});

export default withAndroidAccentColor;
