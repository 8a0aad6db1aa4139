import type { Change } from '@tare/protocol/community/change';
import { MAX_INLINE_BYTE_LENGTH } from '@tare/protocol/community/limits';

/** Returns `change` as a client with `apiVersion` receives it, or undefined if it receives nothing. */
export function adaptChange(change: Change, apiVersion: number): Change | undefined {
	// Version 1 rejects a whole page that holds an unknown type.
	if (apiVersion < 2) return change.type === 'envelope-failure' ? undefined : change;

	if (change.type !== 'envelope') return change;
	const { kind, senderKey, id, sequence, ciphertext } = change.data;
	if (ciphertext.length <= MAX_INLINE_BYTE_LENGTH) return change;
	return { type: 'envelope-notice', data: { kind, senderKey, id, sequence } };
}
