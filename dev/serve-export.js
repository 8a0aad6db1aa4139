// Serves the output of `npm run export:preview` on a free loopback port, for the browser tests.
const { createServer } = require('node:http');
const path = require('node:path');

const sirv = require('sirv');

const { addPdfRoute } = require('./pdf-route');
const { addTesseractRoutes } = require('./tesseract-routes');

const serveFiles = sirv(path.join(__dirname, 'dist'), { single: true, etag: true });
const server = createServer(addPdfRoute(addTesseractRoutes(serveFiles)));

server.listen(0, '127.0.0.1', () => {
	console.log(`Serving the preview at http://127.0.0.1:${server.address().port}`);
});
