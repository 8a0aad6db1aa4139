import { defineConfig } from '@lingui/cli';
import { extractor as babelExtractor } from '@lingui/cli/api';
import { formatter } from '@lingui/format-po';
import { require as requireTypeScript } from 'tsx/cjs/api';

import { LANGUAGES } from './src/domain/language';

// Lingui's own loader does not resolve the "@/" imports of the templates.
const { templateExtractor } = requireTypeScript(
	'./scripts/template-extractor.ts',
	__filename,
) as typeof import('./scripts/template-extractor');

export default defineConfig({
	sourceLocale: 'en',
	locales: [...LANGUAGES],
	catalogs: [
		{
			path: '<rootDir>/src/i18n/locales/{locale}',
			include: ['<rootDir>/src'],
			exclude: ['**/*.test.*', '**/*.d.ts', '**/locales/**'],
		},
	],
	extractors: [templateExtractor, babelExtractor],
	format: formatter({ lineNumbers: false }),
	// The other formats embed one UTF-16 string per language, which takes 330 KB more bytecode.
	compileNamespace: 'json',
});
