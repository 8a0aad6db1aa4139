// Hermes has no Intl.PluralRules, which Lingui needs.
import 'intl-pluralrules';

import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { getRandomValues } from 'expo-crypto';

Object.assign(globalThis, {
	// Expo's TextDecoder reads only UTF-8; CSV files also come in UTF-16 and Windows-1252.
	TextDecoder,
	// Hermes has no `crypto`. @noble/curves probes it on import, and blinds scalars only if it works.
	crypto: { getRandomValues },
});
