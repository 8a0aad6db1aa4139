export interface Identity {
	/** The Ed25519 public key in hexadecimal. The private key is in secure storage. */
	readonly id: string;
	readonly displayName: string;
	readonly createdAt: number;
}
