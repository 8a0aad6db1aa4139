import { z } from 'zod';

const MAX_DELAY_MS = 60_000;

export const switchesSchema = z.object({
	/** Holds each request, handshake and socket write for this long before handling it. */
	delayMs: z.int().min(0).max(MAX_DELAY_MS),
	/** Drops every connection without a response. */
	isOffline: z.boolean(),
	/** Answers every write, joining included, with a 403. */
	isRefusing: z.boolean(),
});

export type Switches = Readonly<z.infer<typeof switchesSchema>>;

/** The response of `GET /dev/state` and `PUT /dev/switches`. */
export interface StandInState {
	readonly invitationLink: string;
	readonly switches: Switches;
}
