import { InvalidInputError } from '@/domain/errors';
import type { TargetInput } from '@/domain/helper';
import { getNextVersion } from '@/domain/record-version';
import { findTarget } from '@/domain/targets/topic-targets';
import { validateTarget } from '@/domain/targets/validate-target';
import { deleteRecord } from '@/services/delete-record';
import { runTransaction } from '@/services/run-transaction';
import type { ServiceContext } from '@/services/service-context';
import type { Transaction } from '@/stores/transaction';

/** An unchanged target keeps its version, so that it does not win a merge against a real edit. */
function putTarget(transaction: Transaction, input: TargetInput): void {
	const errors = validateTarget(input, transaction.getRow('topics', input.topicId));
	if (errors.length > 0) throw new InvalidInputError('target', errors);

	const savedTarget = findTarget(transaction.getRows('helpers'), input);
	const hasSameRange =
		savedTarget?.period === input.period &&
		savedTarget.min === input.min &&
		savedTarget.max === input.max;
	if (hasSameRange && savedTarget.hasAlert === input.hasAlert) return;
	transaction.putRow('helpers', {
		...input,
		id: savedTarget?.id ?? transaction.createUuid(),
		lastFiredAt: hasSameRange ? savedTarget.lastFiredAt : undefined,
		...getNextVersion(savedTarget, transaction.currentTime),
	});
}

/** Creates or replaces the target of one column. */
export function saveTarget(context: ServiceContext, input: TargetInput): Promise<void> {
	return runTransaction(context, (transaction) => putTarget(transaction, input));
}

/** Saves `inputs`, and deletes the topic's other targets. */
export function replaceTargets(
	context: ServiceContext,
	topicId: string,
	inputs: readonly TargetInput[],
): Promise<void> {
	const fieldIds = new Set(inputs.map(({ fieldId }) => fieldId));
	return runTransaction(context, (transaction) => {
		for (const input of inputs) putTarget(transaction, input);
		for (const helper of transaction.getRows('helpers')) {
			if (helper.kind !== 'target' || helper.topicId !== topicId) continue;
			if (!fieldIds.has(helper.fieldId)) deleteRecord(transaction, 'helpers', helper.id);
		}
	});
}
