import { z } from 'zod';

import { MAX_NAME_LENGTH, MAX_TEXT_LENGTH, MAX_TIMESTAMP, MIN_TIMESTAMP } from './limits';

export const idSchema = z.string().regex(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/);

/** An Ed25519 public key in lowercase hexadecimal. */
export const publicKeySchema = z.string().regex(/^[0-9a-f]{64}$/);

/** Milliseconds since the Unix epoch. */
export const timestampSchema = z.int().min(MIN_TIMESTAMP).max(MAX_TIMESTAMP);

export const nameSchema = z.string().min(1).max(MAX_NAME_LENGTH);

export const textSchema = z.string().max(MAX_TEXT_LENGTH);
