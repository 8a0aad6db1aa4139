const { text } = require('node:stream/consumers');

const { findChromiumPath } = require('./find-chromium-path');

async function renderPdf(html) {
	// Required on first use, so that it does not delay the server's start.
	const { chromium } = require('@playwright/test');
	const browser = await chromium.launch({ executablePath: findChromiumPath() });
	try {
		const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
		await page.setContent(html);
		return await page.pdf({ preferCSSPageSize: true });
	} finally {
		await browser.close();
	}
}

/**
 * Wraps a middleware in one that prints a request's HTML to PDF, which a page cannot do itself. The
 * method is PUT because another origin cannot send that without a preflight.
 */
function addPdfRoute(middleware) {
	return (request, response, next) => {
		if (request.method !== 'PUT' || request.url !== '/pdf') {
			return middleware(request, response, next);
		}
		text(request)
			.then(renderPdf)
			.then(
				(pdf) => response.writeHead(200, { 'Content-Type': 'application/pdf' }).end(pdf),
				(error) => response.writeHead(500).end(error.message),
			);
	};
}

module.exports = { addPdfRoute };
