import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { PackageLicense } from '@/components/settings/package-license';

// `npm run test:bundle` fails if this list omits a bundled or autolinked package.
import shippedPackagePaths from './shipped-packages.json';

const MODULES_DIRECTORY = path.join(__dirname, '../node_modules');
const LICENSE_FILE_PATTERN = /^(licen[cs]e|notice)(_font)?(\.md|\.txt)?$/i;
const HORIZONTAL_RULE_PATTERN = /^[-=]{3,}$/gm;
/** A line break that only wraps a sentence: the next line starts no notice or list item. */
const LINE_WRAP_PATTERN = /\n(?!Copyright|[-*] |\d\. )/g;

const EXPO_HOLDERS = ['650 Industries, Inc. (aka Expo)'];
const META_HOLDERS = ['Meta Platforms, Inc. and affiliates.'];

/** Copyright holders that no licence file of the published package names. */
const HOLDERS_BY_PACKAGE_NAME: Readonly<Record<string, readonly string[]>> = {
	'@expo-google-fonts/google-sans-flex': ['2015 Google LLC'],
	'@expo/ui': EXPO_HOLDERS,
	'@react-native-async-storage/async-storage': [
		'2015-present, Facebook, Inc.',
		'Krzysztof Borowy',
	],
	'@react-native-ml-kit/text-recognition': ['Ahmed Mahmoud'],
	'@react-native/assets-registry': META_HOLDERS,
	'@react-native/js-polyfills': META_HOLDERS,
	'@react-native/normalize-colors': META_HOLDERS,
	'@react-native/virtualized-lists': META_HOLDERS,
	'expo-router': [...EXPO_HOLDERS, '2017 React Navigation Contributors'],
	'standard-navigation': ['Satyajit Sahoo', 'React Navigation Contributors'],
};

/** Removes hard line wrapping, so that the text reflows and equal terms become equal strings. */
export function splitParagraphs(text: string): string[] {
	return text
		.split('\n')
		.map((line) => line.trim())
		.join('\n')
		.replace(HORIZONTAL_RULE_PATTERN, '')
		.trim()
		.split(/\n{2,}/)
		.map((paragraph) => paragraph.replace(LINE_WRAP_PATTERN, ' '));
}

/** Returns the package's own licence files, then those of the code that it vendors. */
function findLicensePaths(directory: string): string[] {
	const entries = readdirSync(directory, { withFileTypes: true });
	const ownPaths = entries
		.filter((entry) => entry.isFile() && LICENSE_FILE_PATTERN.test(entry.name))
		.map((entry) => path.join(directory, entry.name));
	const vendoredPaths = entries
		.filter((entry) => entry.isDirectory() && entry.name !== 'node_modules')
		.flatMap((entry) => findLicensePaths(path.join(directory, entry.name)));
	return [...ownPaths, ...vendoredPaths];
}

/** The terms are the same for every MIT package, so React's copy serves those that ship none. */
function readMitTerms(): string {
	const text = readFileSync(path.join(MODULES_DIRECTORY, 'react/LICENSE'), 'utf8');
	return text.slice(text.indexOf('Permission is hereby granted'));
}

type PackageManifest = Pick<PackageLicense, 'name' | 'version' | 'license'>;

/** Returns the notices and terms that the package's files omit, or an empty string. */
function createOmittedText({ name, license }: PackageManifest, hasOwnFile: boolean): string {
	const holders = HOLDERS_BY_PACKAGE_NAME[name] ?? [];
	const notice = holders.map((holder) => `Copyright (c) ${holder}`).join('\n');
	if (hasOwnFile) return notice;
	if (license !== 'MIT' || holders.length === 0) {
		throw new Error(
			`${name} (${license}) has no licence file, so it must be MIT and in HOLDERS_BY_PACKAGE_NAME`,
		);
	}
	return `MIT License\n\n${notice}\n\n${readMitTerms()}`;
}

function readPackageLicense(directory: string): PackageLicense {
	const manifestText = readFileSync(path.join(directory, 'package.json'), 'utf8');
	const manifest = JSON.parse(manifestText) as PackageManifest;
	const filePaths = findLicensePaths(directory);
	const hasOwnFile = filePaths.some((filePath) => path.dirname(filePath) === directory);
	const texts = new Set([
		createOmittedText(manifest, hasOwnFile),
		...filePaths.map((filePath) => readFileSync(filePath, 'utf8')),
	]);
	const documents = [...texts].filter((text) => text !== '').map(splitParagraphs);
	const { name, version, license } = manifest;
	return { id: `${name}@${version}`, name, version, license, documents };
}

/** Skips packages that are not installed, which is most of them after a server-only install. */
export function listLicenses(): PackageLicense[] {
	return shippedPackagePaths
		.map((packagePath) => path.join(MODULES_DIRECTORY, packagePath))
		.filter((directory) => existsSync(directory))
		.map(readPackageLicense)
		.sort((left, right) => left.name.localeCompare(right.name, 'en'));
}
