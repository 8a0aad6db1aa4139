export interface Identity {
	/** The Ed25519 public key in hexadecimal. The private key is in secure storage. */
	readonly id: string;
	readonly displayName: string;
	/** Set by recovery. While `displayName` equals it, a recovered name replaces it. */
	readonly placeholderName?: string;
	readonly createdAt: number;
}
