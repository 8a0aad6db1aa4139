const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const linguiPlugin = require('eslint-plugin-lingui');
const globals = require('globals');
const { configs: typescriptConfigs } = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**'];

/** A layer may import only the layers that follow it. */
const LAYERS = [
	'app',
	'components',
	'hooks',
	'providers',
	'services',
	'stores',
	'db',
	'adapters',
	'i18n',
	'domain',
];

const RELEASE_IMPORT_PATTERNS = [
	{
		regex: '^(@test/|(\\.\\.?/)+(dev|test)/)',
		message: 'Released code cannot import dev/ or test/.',
	},
];
const SOURCE_IMPORT_PATTERNS = [
	...RELEASE_IMPORT_PATTERNS,
	{ regex: '^\\.\\./', message: 'Import another directory through "@/".' },
	{
		regex: '^d3-array$',
		importNames: ['median', 'quantile'],
		message: 'Hermes can return undefined from these; use quantileSorted.',
	},
	{ regex: '^node:', message: 'Hermes has no Node modules.' },
	{
		regex: '^(lucide-react-native|heroui-native|date-fns)$',
		allowTypeImports: true,
		message: 'Import the single module; the barrel adds the whole package to the bundle.',
	},
];
const PLATFORM_IMPORT_PATTERN = {
	regex: '^(react|react-native.*|@react-native.*|expo.*|@expo.*)$',
	message: 'src/domain/ and protocol/ are independent of React, React Native and Expo.',
};

const NAMING_RESTRICTIONS = [
	{
		selector: 'FunctionDeclaration[id.name=/^[a-z]+$/]',
		message: 'Name a function with a verb and a noun.',
	},
];
const LIST_CELL_RESTRICTION = {
	selector:
		'JSXOpeningElement[name.name=/FlashList$/]:not(:has(JSXAttribute[name.name="CellRendererComponent"]))',
	message: 'Pass CellRendererComponent={ListCell}; the default cell can throw when data shrinks.',
};
const HERMES_SYNTAX_RESTRICTIONS = [
	{ selector: 'Literal[regex.flags=/v/]', message: 'Hermes lacks the "v" flag.' },
	{
		selector:
			'MemberExpression[object.name="Intl"][property.name!=/^(Collator|NumberFormat|DateTimeFormat)$/]',
		message: 'Hermes has only Intl.Collator, Intl.NumberFormat and Intl.DateTimeFormat.',
	},
	{
		selector:
			'NewExpression[callee.property.name="NumberFormat"] Property[key.name=/^(signDisplay|notation)$/]',
		message: 'Hermes on iOS lacks signDisplay and notation.',
	},
];
const HERMES_PROPERTY_RESTRICTIONS = [
	{ property: 'toSorted', message: 'Hermes lacks toSorted.' },
	{ property: 'formatToParts', message: 'Hermes on iOS lacks formatToParts.' },
	{ object: 'Object', property: 'groupBy', message: 'Hermes lacks Object.groupBy.' },
	{ object: 'Map', property: 'groupBy', message: 'Hermes lacks Map.groupBy.' },
];

const TRANSLATION_RULES = {
	'lingui/no-unlocalized-strings': [
		'error',
		{
			ignore: [
				// No letters.
				'^[^A-Za-z]*$',
				// An identifier, a route or a code.
				'^[^A-Z\\s]\\S*$',
				// An SVG path, transform or attribute, markup, and a style sheet.
				'^([MHVQLZhvz][\\d.,\\s-]*)+$',
				'^rotate\\(',
				'^[a-z-]+="',
				'^\\s*(<|@page)',
			],
			ignoreNames: [
				{ regex: { pattern: '(class_?names?|font_family)$', flags: 'i' } },
				'CONFIRMATION_WORD',
			],
			ignoreFunctions: ['cn', 'tv', 'Error', 'RangeError', 'TypeError'],
		},
	],
	'lingui/no-expression-in-message': 'error',
	'lingui/no-single-variables-to-translate': 'error',
	'lingui/t-call-in-function': 'error',
};

function createImportConfig(files, patterns) {
	return {
		files,
		ignores: TEST_FILES,
		rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
	};
}

function createLayerConfig(layer, layerIndex) {
	const forbiddenDirectories = LAYERS.slice(0, layerIndex);
	if (layer !== 'adapters') forbiddenDirectories.push('adapters/native');
	const directionPattern = {
		regex: `^@/(${forbiddenDirectories.join('|')})/`,
		message: `src/${layer}/ cannot import ${forbiddenDirectories.join(', ')}.`,
	};
	const platformPatterns = layer === 'domain' ? [PLATFORM_IMPORT_PATTERN] : [];
	return createImportConfig(
		[`src/${layer}/**/*.{ts,tsx}`],
		[...SOURCE_IMPORT_PATTERNS, directionPattern, ...platformPatterns],
	);
}

module.exports = defineConfig(
	globalIgnores([
		'**/dist/',
		'**/.expo/',
		'ios/',
		'android/',
		'src/i18n/locales/',
		'src/uniwind-types.d.ts',
	]),
	expoConfig,
	{
		files: ['**/*.{ts,tsx}'],
		extends: [typescriptConfigs.strict, typescriptConfigs.stylistic],
		languageOptions: { parserOptions: { tsconfigRootDir: __dirname } },
	},
	{
		files: ['**/*.{ts,tsx}'],
		ignores: TEST_FILES,
		extends: [typescriptConfigs.strictTypeCheckedOnly],
		languageOptions: {
			parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname },
		},
		rules: {
			'@typescript-eslint/consistent-type-imports': [
				'error',
				{ disallowTypeAnnotations: false },
			],
			'@typescript-eslint/explicit-function-return-type': [
				'error',
				{ allowExpressions: true },
			],
			'@typescript-eslint/no-confusing-void-expression': [
				'error',
				{ ignoreArrowShorthand: true },
			],
			'@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
			'@typescript-eslint/switch-exhaustiveness-check': [
				'error',
				{ considerDefaultExhaustiveForUnions: true },
			],
		},
	},
	{
		rules: {
			'import/order': [
				'error',
				{
					groups: ['builtin', 'external', 'internal', ['parent', 'sibling']],
					'newlines-between': 'always',
					alphabetize: { order: 'asc' },
				},
			],
			// tsc checks these four without parsing every dependency a second time.
			'import/namespace': 'off',
			'import/default': 'off',
			'import/no-named-as-default': 'off',
			'import/no-named-as-default-member': 'off',
			'no-nested-ternary': 'error',
			'no-restricted-syntax': ['error', ...NAMING_RESTRICTIONS],
		},
		settings: { 'import/internal-regex': '^(@/|@tare/|@test/)' },
	},
	{ files: ['**/*.js'], languageOptions: { globals: globals.node } },
	{
		files: TEST_FILES,
		languageOptions: { globals: globals.jest },
		// Tests are outside tsconfig.json, so only Jest resolves their "@/" and "@test/" imports.
		rules: { 'import/no-unresolved': 'off' },
	},
	{
		files: ['src/**/*.{ts,tsx}', 'protocol/**/*.ts'],
		ignores: TEST_FILES,
		rules: {
			'no-console': 'error',
			'no-restricted-globals': ['error', 'Buffer', '__DEV__'],
			'no-restricted-properties': ['error', ...HERMES_PROPERTY_RESTRICTIONS],
			'no-restricted-syntax': [
				'error',
				...NAMING_RESTRICTIONS,
				...HERMES_SYNTAX_RESTRICTIONS,
				LIST_CELL_RESTRICTION,
			],
		},
	},
	{
		files: ['src/{app,components,hooks,providers}/**/*.{ts,tsx}'],
		ignores: TEST_FILES,
		plugins: { lingui: linguiPlugin },
		rules: TRANSLATION_RULES,
	},
	LAYERS.map(createLayerConfig),
	createImportConfig(['index.ts', 'src/*.{ts,tsx}'], RELEASE_IMPORT_PATTERNS),
	createImportConfig(['server/src/**/*.ts'], [...RELEASE_IMPORT_PATTERNS, { regex: '^@/' }]),
	createImportConfig(
		['protocol/**/*.ts'],
		[...RELEASE_IMPORT_PATTERNS, PLATFORM_IMPORT_PATTERN, { regex: '^(@/|node:)' }],
	),
	prettierConfig,
);
