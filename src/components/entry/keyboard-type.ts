import { type KeyboardTypeOptions, Platform } from 'react-native';

import type { FieldDef } from '@tare/protocol/field';

/** The decimal pad has no minus sign, colon or letters. Android's numeric pad has a minus sign. */
export function getKeyboardType({ type, min = -Infinity }: FieldDef): KeyboardTypeOptions {
	if (type === 'text') return 'default';
	if (type === 'number' && min >= 0) return 'decimal-pad';
	if (Platform.OS === 'ios') return 'numbers-and-punctuation';
	return type === 'number' ? 'numeric' : 'default';
}
