import { z } from 'zod';

import { idSchema, nameSchema, publicKeySchema, timestampSchema } from '../primitives';
import { changeSchema } from './change';
import { communityDetailsSchema } from './invitation';
import { MAX_PAGE_SIZE } from './limits';
import { sequenceSchema, signatureSchema, tokenSchema } from './primitives';
import { storedRecordSchema } from './records';

// Routes that are not marked as open take `Authorization: Bearer <token>`. These answer 204:
//   POST /posts, POST /topics                       the body is a signed record
//   DELETE /posts/:id, /replies/:id, /requests/:id  withdraws the caller's record
//   PUT, DELETE /topics/:id/membership              joins or leaves a topic
//   PATCH, DELETE /members/me                       renames the caller, or leaves the community

const countSchema = z.int().nonnegative();
const queryNumberSchema = z.coerce.number<number | string>();

/** Every `:id` is a record id, except that of `GET /media/:id` (open). */
export const recordParamsSchema = z.object({ id: idSchema });
export const mediaParamsSchema = z.object({ id: tokenSchema });

/** The response of `GET /info` (open). */
export const infoSchema = communityDetailsSchema.extend({ host: z.string() });

/** The response of `POST /challenges` (open). */
export const challengeSchema = z.object({ challenge: tokenSchema });

/** The body of `POST /sessions` (open). */
export const signedChallengeSchema = challengeSchema.extend({
	publicKey: publicKeySchema,
	signature: signatureSchema,
});

/** The body of `PATCH /members/me`. */
export const profileSchema = z.object({
	displayName: nameSchema.refine((name) => !name.includes('\0'), 'must not contain U+0000'),
});

/** The body of `POST /members` (open). */
export const joinRequestSchema = signedChallengeSchema.extend({
	...profileSchema.shape,
	invitationToken: tokenSchema,
});

/** The response of `POST /sessions` and `POST /members`. */
export const sessionSchema = z.object({ token: tokenSchema, expiresAt: timestampSchema });

/** `POST /media?entryId=` takes `image/jpeg` bytes for the post whose payload has that `id`. */
export const mediaQuerySchema = z.object({ entryId: idSchema });
export const uploadedMediaSchema = z.object({ mediaId: tokenSchema });

/**
 * `GET /changes`. Without `cursor` it returns the members, topics, data requests and the caller's
 * inbox, and skips existing posts and replies: read those from `GET /posts` afterwards.
 */
export const changesQuerySchema = z.object({ cursor: z.string().max(200).optional() });
export const changePageSchema = z.object({
	changes: z.array(changeSchema),
	cursor: z.string().max(200),
	hasMore: z.boolean(),
});

/** `GET /posts/:id/replies`, newest first. `before` is the previous page's `nextBefore`. */
export const pageQuerySchema = z.object({
	before: queryNumberSchema.pipe(sequenceSchema).optional(),
	limit: queryNumberSchema.pipe(z.int().min(1).max(MAX_PAGE_SIZE)).default(MAX_PAGE_SIZE),
});
export const recordPageSchema = z.object({
	records: z.array(storedRecordSchema).max(MAX_PAGE_SIZE),
	/** Absent on the last page. A page of large records may be shorter than `limit`. */
	nextBefore: sequenceSchema.optional(),
});

/** `GET /posts`, newest first by the time of first publication. */
export const postsQuerySchema = pageQuerySchema.extend({ topicId: idSchema.optional() });
export const postPageSchema = recordPageSchema.extend({
	/** Omits posts without replies. */
	replyCountByPostId: z.record(idSchema, countSchema),
});

/** `GET /topics/:id/statistics`, over the posts with `from <= measuredAt <= to`. */
export const statisticsQuerySchema = z.object({
	from: queryNumberSchema.pipe(timestampSchema).optional(),
	to: queryNumberSchema.pipe(timestampSchema).optional(),
});
const sampleSizeSchema = z.object({ postCount: countSchema, memberCount: countSchema });
const fieldStatisticsSchema = sampleSizeSchema.extend({
	fieldId: idSchema,
	min: z.number(),
	lowerQuartile: z.number(),
	median: z.number(),
	upperQuartile: z.number(),
	max: z.number(),
});
export const topicStatisticsSchema = sampleSizeSchema.extend({
	/** One element per number or duration field that has a value. */
	fields: z.array(fieldStatisticsSchema),
});

export type CommunityInfo = Readonly<z.infer<typeof infoSchema>>;
export type Challenge = Readonly<z.infer<typeof challengeSchema>>;
export type SignedChallenge = Readonly<z.infer<typeof signedChallengeSchema>>;
export type JoinRequest = Readonly<z.infer<typeof joinRequestSchema>>;
export type Session = Readonly<z.infer<typeof sessionSchema>>;
export type UploadedMedia = Readonly<z.infer<typeof uploadedMediaSchema>>;
export type ChangePage = Readonly<z.infer<typeof changePageSchema>>;
export type PageQuery = Readonly<z.infer<typeof pageQuerySchema>>;
export type RecordPage = Readonly<z.infer<typeof recordPageSchema>>;
export type PostsQuery = Readonly<z.infer<typeof postsQuerySchema>>;
export type PostPage = Readonly<z.infer<typeof postPageSchema>>;
export type StatisticsQuery = Readonly<z.infer<typeof statisticsQuerySchema>>;
export type FieldStatistics = Readonly<z.infer<typeof fieldStatisticsSchema>>;
export type TopicStatistics = Readonly<z.infer<typeof topicStatisticsSchema>>;
