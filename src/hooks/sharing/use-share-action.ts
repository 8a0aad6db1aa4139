import { useLingui } from '@lingui/react/macro';

import type { Entry } from '@/domain/entry';
import type { Grant } from '@/domain/sharing/grant';
import { useServices } from '@/hooks/use-app';
import { type AsyncAction, useAsyncAction } from '@/hooks/use-async-action';
import { setEntryVisibility, shareEntry } from '@/services/sharing/sharing-service';

/** Queues a saved entry for the previewed grants, and first makes it public if it is private. */
export function useShareAction(
	onShared: (grants: readonly Grant[]) => void,
): AsyncAction<[entry: Entry, grants: readonly Grant[]]> {
	const { t } = useLingui();
	const services = useServices();
	return useAsyncAction(
		async (entry: Entry, grants: readonly Grant[]) => {
			if (entry.visibility === 'private')
				await setEntryVisibility(services, entry.id, 'public');
			await shareEntry(services, entry.id, grants);
			services.adapters.haptics.playEffect('success');
			onShared(grants);
		},
		t`Couldn’t share the entry`,
	);
}
