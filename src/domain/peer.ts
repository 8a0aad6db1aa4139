import type { NearbyAddress } from './nearby-address';

/** A phone that the user has paired with. */
export interface Peer {
	/** The peer's public key. */
	readonly id: string;
	readonly displayName: string;
	/** Hexadecimal. */
	readonly pairKey: string;
	readonly pairedAt: number;
	readonly lastSeenAt: number;
	/** Where the peer last listened. It is dialled in case discovery fails. */
	readonly lastAddress?: NearbyAddress;
}
