import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import FileArchive from 'lucide-react-native/icons/file-archive';
import Pin from 'lucide-react-native/icons/pin';
import type { ReactNode } from 'react';

import { Section } from '@/components/layout/section';
import { describeEntryCount } from '@/components/ui/common-text';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import type { BackupCopy, LossEvent } from '@/domain/backup/backup-copies';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useFormatter } from '@/hooks/use-formatter';

const EVENT_DESCRIPTIONS: Record<LossEvent, MessageDescriptor> = {
	salvage: msg`From before a repair`,
	replace: msg`From before a restore`,
	'bulk-deletion': msg`From before a deletion`,
};

interface CopiesSectionProps {
	readonly copies: readonly BackupCopy[];
}

export function CopiesSection({ copies }: CopiesSectionProps): ReactNode {
	const { t } = useLingui();
	const formatter = useFormatter();
	const { formatRelativeDay, formatTime } = formatter;
	const currentTime = useCurrentTime();

	return (
		<Section
			title={t`Copies`}
			footnote={t`Tare keeps the two newest, up to two from earlier weeks, and the last one before a big change. It touches nothing else in the folder.`}
		>
			<ListGroup>
				{copies
					.toReversed()
					.map(({ fileName, createdAt, entryCount, precededEvents: [event] }) => (
						<ListRow
							key={fileName}
							icon={event ? Pin : FileArchive}
							title={formatRelativeDay(createdAt, currentTime)}
							description={
								event ? t(EVENT_DESCRIPTIONS[event]) : formatTime(createdAt)
							}
							valueText={describeEntryCount(formatter, entryCount)}
						/>
					))}
			</ListGroup>
		</Section>
	);
}
