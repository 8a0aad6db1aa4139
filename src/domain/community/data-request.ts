import { parseISO } from 'date-fns/parseISO';

import type { Entry } from '@/domain/entry';
import { createDayInterval } from '@/domain/series/period';
import type { Destination } from '@/domain/sharing/destination';
import { type AnswerPoint, encodeAnswer } from '@tare/protocol/community/answer';
import { MAX_ANSWER_POINT_COUNT, REQUEST_LIFETIME_MS } from '@tare/protocol/community/limits';

import type { CommunityRow, RecordRow } from './community';
import type { CommunityTopic } from './community-topic';
import { fitsInEnvelope } from './envelope-size';
import { convertPairedValue, type FieldPair } from './field-mapping';

export interface DataRequest extends RecordRow<'request'> {
	/** The request's topic, if a restore of the community has lost it. */
	readonly lostTopic?: CommunityTopic;
}

/** What the user did about the data request with the same `id`. */
export interface RequestResponse extends CommunityRow {
	/** Absent if the user declined. */
	readonly answer?: {
		readonly entryIds: readonly string[];
		/** The entries that were Only me before this answer. */
		readonly formerlyPrivateEntryIds: readonly string[];
		readonly fieldPair: FieldPair;
	};
}

/** Another member's answer to one of the user's requests. */
export interface DataAnswer extends CommunityRow {
	/** The request's record id. */
	readonly requestId: string;
	readonly senderKey: string;
	readonly points: readonly AnswerPoint[];
}

export type RequestState = 'open' | 'answered' | 'declined' | 'expired';
export type AnswerError = 'no-values' | 'too-many-values' | 'too-large';

export function getExpiryTime(request: DataRequest): number {
	return request.createdAt + REQUEST_LIFETIME_MS;
}

export function isRequestExpired(request: DataRequest, currentTime: number): boolean {
	return request.isPublished && currentTime >= getExpiryTime(request);
}

export function getRequestState(
	request: DataRequest,
	response: RequestResponse | undefined,
	currentTime: number,
): RequestState {
	if (response) return response.answer ? 'answered' : 'declined';
	return isRequestExpired(request, currentTime) ? 'expired' : 'open';
}

export function getRequester({ communityId, authorKey, recordId }: DataRequest): Destination {
	return { kind: 'requester', communityId, publicKey: authorKey, requestId: recordId };
}

/** Returns the entries that have the requested value, within the request's local calendar days. */
export function findMatchingEntries(
	entries: readonly Entry[],
	{ payload }: DataRequest,
	{ localField }: FieldPair,
): Entry[] {
	const startTime = parseISO(payload.from).getTime();
	const endTime = createDayInterval(parseISO(payload.to).getTime()).end;
	return entries.filter(
		({ measuredAt, values }) =>
			measuredAt >= startTime && measuredAt <= endTime && values[localField.id] !== undefined,
	);
}

export function createAnswerPoints(
	readings: readonly Pick<Entry, 'measuredAt' | 'values'>[],
	fieldPair: FieldPair,
): AnswerPoint[] {
	return readings.flatMap(({ measuredAt, values }) => {
		const value = values[fieldPair.localField.id];
		return value === undefined
			? []
			: { measuredAt, value: convertPairedValue(fieldPair, value) };
	});
}

/** A later answer adds to a member's earlier one, and replaces its values of the same time. */
export function mergeAnswerPoints(
	earlierPoints: readonly AnswerPoint[],
	points: readonly AnswerPoint[],
): AnswerPoint[] {
	const times = new Set(points.map(({ measuredAt }) => measuredAt));
	return [...earlierPoints.filter(({ measuredAt }) => !times.has(measuredAt)), ...points];
}

export function validateAnswer(points: readonly AnswerPoint[]): AnswerError | undefined {
	if (points.length === 0) return 'no-values';
	if (points.length > MAX_ANSWER_POINT_COUNT) return 'too-many-values';
	return fitsInEnvelope(encodeAnswer(points)) ? undefined : 'too-large';
}
