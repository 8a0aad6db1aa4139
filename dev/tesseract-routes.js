const { createReadStream } = require('node:fs');

/** Without these routes, tesseract.js would download the same files from a CDN. */
const MODULE_ID_BY_URL = new Map([
	['/tesseract/worker.js', 'tesseract.js/dist/worker.min.js'],
	['/tesseract/core.js', 'tesseract.js-core/tesseract-core-simd-lstm.wasm.js'],
	['/tesseract/eng.traineddata.gz', '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz'],
]);

/** Wraps a middleware in one that serves the text recogniser's files from node_modules. */
function addTesseractRoutes(middleware) {
	return (request, response, next) => {
		const moduleId = MODULE_ID_BY_URL.get(request.url);
		if (!moduleId) return middleware(request, response, next);

		const contentType = moduleId.endsWith('.js') ? 'text/javascript' : 'application/gzip';
		response.setHeader('Content-Type', contentType);
		createReadStream(require.resolve(moduleId)).pipe(response);
	};
}

module.exports = { addTesseractRoutes };
