import type { BrowserContext } from '@playwright/test';

export interface BrowserMonitor {
	/** Console errors, uncaught errors and requests that the test has not allowed. */
	readonly violations: readonly string[];
	/** Allows HTTP and WebSocket requests to the origin of `url`, from this call on. */
	allowOrigin(url: string): void;
	/** Allows matching console errors, such as Chromium's own for a failed request, from this call on. */
	allowConsoleError(pattern: RegExp): void;
}

export function monitorBrowser(context: BrowserContext): BrowserMonitor {
	const violations: string[] = [];
	const allowedHosts = new Set<string>();
	const allowedErrorPatterns: RegExp[] = [];

	function checkRequestUrl(url: string): void {
		// data: and blob: URLs have no host.
		const { host } = new URL(url);
		if (host && !allowedHosts.has(host)) violations.push(`Unexpected request: ${url}`);
	}

	context.on('request', (request) => checkRequestUrl(request.url()));
	context.on('page', (page) => page.on('websocket', (socket) => checkRequestUrl(socket.url())));
	context.on('weberror', (webError) => {
		const { stack, message } = webError.error();
		violations.push(`Page error: ${stack || message}`);
	});
	context.on('console', (message) => {
		if (message.type() !== 'error') return;
		if (allowedErrorPatterns.some((pattern) => pattern.test(message.text()))) return;
		violations.push(`Console error: ${message.text()}`);
	});

	return {
		violations,
		allowOrigin: (url) => allowedHosts.add(new URL(url).host),
		allowConsoleError: (pattern) => allowedErrorPatterns.push(pattern),
	};
}
