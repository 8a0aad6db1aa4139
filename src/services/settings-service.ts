import type { Settings } from '@/domain/settings';
import { getSettings } from '@/stores/selectors';

import { runTransaction } from './run-transaction';
import type { ServiceContext } from './service-context';

export async function updateSettings(
	context: ServiceContext,
	changes: Partial<Settings>,
): Promise<void> {
	await runTransaction(context, (transaction) => {
		transaction.putRow('settings', { ...getSettings(transaction.state), ...changes });
	});
}
