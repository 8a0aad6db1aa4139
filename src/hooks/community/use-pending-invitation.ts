import { router } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from '@/hooks/use-app';

/** Keeps an invitation that was opened before onboarding, in memory only. */
export function useHoldInvitation(pendingInvitation: string | undefined): void {
	const { store } = useServices().communities;
	useEffect(() => store.setState({ pendingInvitation }), [store, pendingInvitation]);
}

/** Opens the held invitation, if any. The journal's layout calls it, which mounts after onboarding. */
export function useOpenPendingInvitation(): void {
	const { store } = useServices().communities;
	useEffect(() => {
		const { pendingInvitation } = store.getState();
		if (pendingInvitation === undefined) return;
		store.setState({ pendingInvitation: undefined });
		router.push({ pathname: '/join', params: { invitation: pendingInvitation } });
	}, [store]);
}
