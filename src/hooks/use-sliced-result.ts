import { useEffect, useState } from 'react';

import { TimeSlicer } from '@/domain/time-slicer';

type Outcome<Result> = { readonly result: Result } | { readonly error: unknown };

/**
 * Runs `computeResult` in time slices whenever `request` changes, and aborts the previous run.
 * Returns the last completed result, which can be that of an earlier request. An undefined
 * `request` starts no run, and a failure is thrown to the error boundary.
 */
export function useSlicedResult<Request, Result>(
	request: Request | undefined,
	computeResult: (request: Request, slicer: TimeSlicer) => Promise<Result>,
): Result | undefined {
	const [outcome, setOutcome] = useState<Outcome<Result>>();

	useEffect(() => {
		if (request === undefined) return undefined;
		const controller = new AbortController();

		function completeRun(nextOutcome: Outcome<Result>): void {
			if (!controller.signal.aborted) setOutcome(nextOutcome);
		}

		computeResult(request, new TimeSlicer(controller.signal)).then(
			(result) => completeRun({ result }),
			(error: unknown) => completeRun({ error }),
		);
		return () => controller.abort();
	}, [request, computeResult]);

	if (outcome && 'error' in outcome) throw outcome.error;
	return outcome?.result;
}
