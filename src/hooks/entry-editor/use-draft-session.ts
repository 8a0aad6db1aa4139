import { useEffect, useState } from 'react';

import type { EntryDraft } from '@/domain/entry-draft';
import { useServices } from '@/hooks/use-app';
import { DraftSession } from '@/services/entry/draft-session';
import type { ServiceContext } from '@/services/service-context';

/** Opens a session for the lifetime of the component. `openDraft` is called once. */
export function useDraftSession(
	openDraft: (context: ServiceContext) => EntryDraft,
	options = { shouldAutosave: true },
): DraftSession {
	const services = useServices();
	const [session] = useState(() => new DraftSession(services, openDraft(services), options));

	useEffect(() => {
		const closeSession = session.open();
		return () => void closeSession();
	}, [session]);

	return session;
}
