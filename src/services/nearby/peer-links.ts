import type { NearbyAddress } from '@/domain/nearby-address';
import type { TransferStore } from '@/services/outbox/transfer-store';
import type { BackgroundService, ServiceContext } from '@/services/service-context';

import type { NearbyStore } from './nearby-state';
import { createPeerLink, type PeerLink } from './peer-link';
import type { Session } from './protocol/session';

export type PeerLinks = BackgroundService & Pick<PeerLink, 'runSession'>;

/** Gives each session to its peer's link, and closes the sessions of a peer that is unpaired. */
export function startPeerLinks(
	context: ServiceContext,
	store: NearbyStore,
	transferStore: TransferStore,
): PeerLinks {
	const journalStore = context.journal.store;
	const linkByPeerKey = new Map<string, PeerLink>();
	const sessionTasks = new Set<Promise<void>>();

	const unsubscribe = journalStore.subscribe(({ peers }) => {
		for (const [peerKey, link] of linkByPeerKey) {
			if (!peers.has(peerKey)) link.closeSessions();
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
