import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ConnectionStatus } from '@/domain/community/community';
import { RecordNotFoundError } from '@/domain/errors';
import type { TransferStore } from '@/services/outbox/transfer-store';
import type { BackgroundService, ServiceContext } from '@/services/service-context';

import {
	type CommunityConnection,
	createCommunityConnection,
	type SessionTask,
} from './connection';
import { createDepartureSender, type DepartureSender } from './departures';
import type { DownloadProgress } from './download-tracker';

interface CommunityState {
	readonly statusByCommunityId: Readonly<Record<string, ConnectionStatus>>;
	readonly downloadByCommunityId: Readonly<Record<string, DownloadProgress | undefined>>;
	/** An invitation that was opened before onboarding. It is never stored. */
	readonly pendingInvitation?: string;
}

export interface CommunityConnections extends BackgroundService {
	readonly store: StoreApi<CommunityState>;
	readonly departures: DepartureSender;
	/** Retries every disconnected community now, without waiting for its backoff. */
	reconnect(): void;
	/** Runs a remote call. Rejects if the community is unreachable or the app is in the background. */
	runTask<Result>(communityId: string, task: SessionTask<Result>): Promise<Result>;
}

export interface CommunityContext extends ServiceContext {
	readonly communities: CommunityConnections;
}

/** Keeps one connection per joined community while the app is in the foreground, and none otherwise. */
export function startCommunityConnections(
	context: ServiceContext,
	transferStore: TransferStore,
): CommunityConnections {
	const { journal } = context;
	const { appLifecycle, network } = context.adapters;
	const store = createStore<CommunityState>(() => ({
		statusByCommunityId: {},
		downloadByCommunityId: {},
	}));
	const departures = createDepartureSender(context);
	const connectionById = new Map<string, CommunityConnection>();

	function addConnection(communityId: string): void {
		const connection = createCommunityConnection(context, communityId, transferStore, {
			onStatusChange: (status) =>
				store.setState(({ statusByCommunityId }) => ({
					statusByCommunityId: { ...statusByCommunityId, [communityId]: status },
				})),
			onDownloadChange: (progress) =>
				store.setState(({ downloadByCommunityId }) => ({
					downloadByCommunityId: { ...downloadByCommunityId, [communityId]: progress },
				})),
		});
		connectionById.set(communityId, connection);
		if (appLifecycle.isForeground()) connection.connect();
	}

	function reconcileConnections(): void {
		const { communities } = journal.store.getState();
		for (const [communityId, connection] of connectionById) {
			if (communities.has(communityId)) continue;
			connectionById.delete(communityId);
			void connection.disconnect();
		}
		for (const communityId of communities.keys()) {
			if (!connectionById.has(communityId)) addConnection(communityId);
		}
	}

	function applyForegroundState(): void {
		for (const connection of connectionById.values()) {
			if (appLifecycle.isForeground()) connection.connect();
			else void connection.disconnect();
		}
		if (appLifecycle.isForeground()) departures.resume();
		else void departures.pause();
	}

	async function runTask<Result>(
		communityId: string,
		task: SessionTask<Result>,
	): Promise<Result> {
		const connection = connectionById.get(communityId);
		if (!connection) throw new RecordNotFoundError('communities', communityId);
		if (!appLifecycle.isForeground())
			throw new Error('runTask requires the app in the foreground');
		return connection.runTask(task);
	}

	reconcileConnections();
	if (appLifecycle.isForeground()) departures.resume();
	const unsubscribes = [
		journal.store.subscribe(reconcileConnections),
		appLifecycle.subscribeToForeground(applyForegroundState),
		network.subscribeToState(applyForegroundState),
	];

	async function stopConnections(): Promise<void> {
		for (const unsubscribe of unsubscribes) unsubscribe();
		const connections = [...connectionById.values()];
		connectionById.clear();
		await Promise.all([
			departures.pause(),
			...connections.map((connection) => connection.disconnect()),
		]);
	}

	return { store, departures, reconnect: applyForegroundState, runTask, stop: stopConnections };
}
