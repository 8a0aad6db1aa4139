import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import Lock from 'lucide-react-native/icons/lock';
import type { ComponentType, ReactNode } from 'react';

import { Notice } from '@/components/ui/notice';
import type { Entry } from '@/domain/entry';
import { useFormatter } from '@/hooks/use-formatter';

export interface BulkFormProps {
	/** At least one, and all the user's own. */
	readonly entries: readonly Entry[];
	readonly onDone: () => void;
}

interface OwnEntriesGateProps {
	readonly entries?: readonly Entry[];
	readonly form: ComponentType<BulkFormProps>;
	readonly onDone: () => void;
}

/** Gives `form` the user's own entries, and says how many others are left out. */
export function OwnEntriesGate({
	entries = [],
	form: Form,
	onDone,
}: OwnEntriesGateProps): ReactNode {
	const { t } = useLingui();
	const { formatNumber } = useFormatter();
	const ownEntries = entries.filter(({ origin }) => origin === 'own');
	const otherCount = entries.length - ownEntries.length;
	const count = formatNumber(otherCount);
	return (
		<>
			{otherCount > 0 && (
				<Notice icon={Lock}>
					{t`${plural(otherCount, {
						one: `Other people’s entries are read-only, so this leaves out ${count} entry.`,
						other: `Other people’s entries are read-only, so this leaves out ${count} entries.`,
					})}`}
				</Notice>
			)}
			{ownEntries.length > 0 && <Form entries={ownEntries} onDone={onDone} />}
		</>
	);
}
