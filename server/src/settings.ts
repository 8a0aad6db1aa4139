import { z } from 'zod';

import { communityDetailsSchema } from '@tare/protocol/community/invitation';
import { MAX_DESCRIPTION_LENGTH } from '@tare/protocol/community/limits';
import { DEFAULT_MEDIA_NOTICE } from '@tare/protocol/community/media-notice';
import { isSecureOrigin, originSchema } from '@tare/protocol/community/origin';
import { MAX_NAME_LENGTH } from '@tare/protocol/limits';

import { UsageError } from './errors';
import type { Community } from './services/context';

const publicUrlSchema = z
	.url()
	.transform((url) => new URL(url).href.replace(/\/$/, ''))
	.pipe(originSchema.refine(isSecureOrigin));

const proxySchema = z.union([z.literal('loopback'), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

// Each description completes the error message "<NAME> must be …".
const environmentSchema = z.object({
	DATABASE_URL: z
		.string()
		.regex(/^postgres(ql)?:\/\//)
		.describe('a PostgreSQL address, such as postgres://tare:password@localhost/tare'),
	PUBLIC_URL: publicUrlSchema.describe(
		'an HTTPS address without a path, such as https://coffee.example.org (HTTP only on loopback)',
	),
	COMMUNITY_NAME: z
		.string()
		.trim()
		.pipe(communityDetailsSchema.shape.name)
		.describe(`1 to ${MAX_NAME_LENGTH} characters`),
	COMMUNITY_DESCRIPTION: z
		.string()
		.trim()
		.pipe(communityDetailsSchema.shape.description.min(1))
		.describe(`1 to ${MAX_DESCRIPTION_LENGTH} characters`),
	HOST: z
		.union([z.hostname(), z.ipv6()])
		.default('127.0.0.1')
		.describe('a host name or IP address'),
	PORT: z
		.string()
		.regex(/^\d+$/)
		.transform(Number)
		.pipe(z.int().max(65_535))
		.default(8080)
		.describe('a port number up to 65535'),
	TRUSTED_PROXIES: z
		.string()
		.transform((list) => list.split(',').map((proxy) => proxy.trim()))
		.pipe(z.array(proxySchema))
		.optional()
		.describe('a comma-separated list of IP addresses, CIDR ranges or "loopback"'),
});

interface Settings {
	readonly databaseUrl: string;
	readonly community: Community;
	readonly host: string;
	readonly port: number;
	readonly trustedProxies?: string[];
}

/** @throws UsageError naming every invalid setting, without its value, which may be a password. */
export function readSettings(environment: Readonly<Record<string, string | undefined>>): Settings {
	const { data, error } = environmentSchema.safeParse(environment);
	if (error) {
		const lines = Object.entries(environmentSchema.shape)
			.filter(([name]) => error.issues.some(({ path }) => path[0] === name))
			.map(([name, { description = '' }]) => {
				const problem = environment[name] === undefined ? 'is not set' : 'is invalid';
				return `${name} ${problem}: it must be ${description}`;
			});
		throw new UsageError(lines.join('\n'));
	}

	return {
		databaseUrl: data.DATABASE_URL,
		community: {
			origin: data.PUBLIC_URL,
			name: data.COMMUNITY_NAME,
			description: data.COMMUNITY_DESCRIPTION,
			mediaNotice: DEFAULT_MEDIA_NOTICE,
		},
		host: data.HOST,
		port: data.PORT,
		trustedProxies: data.TRUSTED_PROXIES,
	};
}
