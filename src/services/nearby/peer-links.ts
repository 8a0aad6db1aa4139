import type { NearbyAddress } from '@/domain/nearby-address';
import type { TransferStore } from '@/services/outbox/transfer-store';
import type { BackgroundService, ServiceContext } from '@/services/service-context';
import { findIdentity } from '@/stores/selectors';

import type { NearbyStore } from './nearby-state';
import { createPeerLink, type PeerLink } from './peer-link';
import type { Session } from './protocol/session';

export type PeerLinks = BackgroundService & Pick<PeerLink, 'runSession'>;

/** Gives each session to its peer's link, and tells the links of an unpairing or a new name. */
export function startPeerLinks(
	context: ServiceContext,
	store: NearbyStore,
	transferStore: TransferStore,
): PeerLinks {
	const journalStore = context.journal.store;
	const linkByPeerKey = new Map<string, PeerLink>();
	const sessionTasks = new Set<Promise<void>>();

	const unsubscribe = journalStore.subscribe((state, previousState) => {
		const displayName = findIdentity(state)?.displayName;
		const isRenamed = displayName !== findIdentity(previousState)?.displayName;
		for (const [peerKey, link] of linkByPeerKey) {
			if (!state.peers.has(peerKey)) link.closeSessions();
			else if (displayName && isRenamed) link.sendDisplayName(displayName);
		}
	});

	async function runSession(session: Session, dialedAddress?: NearbyAddress): Promise<void> {
		const { peerKey } = session;
		// The user may have unpaired during the handshake.
		if (!journalStore.getState().peers.has(peerKey)) {
			session.close();
			return;
		}

		const link =
			linkByPeerKey.get(peerKey) ?? createPeerLink(context, store, transferStore, peerKey);
		linkByPeerKey.set(peerKey, link);
		const task = link.runSession(session, dialedAddress);
		sessionTasks.add(task);
		await task;
		sessionTasks.delete(task);
	}

	async function stopLinks(): Promise<void> {
		unsubscribe();
		for (const link of linkByPeerKey.values()) link.closeSessions();
		await Promise.all(sessionTasks);
	}

	return { runSession, stop: stopLinks };
}
