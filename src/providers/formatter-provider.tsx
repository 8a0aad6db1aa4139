import { createContext, type ReactNode, useEffect, useState } from 'react';

import type { Adapters } from '@/adapters/adapters';
import { createFormatter, type Formatter } from '@/domain/format/formatter';

export const FormatterContext = createContext<Formatter | undefined>(undefined);

interface FormatterProviderProps {
	readonly adapters: Adapters;
	readonly children: ReactNode;
}

/** Replaces the formatter on return to the foreground, since the locale or time zone may differ. */
export function FormatterProvider({ adapters, children }: FormatterProviderProps): ReactNode {
	const { appLifecycle, system } = adapters;
	const [formatter, setFormatter] = useState(() => createFormatter(system.getLocaleSettings()));

	useEffect(
		() =>
			appLifecycle.subscribeToForeground((isForeground) => {
				if (isForeground) setFormatter(createFormatter(system.getLocaleSettings()));
			}),
		[appLifecycle, system],
	);

	return <FormatterContext value={formatter}>{children}</FormatterContext>;
}
