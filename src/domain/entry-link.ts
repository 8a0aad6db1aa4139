import { foldText } from './fold-text';
import type { Topic } from './topic';

const ENTRY_LINK_PATTERN = /^tare:\/+entry\/new\/?\?(.*)$/is;
const PARAMETER_NAMES = ['topic', 'note'];

/**
 * Converts `tare://entry/new?topic=NAME&note=TEXT` to a route with only those parameters. Returns
 * undefined for any other URL.
 */
export function convertEntryLink(url: string): string | undefined {
	const [, query] = ENTRY_LINK_PATTERN.exec(url) ?? [];
	if (query === undefined) return undefined;

	const linkParameters = new URLSearchParams(query);
	const routeParameters = new URLSearchParams();
	for (const name of PARAMETER_NAMES) {
		const value = linkParameters.get(name)?.trim();
		// The router decodes a route's parameter twice.
		if (value) routeParameters.set(name, encodeURIComponent(value));
	}
	return `/entry/new?${routeParameters.toString()}`;
}

/** Prefers the exact name, and otherwise ignores case and accents. */
export function findLinkedTopic(topics: readonly Topic[], topicName: string): Topic | undefined {
	return (
		topics.find(({ name }) => name === topicName) ??
		topics.find(({ name }) => foldText(name) === foldText(topicName))
	);
}
