import { use } from 'react';

import type { Formatter } from '@/domain/format/formatter';
import { FormatterContext } from '@/providers/formatter-provider';

export function useFormatter(): Formatter {
	const formatter = use(FormatterContext);
	if (!formatter) throw new Error('useFormatter must be called below FormatterProvider');
	return formatter;
}
