import { z } from 'zod';

import { idSchema, nameSchema, publicKeySchema, timestampSchema } from '../primitives';
import { apiVersionSchema } from './api-version';
import { changeSchema } from './change';
import { communityDetailsSchema } from './invitation';
import { MAX_LOOKUP_ID_COUNT, MAX_PAGE_SIZE, MAX_SAMPLE_COUNT } from './limits';
import { checkpointSchema, sequenceSchema, signatureSchema, tokenSchema } from './primitives';
import { storedRecordSchema } from './records';

// Routes that are not marked as open take `Authorization: Bearer <token>`. These answer 204:
//   POST /posts, POST /topics                       the body is a signed record
//   DELETE /posts/:id, /replies/:id, /requests/:id  withdraws the caller's record
//   PUT, DELETE /topics/:id/membership              joins or leaves a topic
//   PATCH, DELETE /members/me                       renames the caller, or leaves the community

/** In each successful response of a member route: a checkpoint that covers the response. */
export const CHECKPOINT_HEADER = 'tare-checkpoint';

const countSchema = z.int().nonnegative();
const queryNumberSchema = z.coerce.number<number | string>();

/** Every `:id` is a UUID, except that of `GET /media/:id` (open). */
export const recordParamsSchema = z.object({ id: idSchema });
export const mediaParamsSchema = z.object({ id: tokenSchema });

/** The response of `GET /info` (open). */
export const infoSchema = communityDetailsSchema.extend({ host: z.string() });

/** The response of `POST /challenges` (open). */
export const challengeSchema = z.object({ challenge: tokenSchema });

const signedChallengeSchema = challengeSchema.extend({
	publicKey: publicKeySchema,
	signature: signatureSchema,
});

/** The body of `POST /sessions` (open). `checkpoint` is the latest that the caller has seen. */
export const sessionRequestSchema = signedChallengeSchema.extend({
	checkpoint: checkpointSchema.optional(),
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
export const sessionSchema = z.object({
	token: tokenSchema,
	expiresAt: timestampSchema,
	apiVersion: apiVersionSchema.default(1),
	/** The database lacks the request's `checkpoint`, so it was restored from an older backup. */
	isRestored: z.boolean().default(false),
});

/** `PUT /uploads/:id?offset=` appends its body if the upload has exactly `offset` bytes. */
export const uploadPartQuerySchema = z.object({ offset: queryNumberSchema.pipe(countSchema) });
export const uploadStateSchema = z.object({ byteLength: countSchema });

/** `POST /media` and `POST /envelopes` consume the upload `uploadId` in place of a body. */
export const uploadQuerySchema = z.object({ uploadId: idSchema });

/** `POST /media?entryId=` takes `image/jpeg` bytes for the post whose payload has that `id`. */
export const mediaQuerySchema = uploadQuerySchema.partial().extend({ entryId: idSchema });
export const uploadedMediaSchema = z.object({ mediaId: tokenSchema });

/**
 * `GET /changes`. Without `cursor` it returns the members, topics, data requests and the caller's
 * inbox, and skips existing posts and replies: read those from `GET /posts` afterwards.
 */
export const changesQuerySchema = z.object({
	cursor: z.string().max(200).optional(),
	checkpoint: checkpointSchema.optional(),
	apiVersion: apiVersionSchema.default(1),
});
export const changePageSchema = z.object({
	changes: z.array(changeSchema),
	cursor: z.string().max(200),
	hasMore: z.boolean(),
	/** Catch-up omits other members' posts up to now: discard the cached ones and read history. */
	isHistorySkipped: z.boolean().optional(),
});

/** `POST /lookups` tells which of these records, and of the caller's envelopes, the service has. */
const lookupIdsSchema = z.array(idSchema).max(MAX_LOOKUP_ID_COUNT);
export const lookupRequestSchema = z.object({
	kind: z.enum(['record', 'message', 'answer']),
	ids: lookupIdsSchema,
});
export const lookupSchema = z.object({
	/** Omits unknown ids. Everything but a post has revision 1. */
	revisionById: z.record(idSchema, z.int().positive()),
	removedIds: lookupIdsSchema,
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

/** `GET /topics/:id/samples`: the numeric values of the latest posts in a statistics window. */
export const topicSamplesSchema = z.object({
	fieldIds: z.array(idSchema),
	/** Per post: a number that stands for its author, and its values in the order of `fieldIds`. */
	samples: z.array(z.tuple([countSchema, z.array(z.number().nullable())])).max(MAX_SAMPLE_COUNT),
});

export type CommunityInfo = Readonly<z.infer<typeof infoSchema>>;
export type Challenge = Readonly<z.infer<typeof challengeSchema>>;
export type SignedChallenge = Readonly<z.infer<typeof signedChallengeSchema>>;
export type JoinRequest = Readonly<z.infer<typeof joinRequestSchema>>;
export type Session = Readonly<z.infer<typeof sessionSchema>>;
export type UploadedMedia = Readonly<z.infer<typeof uploadedMediaSchema>>;
export type UploadState = Readonly<z.infer<typeof uploadStateSchema>>;
export type LookupRequest = Readonly<z.infer<typeof lookupRequestSchema>>;
export type Lookup = Readonly<z.infer<typeof lookupSchema>>;
export type ChangesQuery = Readonly<z.infer<typeof changesQuerySchema>>;
export type ChangePage = Readonly<z.infer<typeof changePageSchema>>;
export type PageQuery = Readonly<z.infer<typeof pageQuerySchema>>;
export type RecordPage = Readonly<z.infer<typeof recordPageSchema>>;
export type PostsQuery = Readonly<z.infer<typeof postsQuerySchema>>;
export type PostPage = Readonly<z.infer<typeof postPageSchema>>;
export type StatisticsQuery = Readonly<z.infer<typeof statisticsQuerySchema>>;
export type FieldStatistics = Readonly<z.infer<typeof fieldStatisticsSchema>>;
export type TopicStatistics = Readonly<z.infer<typeof topicStatisticsSchema>>;
export type TopicSamples = Readonly<z.infer<typeof topicSamplesSchema>>;
