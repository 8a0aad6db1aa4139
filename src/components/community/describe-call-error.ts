import { DatabaseWriteError } from '@/domain/errors';
import { findFinalRefusal } from '@/services/community/service-error';

/** Returns the service's reason for a refused call, and otherwise says that it is unreachable. */
export function describeCallError(error: unknown): string {
	if (error instanceof DatabaseWriteError)
		return 'This phone couldn’t save what the community sent. Check that there’s free space.';
	return (
		findFinalRefusal(error)?.reason ??
		'Tare couldn’t reach this community. Check your connection, then try again.'
	);
}
