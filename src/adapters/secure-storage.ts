export const SECRET_NAMES = ['database-key', 'identity-private-key'] as const;

export type SecretName = (typeof SECRET_NAMES)[number];

/** The keychain or keystore. Its values never migrate to another phone. */
export interface SecureStorage {
	/** Resolves to undefined for an absent secret, and can do so after a failure too. */
	getSecret(name: SecretName): Promise<string | undefined>;
	setSecret(name: SecretName, value: string): Promise<void>;
	deleteSecret(name: SecretName): Promise<void>;
}
