import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.tare.journal';

const BRAND_COLOR = '#B9602C';
const LIGHT_BACKGROUND_COLOR = '#F5F5F5';
const DARK_BACKGROUND_COLOR = '#060607';

const CAMERA_REASON =
	'Tare uses the camera to take photos for your entries and to scan invitations.';
const PHOTOS_REASON = 'Tare opens only the photos and screenshots that you pick for an entry.';
const FACE_ID_REASON =
	'Tare uses Face ID to unlock your journal and to confirm exports and deletions.';
const LOCAL_NETWORK_REASON =
	'Tare uses your Wi-Fi to find nearby phones and to share with the people you pair with.';

/** Permissions that the template or a library declares, and that the app never uses. */
const BLOCKED_PERMISSIONS = [
	// Photos and documents come through system pickers.
	'android.permission.READ_EXTERNAL_STORAGE',
	'android.permission.READ_MEDIA_IMAGES',
	'android.permission.WRITE_EXTERNAL_STORAGE',
	// Video recording, the debug overlay, requesting a network and reading the Wi-Fi's details.
	'android.permission.RECORD_AUDIO',
	'android.permission.SYSTEM_ALERT_WINDOW',
	'android.permission.CHANGE_NETWORK_STATE',
	'android.permission.ACCESS_WIFI_STATE',
	// Advertising and install attribution.
	'com.google.android.gms.permission.AD_ID',
	'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
	// Push messages.
	'android.permission.WAKE_LOCK',
	'com.google.android.c2dm.permission.RECEIVE',
	// Launcher badges.
	'android.permission.READ_APP_BADGE',
	'com.anddoes.launcher.permission.UPDATE_COUNT',
	'com.htc.launcher.permission.READ_SETTINGS',
	'com.htc.launcher.permission.UPDATE_SHORTCUT',
	'com.huawei.android.launcher.permission.CHANGE_BADGE',
	'com.huawei.android.launcher.permission.READ_SETTINGS',
	'com.huawei.android.launcher.permission.WRITE_SETTINGS',
	'com.majeur.launcher.permission.UPDATE_BADGE',
	'com.oppo.launcher.permission.READ_SETTINGS',
	'com.oppo.launcher.permission.WRITE_SETTINGS',
	'com.sec.android.provider.badge.permission.READ',
	'com.sec.android.provider.badge.permission.WRITE',
	'com.sonyericsson.home.permission.BROADCAST_BADGE',
	'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
	'me.everything.badger.permission.BADGE_COUNT_READ',
	'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/** Expo takes `version` from package.json. */
const config: ExpoConfig = {
	name: 'Tare',
	slug: 'tare',
	scheme: 'tare',
	platforms: ['ios', 'android'],
	orientation: 'portrait',
	userInterfaceStyle: 'automatic',
	primaryColor: BRAND_COLOR,
	icon: './assets/images/icon.png',
	experiments: { reactCompiler: true },
	updates: { enabled: false },
	locales: {
		de: './src/i18n/permission-prompts/de.json',
		es: './src/i18n/permission-prompts/es.json',
		fr: './src/i18n/permission-prompts/fr.json',
	},
	ios: {
		bundleIdentifier: APPLICATION_ID,
		icon: {
			light: './assets/images/icon.png',
			dark: './assets/images/icon-dark.png',
			tinted: './assets/images/icon-tinted.png',
		},
		infoPlist: {
			NSAppTransportSecurity: {
				NSAllowsArbitraryLoads: false,
				NSAllowsLocalNetworking: true,
			},
			NSBonjourServices: ['_tare._tcp'],
			NSLocalNetworkUsageDescription: LOCAL_NETWORK_REASON,
		},
	},
	android: {
		package: APPLICATION_ID,
		allowBackup: false,
		blockedPermissions: BLOCKED_PERMISSIONS,
		// react-native-keyboard-controller receives keyboard insets only in this mode.
		softwareKeyboardLayoutMode: 'resize',
		adaptiveIcon: {
			foregroundImage: './assets/images/adaptive-foreground.png',
			backgroundImage: './assets/images/adaptive-background.png',
			monochromeImage: './assets/images/adaptive-monochrome.png',
		},
	},
	plugins: [
		'./plugins/with-android-accent-color.ts',
		'./plugins/with-gradle-memory.ts',
		'./plugins/with-no-android-backup.ts',
		'./plugins/with-no-android-telemetry.ts',
		'./plugins/with-no-push-entitlement.ts',
		// Xcode 27 requires the scene lifecycle.
		['expo-build-properties', { ios: { enableSceneSupport: true } }],
		[
			'expo-camera',
			{
				cameraPermission: CAMERA_REASON,
				microphonePermission: false,
				recordAudioAndroid: false,
			},
		],
		[
			'expo-image-picker',
			{
				cameraPermission: CAMERA_REASON,
				photosPermission: PHOTOS_REASON,
				microphonePermission: false,
			},
		],
		['expo-local-authentication', { faceIDPermission: FACE_ID_REASON }],
		// No language of the app is right-to-left, but Android would mirror it on an Arabic phone.
		['expo-localization', { supportsRTL: false }],
		[
			'expo-notifications',
			{ icon: './assets/images/notification-icon.png', color: BRAND_COLOR },
		],
		['expo-router', { root: './src/app', sitemap: false }],
		['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: FACE_ID_REASON }],
		[
			'expo-splash-screen',
			{
				image: './assets/images/splash.png',
				imageWidth: 180,
				backgroundColor: LIGHT_BACKGROUND_COLOR,
				dark: {
					image: './assets/images/splash-dark.png',
					backgroundColor: DARK_BACKGROUND_COLOR,
				},
			},
		],
	],
};

export default config;
