import type { ReactNode } from 'react';

import { Screen } from '@/components/layout/screen';
import { EmptyLibrary } from '@/components/library/empty-library';
import { LibraryBrowser } from '@/components/library/library-browser';
import { useJournal } from '@/hooks/use-journal';

export default function LibraryScreen(): ReactNode {
	const hasEntries = useJournal((state) => state.entryList.entryCount > 0);
	if (!hasEntries) {
		return (
			<Screen>
				<EmptyLibrary />
			</Screen>
		);
	}
	return (
		<Screen>
			<LibraryBrowser />
		</Screen>
	);
}
