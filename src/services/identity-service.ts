import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';

import type { Adapters } from '@/adapters/adapters';
import { InvalidInputError } from '@/domain/errors';
import { validateName } from '@/domain/validate-topic';
import { getIdentity } from '@/stores/selectors';
import { deriveKeyPair, type KeyPair, PRIVATE_KEY_BYTE_LENGTH } from '@tare/protocol/identity-keys';

import { runTransaction } from './run-transaction';
import type { ServiceContext } from './service-context';

function normalizeDisplayName(displayName: string): string {
	const trimmedName = displayName.trim();
	const code = validateName(trimmedName);
	if (code) throw new InvalidInputError('displayName', [{ code }]);
	return trimmedName;
}

/** Returns this phone's public key, first generating the key pair if secure storage has none. */
export async function ensurePublicKey({ secureStorage, cryptography }: Adapters): Promise<string> {
	const storedKey = await secureStorage.getSecret('identity-private-key');
	if (storedKey) return deriveKeyPair(hexToBytes(storedKey)).publicKey;

	const privateKey = cryptography.getRandomBytes(PRIVATE_KEY_BYTE_LENGTH);
	await secureStorage.setSecret('identity-private-key', bytesToHex(privateKey));
	return deriveKeyPair(privateKey).publicKey;
}

/** Completes onboarding. */
export async function createIdentity(context: ServiceContext, displayName: string): Promise<void> {
	const normalizedName = normalizeDisplayName(displayName);
	const publicKey = await ensurePublicKey(context.adapters);
	await runTransaction(context, (transaction) => {
		transaction.putRow('identities', {
			id: publicKey,
			displayName: normalizedName,
			createdAt: transaction.currentTime,
		});
	});
}

export async function setDisplayName(context: ServiceContext, displayName: string): Promise<void> {
	await runTransaction(context, (transaction) => {
		transaction.putRow('identities', {
			...getIdentity(transaction.state),
			displayName: normalizeDisplayName(displayName),
		});
	});
}

export async function loadKeyPair({ adapters, journal }: ServiceContext): Promise<KeyPair> {
	const privateKey = await adapters.secureStorage.getSecret('identity-private-key');
	if (!privateKey) throw new Error('secure storage has no "identity-private-key"');
	return {
		publicKey: getIdentity(journal.store.getState()).id,
		privateKey: hexToBytes(privateKey),
	};
}
