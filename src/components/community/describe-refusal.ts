import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import type { RefusalDetails } from '@/domain/community/refusal-details';
import type { Formatter } from '@/domain/format/formatter';
import type { Language } from '@/domain/language';
import type { RefusalCode } from '@tare/protocol/community/refusal';

const SERVICE_LANGUAGE: Language = 'en';

/** The app retries after these, and never shows them. */
type RetriedCode = 'invalid-challenge' | 'invalid-session' | 'rate-limited' | 'unavailable';

const REFUSAL_MESSAGES: Record<Exclude<RefusalCode, RetriedCode>, MessageDescriptor> = {
	'invalid-input': msg`The community could not read what was sent.`,
	'invalid-signature': msg`The community could not confirm that this came from you.`,
	'invalid-values': msg`The values do not fit this topic’s fields.`,
	'not-a-member': msg`You are not a member of this community.`,
	'member-removed': msg`The organiser removed you from this community.`,
	'not-the-author': msg`Only its author can do that.`,
	'invitation-not-found': msg`This community does not recognise the invitation.`,
	'invitation-expired': msg`This invitation has expired. Ask for a new one.`,
	'invitation-revoked': msg`The organiser withdrew this invitation.`,
	'invitation-exhausted': msg`This invitation has been used up. Ask for a new one.`,
	'route-not-found': msg`This community does not offer that.`,
	'topic-not-found': msg`This topic is not in the community.`,
	'post-not-found': msg`This post is no longer in the community.`,
	'request-not-found': msg`This request is no longer in the community.`,
	'record-not-found': msg`This is not in the community.`,
	'recipient-not-found': msg`This person is not a member of the community.`,
	'media-not-found': msg`This photo is not in the community.`,
	'request-expired': msg`This request has expired.`,
	'record-withdrawn': msg`You withdrew this from the community.`,
	'record-removed': msg`The organiser removed this from the community.`,
	'unknown-cursor': msg`The community’s history has changed and needs to load again.`,
	'topic-name-taken': msg`This community already has a topic with that name.`,
	'record-too-large': msg`This is too large to send. The limit is 1 MB.`,
	'media-too-large': msg`This photo is too large. The limit is 5 MB.`,
	'media-quota-exceeded': msg`Your photos in this community have reached the 1 GB limit.`,
	'storage-quota-exceeded': msg`Your posts and undelivered messages in this community have reached the 1 GB limit.`,
	'topic-limit-exceeded': msg`You have reached this community’s limit of 100 topics each.`,
	'unsupported-media': msg`Only JPEG photos can be sent.`,
};

/**
 * Returns the translation of a known `refusalCode`, and otherwise `reason`. In the service's own
 * language it always returns `reason`, which can be more specific, such as by naming a field.
 */
export function describeRefusal(
	{ language, translate }: Formatter,
	{ refusalCode, reason }: RefusalDetails,
): string {
	if (reason === '') return translate(msg`The community’s service turned this down.`);
	const [, message] =
		Object.entries(REFUSAL_MESSAGES).find(([code]) => code === refusalCode) ?? [];
	return message && language !== SERVICE_LANGUAGE ? translate(message) : reason;
}
