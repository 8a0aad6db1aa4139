import type { EnvelopeReference } from '@tare/protocol/community/envelope';
import type { Member } from '@tare/protocol/community/member';

import type {
	ChallengeRow,
	Checkpoint,
	EnvelopeRow,
	InvitationRow,
	MediaRow,
	MemberRemovalRow,
	RecordRow,
	SessionRow,
	UploadKey,
	UploadRow,
} from '../../server/src/store/rows';

export class MemoryTables {
	/** The checkpoint with sequence number n is at index n - 1. */
	readonly checkpoints: Checkpoint[] = [];
	readonly invitations = new Map<string, InvitationRow>();
	readonly members = new Map<string, Member>();
	readonly memberRemovals = new Map<string, MemberRemovalRow>();
	readonly records = new Map<string, RecordRow>();
	readonly envelopes = new Map<string, EnvelopeRow>();
	readonly media = new Map<string, MediaRow>();
	readonly storageUsages = new Map<string, number>();
	readonly challenges = new Map<string, ChallengeRow>();
	readonly sessions = new Map<string, SessionRow>();
	readonly uploads = new Map<string, UploadRow>();
	readonly writeCounts = new Map<
		string,
		{ readonly count: number; readonly expiresAt: number }
	>();
}

export function getEnvelopeKey({ senderKey, kind, id }: EnvelopeReference): string {
	return `${senderKey}/${kind}/${id}`;
}

export function getUploadKey({ ownerKey, id }: UploadKey): string {
	return `${ownerKey}/${id}`;
}

export function selectRows<Row>(table: Map<string, Row>, predicate: (row: Row) => boolean): Row[] {
	return [...table.values()].filter(predicate);
}

export function deleteRows<Row>(table: Map<string, Row>, predicate: (row: Row) => boolean): void {
	for (const [key, row] of table) {
		if (predicate(row)) table.delete(key);
	}
}
