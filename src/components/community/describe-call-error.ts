import { findFinalRefusal } from '@/services/community/service-error';

/** Returns the service's reason for a refused call, and otherwise says that it is unreachable. */
export function describeCallError(error: unknown): string {
	return (
		findFinalRefusal(error)?.reason ??
		'Tare couldn’t reach this community. Check your connection, then try again.'
	);
}
