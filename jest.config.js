// A time zone with daylight saving time, so that local-day arithmetic is tested on every machine.
process.env.TZ = 'America/New_York';

const esmPackages = [
	'react-native',
	'@react-native',
	'expo',
	'@expo',
	'standard-navigation',
	'heroui-native',
	'uniwind',
	'@shopify/flash-list',
	'@gorhom',
	'@noble',
	'@scure',
	'@exodus',
	'ensure-string',
	'd3-',
	'internmap',
	'lucide-react-native',
];

const sharedConfig = {
	transformIgnorePatterns: [
		`/node_modules/(?!${esmPackages.join('|')})`,
		'/node_modules/@react-native/babel-preset/',
		'/node_modules/react-native-(reanimated|worklets)/plugin/',
	],
	// Reading a global from Jest's sandbox is slow, so these are passed to each module as locals.
	sandboxInjectedGlobals: ['Array', 'Math', 'Number', 'Object', 'String'],
	moduleNameMapper: {
		'\\.css$': '<rootDir>/test/setup/empty-module.js',
		'^@/(.*)$': '<rootDir>/src/$1',
		'^@test/(.*)$': '<rootDir>/test/$1',
	},
};

function createPlatformProject(platform, testMatch) {
	return {
		...sharedConfig,
		displayName: platform,
		preset: `jest-expo/${platform}`,
		testMatch,
		setupFiles: ['<rootDir>/test/setup/native-mocks.js'],
		transform: { '\\.mjs$': 'babel-jest' },
	};
}

const nativeAdapterTests = '<rootDir>/src/adapters/native/**/*.test.{ts,tsx}';

module.exports = {
	// With a cold cache, the first route test also transforms every module of the app.
	testTimeout: 300_000,
	// The default reserves a core for the idle parent process, which leaves one worker on two cores.
	maxWorkers: '100%',
	workerIdleMemoryLimit: '2GB',
	projects: [
		{
			...sharedConfig,
			displayName: 'node',
			transform: { '\\.(mjs|[jt]sx?)$': 'babel-jest' },
			testMatch: ['<rootDir>/**/*.test.ts'],
			testPathIgnorePatterns: ['/node_modules/', '<rootDir>/src/adapters/native/'],
		},
		createPlatformProject('ios', ['<rootDir>/**/*.test.tsx', nativeAdapterTests]),
		createPlatformProject('android', [
			'<rootDir>/test/{acceptance,native}/*.test.tsx',
			nativeAdapterTests,
		]),
	],
};
