import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import appPackage from '../package.json';
import protocolPackage from '../protocol/package.json';

interface LibraryLicense {
	readonly name: string;
	readonly license: string;
	readonly copyright?: string;
}

function readLicense(name: string): LibraryLicense {
	const packageDirectory = path.join(__dirname, '../node_modules', name);
	const readPackageFile = (fileName: string): string =>
		readFileSync(path.join(packageDirectory, fileName), 'utf8');
	const { license } = JSON.parse(readPackageFile('package.json')) as { license: string };
	const licenseText = readdirSync(packageDirectory)
		.filter((fileName) => /^licen[cs]e/i.test(fileName))
		.map(readPackageFile)
		.join('\n');
	return {
		name,
		license,
		copyright: licenseText
			.match(/^Copyright (\(c\)|©|\d)[^<\r\n]*/gim)
			?.at(-1)
			?.trim(),
	};
}

/** Returns the licence of each of the app's direct dependencies, as installed. */
export function listLicenses(): LibraryLicense[] {
	return Object.keys({ ...appPackage.dependencies, ...protocolPackage.dependencies })
		.filter((name) => !name.startsWith('@tare/'))
		.sort()
		.map(readLicense);
}
