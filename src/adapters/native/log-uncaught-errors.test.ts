import { logUncaughtErrors } from './log-uncaught-errors';

const error = new TypeError('value is undefined');

afterEach(() => {
	delete globalThis.HermesInternal;
});

test('logs an uncaught error before the default handler receives it', () => {
	const calls = [];
	ErrorUtils.setGlobalHandler((...handlerArguments) =>
		calls.push(['default', ...handlerArguments]),
	);
	logUncaughtErrors({ logError: (loggedError) => calls.push(['log', loggedError]) });

	ErrorUtils.reportFatalError(error);

	expect(calls).toEqual([
		['log', error],
		['default', error, true],
	]);
});

test('logs a rejection that Hermes reports as unhandled', () => {
	const logError = jest.fn();
	globalThis.HermesInternal = {
		enablePromiseRejectionTracker: ({ onUnhandled }) => onUnhandled(0, error),
	};

	logUncaughtErrors({ logError });

	expect(logError).toHaveBeenCalledWith(error);
});
