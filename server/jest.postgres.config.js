const { projects, testTimeout } = require('../jest.config');

if (!process.env.DATABASE_URL) {
	console.error(
		'DATABASE_URL is not set: it must be the address of a PostgreSQL role that can create databases',
	);
	process.exit(1);
}

// Runs the API suite a second time, on PostgreSQL, and the tests that need real processes.
module.exports = {
	...projects.find(({ displayName }) => displayName === 'node'),
	displayName: 'postgres',
	rootDir: '..',
	testMatch: [
		'<rootDir>/server/test/api/*.test.ts',
		'<rootDir>/server/test/**/*.postgres-test.ts',
	],
	testTimeout,
	globals: { TEST_STORE: 'postgres' },
	globalSetup: '<rootDir>/server/test/support/check-database.ts',
};
