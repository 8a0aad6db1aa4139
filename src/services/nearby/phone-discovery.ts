import type { Closeable, DiscoveredService, DiscoveryErrorCode } from '@/adapters/nearby-transport';
import {
	formatAddress,
	isLocalHost,
	isSameAddress,
	type NearbyAddress,
} from '@/domain/nearby-address';
import type { ServiceContext } from '@/services/service-context';
import { getIdentity } from '@/stores/selectors';

import type { DiscoveredPhone, NearbyStore } from './nearby-state';
import { MAX_DISCOVERED_SERVICE_COUNT } from './protocol/limits';
import { createRetryTimer } from './retry-timer';

interface PhoneDiscoveryOptions {
	readonly store: NearbyStore;
	readonly port: number;
	/** A phone is listed once this resolves, so that a paired one never appears as unpaired. */
	readonly identifyPhone: (address: NearbyAddress) => Promise<void>;
}

export interface PhoneDiscovery extends Closeable {
	readonly listAddresses: () => NearbyAddress[];
	readonly restart: () => void;
}

interface FoundPhone {
	readonly address: NearbyAddress;
	readonly displayName?: string;
	isIdentified: boolean;
}

/** Advertises this phone, and keeps `discoveredPhones` and `discoveryErrorCode` in `store` current. */
export function startPhoneDiscovery(
	{ adapters, journal }: ServiceContext,
	{ store, port, identifyPhone }: PhoneDiscoveryOptions,
): PhoneDiscovery {
	const { nearbyTransport, cryptography } = adapters;
	const retryTimer = createRetryTimer(restartDiscovery);
	const ownInstanceNames = new Set<string>();
	const phoneByInstanceName = new Map<string, FoundPhone>();
	let advertisement: Closeable | undefined;
	let scan: Closeable | undefined;

	function publishPhones(): void {
		// A phone that changes its advertisement briefly has two.
		const phoneByAddress = new Map<string, DiscoveredPhone>();
		for (const { address, displayName, isIdentified } of phoneByInstanceName.values()) {
			if (!isIdentified || displayName === undefined) continue;
			phoneByAddress.set(formatAddress(address), { address, displayName });
		}
		store.setState({ discoveredPhones: [...phoneByAddress.values()] });
	}

	function isNewRemoteService(service: DiscoveredService): boolean {
		const { ownAddress } = store.getState();
		return (
			!ownInstanceNames.has(service.instanceName) &&
			!isSameAddress(service, ownAddress) &&
			!isSameAddress(service, phoneByInstanceName.get(service.instanceName)?.address) &&
			isLocalHost(service.host, ownAddress?.host)
		);
	}

	async function addPhone({
		instanceName,
		displayName,
		...address
	}: DiscoveredService): Promise<void> {
		const phone = { address, displayName, isIdentified: false };
		phoneByInstanceName.set(instanceName, phone);
		await identifyPhone(address);
		phone.isIdentified = true;
		if (phoneByInstanceName.has(instanceName)) publishPhones();
	}

	function handleFound(service: DiscoveredService): void {
		// Any result, this phone's own included, shows that discovery works again.
		store.setState({ discoveryErrorCode: undefined });
		if (phoneByInstanceName.size >= MAX_DISCOVERED_SERVICE_COUNT) return;
		if (isNewRemoteService(service)) void addPhone(service);
	}

	function handleLost(instanceName: string): void {
		if (phoneByInstanceName.delete(instanceName)) publishPhones();
	}

	/** A denial is retried too: iOS can report one while its permission prompt is still open. */
	function handleError(discoveryErrorCode: DiscoveryErrorCode): void {
		store.setState({ discoveryErrorCode });
		retryTimer.schedule();
	}

	function replaceAdvertisement(): void {
		const instanceName = cryptography.createUuid();
		const displayName = store.getState().isAcceptingPairing
			? getIdentity(journal.store.getState()).displayName
			: undefined;
		ownInstanceNames.add(instanceName);
		advertisement?.close();
		advertisement = nearbyTransport.startAdvertising(
			{ instanceName, port, displayName },
			handleError,
		);
	}

	function stopScan(): void {
		scan?.close();
		phoneByInstanceName.clear();
		publishPhones();
	}

	function restartDiscovery(): void {
		stopScan();
		replaceAdvertisement();
		scan = nearbyTransport.startDiscovery({
			onFound: handleFound,
			onLost: handleLost,
			onError: handleError,
		});
	}

	restartDiscovery();
	const unsubscribe = store.subscribe((state, previousState) => {
		if (state.isAcceptingPairing !== previousState.isAcceptingPairing) replaceAdvertisement();
	});

	return {
		listAddresses: () => [...phoneByInstanceName.values()].map(({ address }) => address),
		restart() {
			retryTimer.reset();
			store.setState({ discoveryErrorCode: undefined });
			restartDiscovery();
		},
		close() {
			unsubscribe();
			retryTimer.reset();
			advertisement?.close();
			stopScan();
			store.setState({ discoveryErrorCode: undefined });
		},
	};
}
