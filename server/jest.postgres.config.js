const { projects, testTimeout } = require('../jest.config');

// Runs the API suite and two scenarios a second time, on PostgreSQL, and the tests that need real processes.
module.exports = {
	...projects.find(({ displayName }) => displayName === 'node'),
	displayName: 'postgres',
	rootDir: '..',
	testMatch: [
		'<rootDir>/server/test/api/*.test.ts',
		'<rootDir>/test/scenarios/community-{restore,departures}.test.ts',
		'<rootDir>/server/test/**/*.postgres-test.ts',
	],
	testTimeout,
	globals: { TEST_STORE: 'postgres' },
	globalSetup: '<rootDir>/server/test/support/check-database.ts',
};
