import type { Person } from '@/domain/sharing/destination';
import type { Correspondent } from '@/services/message/append-message';
import { failSentItem } from '@/services/outbox/item-results';
import { runTransaction } from '@/services/run-transaction';
import type { ServiceContext } from '@/services/service-context';
import type { JournalState } from '@/stores/journal-state';
import { CAPABILITIES } from '@tare/protocol/capabilities';
import {
	decodeDirectPayload,
	decodeMemberResponse,
	type DirectPayload,
	type MemberResponse,
} from '@tare/protocol/direct-payload';

import { findCapabilities, putCapabilities } from './announcements';
import { receiveDirectPayload, receiveUnreadablePayload } from './receive-direct-payload';

/** Members have no handshake, so each record announces, and asks while the recipient may be older. */
export function addAnnouncement(
	state: JournalState,
	recipient: Person,
	record: DirectPayload['record'],
): DirectPayload['record'] {
	const recipientCapabilities = findCapabilities(state, recipient) ?? [];
	const expectsResponse = CAPABILITIES.some((name) => !recipientCapabilities.includes(name));
	return { ...record, capabilities: CAPABILITIES, expectsResponse };
}

/**
 * Stores the plaintext of a member's message envelope. Send the response, if there is one, before
 * acknowledging the envelope, so that it reaches `sender` ahead of the receipt.
 */
export async function receiveMemberPayload(
	context: ServiceContext,
	sender: Correspondent,
	envelopeId: string,
	plaintext: Uint8Array,
): Promise<MemberResponse | undefined> {
	const { person } = sender;
	const ownResponse = { kind: 'response', capabilities: CAPABILITIES } as const;

	const payload = decodeDirectPayload(plaintext);
	if (payload) {
		const { capabilities = [], expectsResponse } = payload.record;
		await receiveDirectPayload(context, sender, payload);
		await runTransaction(context, (transaction) =>
			putCapabilities(transaction, person, capabilities),
		);
		return expectsResponse ? ownResponse : undefined;
	}

	const response = decodeMemberResponse(plaintext);
	if (!response) {
		await receiveUnreadablePayload(context, sender);
		return { ...ownResponse, refusedEnvelopeId: envelopeId };
	}

	await runTransaction(context, (transaction) => {
		putCapabilities(transaction, person, response.capabilities);
		if (response.refusedEnvelopeId === undefined) return;
		failSentItem(transaction, person, response.refusedEnvelopeId, { code: 'unsupported' });
	});
	return undefined;
}
