import { z } from 'zod';

/** 32 random bytes in lowercase hexadecimal: a challenge, a token or a media id. */
export const tokenSchema = z.string().regex(/^[0-9a-f]{64}$/);

/** An Ed25519 signature in lowercase hexadecimal. */
export const signatureSchema = z.string().regex(/^[0-9a-f]{128}$/);

/** A position in the community's commit order. Of two versions, the higher one is newer. */
export const sequenceSchema = z.int().positive();

/**
 * `<sequence>.<nonce>`: a commit that only this history of the database contains. A restored
 * database reuses sequence numbers, but draws new nonces for them.
 */
export const checkpointSchema = z.string().regex(/^\d{1,15}\.[\w-]{1,64}$/);

export function getCheckpointSequence(checkpoint: string): number {
	return Number.parseInt(checkpoint, 10);
}
