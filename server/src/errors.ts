import type { Refusal, RefusalCode } from '@tare/protocol/community/refusal';

const REFUSALS: Record<RefusalCode, readonly [status: number, reason: string]> = {
	'invalid-input': [400, 'The community could not read what was sent.'],
	'invalid-signature': [403, 'The community could not confirm that this came from you.'],
	'invalid-values': [422, 'The values do not fit this topic’s fields.'],
	'invalid-challenge': [401, 'Connecting took too long. Try again.'],
	'invalid-session': [401, 'Your connection to this community has expired.'],
	'not-a-member': [403, 'You are not a member of this community.'],
	'member-removed': [403, 'The organiser removed you from this community.'],
	'not-the-author': [403, 'Only its author can do that.'],
	'invitation-not-found': [404, 'This community does not recognise the invitation.'],
	'invitation-expired': [410, 'This invitation has expired. Ask for a new one.'],
	'invitation-revoked': [410, 'The organiser withdrew this invitation.'],
	'invitation-exhausted': [410, 'This invitation has been used up. Ask for a new one.'],
	'route-not-found': [404, 'This community does not offer that.'],
	'topic-not-found': [404, 'This topic is not in the community.'],
	'post-not-found': [404, 'This post is no longer in the community.'],
	'request-not-found': [404, 'This request is no longer in the community.'],
	'record-not-found': [404, 'This is not in the community.'],
	'recipient-not-found': [404, 'This person is not a member of the community.'],
	'media-not-found': [404, 'This photo is not in the community.'],
	'request-expired': [410, 'This request has expired.'],
	'record-withdrawn': [410, 'You withdrew this from the community.'],
	'record-removed': [410, 'The organiser removed this from the community.'],
	'unknown-cursor': [409, 'The community’s history has changed and needs to load again.'],
	'topic-name-taken': [409, 'This community already has a topic with that name.'],
	'record-too-large': [413, 'This is too large to send. The limit is 1 MB.'],
	'media-too-large': [413, 'This photo is too large. The limit is 5 MB.'],
	'media-quota-exceeded': [413, 'Your photos in this community have reached the 1 GB limit.'],
	'storage-quota-exceeded': [
		413,
		'Your posts and undelivered messages in this community have reached the 1 GB limit.',
	],
	'topic-limit-exceeded': [422, 'You have reached this community’s limit of 100 topics each.'],
	'unsupported-media': [415, 'Only JPEG photos can be sent.'],
	// Not 429: the app treats every 4xx as final.
	'rate-limited': [503, 'The community is busy. Try again in a minute.'],
	unavailable: [503, 'The community is unavailable. Try again later.'],
};

interface RefusalOverrides {
	readonly reason?: string;
	readonly retryAfterSeconds?: number;
}

export class RefusalError extends Error {
	readonly refusal: Refusal;

	constructor(code: RefusalCode, overrides: RefusalOverrides = {}) {
		super(`Request refused: ${code}`);
		this.name = 'RefusalError';
		const [status, reason] = REFUSALS[code];
		this.refusal = { status, code, reason, ...overrides };
	}
}

/** An invalid setting or command argument. Its message is written for the organiser. */
export class UsageError extends Error {
	constructor(message: string) {
		super(message);
		this.name = 'UsageError';
	}
}
