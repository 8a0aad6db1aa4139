import type { ErrorLog } from '@/adapters/error-log';

interface HermesRuntime {
	enablePromiseRejectionTracker(options: {
		readonly allRejections: boolean;
		readonly onUnhandled: (rejectionId: number, error: unknown) => void;
	}): void;
}

/** Logs unhandled rejections, and uncaught errors before React Native handles them as usual. */
export function logUncaughtErrors({ logError }: ErrorLog): void {
	const defaultHandler = ErrorUtils.getGlobalHandler();
	ErrorUtils.setGlobalHandler((error, isFatal) => {
		logError(error);
		defaultHandler(error, isFatal);
	});

	const { HermesInternal } = globalThis as { HermesInternal?: HermesRuntime };
	HermesInternal?.enablePromiseRejectionTracker({
		allRejections: true,
		onUnhandled: (_rejectionId, error) => logError(error),
	});
}
