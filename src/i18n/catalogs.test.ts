import { LANGUAGES } from '@/domain/language';

import { createI18n } from './create-i18n';

/** Flattens a compiled message. A token is a string or `[name, type, cases]`. */
function listTokens(compiledMessage) {
	return compiledMessage.flatMap((token) => {
		const cases = Array.isArray(token) ? Object.values(token[2] ?? {}) : [];
		return [token, ...cases.filter(Array.isArray).flatMap(listTokens)];
	});
}

/** Returns the sorted, distinct variable names and element tags, such as `<0>`. */
function listPlaceholders(compiledMessage) {
	const placeholders = listTokens(compiledMessage).flatMap((token) =>
		Array.isArray(token) ? [token[0]] : (token.match(/<\/?\d+\/?>/g) ?? []),
	);
	return [...new Set(placeholders)].sort();
}

function indexPlaceholders(language) {
	const messageEntries = Object.entries(createI18n(language).messages);
	return Object.fromEntries(
		messageEntries.map(([id, message]) => [id, listPlaceholders(message)]),
	);
}

describe('compiled catalogues', () => {
	it.each(LANGUAGES.filter((language) => language !== 'en'))(
		'has exactly the English placeholders in each %s message',
		(language) => {
			expect(indexPlaceholders(language)).toEqual(indexPlaceholders('en'));
		},
	);

	// Lingui formats `#` in the interface language, but numbers follow the phone's locale.
	it.each(LANGUAGES)('has no # in any %s plural', (language) => {
		const messages = Object.values(createI18n(language).messages);

		expect(messages.filter((message) => listTokens(message).includes('#'))).toEqual([]);
	});
});
