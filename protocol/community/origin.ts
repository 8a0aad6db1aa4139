import { z } from 'zod';

/**
 * A community's identity: scheme, ASCII host and port. Credentials, paths and Unicode are excluded,
 * so the displayed host is the contacted host under every URL parser.
 */
export const originSchema = z
	.string()
	.regex(/^https?:\/\/([a-z0-9][a-z0-9.-]{0,252}|\[[0-9a-f:]{2,39}\])(:\d{1,5})?$/);

export function isLoopbackOrigin(origin: string): boolean {
	return /^https?:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/.test(origin);
}

export function isSecureOrigin(origin: string): boolean {
	return origin.startsWith('https://') || isLoopbackOrigin(origin);
}

/** Returns the host name of `origin`, with its port if it has one. */
export function getOriginHost(origin: string): string {
	return origin.replace(/^https?:\/\//, '');
}
