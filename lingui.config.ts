import { defineConfig } from '@lingui/cli';
import { formatter } from '@lingui/format-po';

import { LANGUAGES } from './src/domain/language';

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
	format: formatter({ lineNumbers: false }),
	compileNamespace: 'ts',
});
