import type { MessageDescriptor } from '@lingui/core';

import type { Formatter } from '@/domain/format/formatter';

/** The untranslated text of a state message, a sheet or a list row. */
export interface TitledMessage {
	readonly title: MessageDescriptor;
	readonly description: MessageDescriptor;
}

export function translateTitledMessage(
	{ translate }: Formatter,
	{ title, description }: TitledMessage,
): Record<keyof TitledMessage, string> {
	return { title: translate(title), description: translate(description) };
}
