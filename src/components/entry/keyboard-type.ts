import { type KeyboardTypeOptions, Platform } from 'react-native';

import type { FieldDef } from '@tare/protocol/field';

/** The decimal pad has no minus sign, colon or letters. Android's numeric pad has a minus sign. */
export function getKeyboardType({ type, min = -Infinity }: FieldDef): KeyboardTypeOptions {
	const isIos = Platform.OS === 'ios';
	switch (type) {
		case 'number':
			if (min >= 0) return 'decimal-pad';
			return isIos ? 'numbers-and-punctuation' : 'numeric';
		case 'duration':
			return isIos ? 'numbers-and-punctuation' : 'default';
		case 'text':
		case 'bool':
		case 'date':
			return 'default';
	}
}
