import { runInThisContext } from 'node:vm';

// Jest gives each test file a copy of `process`; only the real one changes the time zone.
const { env } = runInThisContext('process');

/** Runs the tests of the enclosing `describe` block in `timeZone`. */
export function setUpTimeZone(timeZone) {
	const defaultTimeZone = env.TZ;
	beforeAll(() => {
		env.TZ = timeZone;
	});
	afterAll(() => {
		env.TZ = defaultTimeZone;
	});
}
