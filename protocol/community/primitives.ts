import { z } from 'zod';

/** 32 random bytes in lowercase hexadecimal: a challenge, a token or a media id. */
export const tokenSchema = z.string().regex(/^[0-9a-f]{64}$/);

/** An Ed25519 signature in lowercase hexadecimal. */
export const signatureSchema = z.string().regex(/^[0-9a-f]{128}$/);

/** A position in the community's commit order. Of two versions, the higher one is newer. */
export const sequenceSchema = z.int().positive();
