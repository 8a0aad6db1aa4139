const cleanups = [];

afterEach(async () => {
	while (cleanups.length > 0) await cleanups.pop()();
});

/** Runs `cleanup` after the current test, in reverse order of registration. */
export function registerCleanup(cleanup) {
	cleanups.push(cleanup);
}
