import { useQuery } from '@tanstack/react-query';

import type { ErrorRecord } from '@/domain/error-record';

import { useAdapters } from './use-app';

/** Returns the error log, newest first, or undefined while it loads. */
export function useErrorRecords(): readonly ErrorRecord[] | undefined {
	const { errorLog } = useAdapters();
	return useQuery({ queryKey: ['error-log'], queryFn: () => errorLog.readRecords() }).data;
}
