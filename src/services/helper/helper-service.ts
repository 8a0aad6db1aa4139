import { InvalidInputError } from '@/domain/errors';
import type { HelperInput, WindowHelper } from '@/domain/helper';
import { getRetainedFiredAt } from '@/domain/helpers/alert';
import { validateHelper } from '@/domain/helpers/validate-helper';
import { getNextVersion } from '@/domain/record-version';
import { deleteRecord } from '@/services/delete-record';
import { runTransaction } from '@/services/run-transaction';
import type { ServiceContext } from '@/services/service-context';

/** Replaces the helper with `helperId`, or creates one. */
export function saveHelper(
	context: ServiceContext,
	input: HelperInput,
	helperId?: string,
): Promise<WindowHelper> {
	return runTransaction(context, (transaction) => {
		const errors = validateHelper(input, transaction.getRow('topics', input.topicId));
		if (errors.length > 0) throw new InvalidInputError('helper', errors);

		const savedHelper = helperId ? transaction.getRow('helpers', helperId) : undefined;
		const metadata = {
			id: helperId ?? transaction.createUuid(),
			...getNextVersion(savedHelper, transaction.currentTime),
		};
		const helper: WindowHelper =
			input.kind === 'alert'
				? { ...input, ...metadata, lastFiredAt: getRetainedFiredAt(input, savedHelper) }
				: { ...input, ...metadata };
		transaction.putRow('helpers', helper);
		return helper;
	});
}

export function deleteHelper(context: ServiceContext, helperId: string): Promise<void> {
	return runTransaction(context, (transaction) => deleteRecord(transaction, 'helpers', helperId));
}
