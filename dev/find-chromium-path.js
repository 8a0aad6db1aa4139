const { existsSync } = require('node:fs');
const path = require('node:path');

function findChromiumPath() {
	const directories = process.env.PATH?.split(path.delimiter) ?? [];
	const executablePath =
		process.env.CHROMIUM_PATH ??
		directories.map((directory) => path.join(directory, 'chromium')).find(existsSync);
	if (!executablePath)
		throw new Error('chromium is not on PATH; install it or set CHROMIUM_PATH');
	return executablePath;
}

module.exports = { findChromiumPath };
