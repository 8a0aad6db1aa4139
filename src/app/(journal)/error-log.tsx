import { useLingui } from '@lingui/react/macro';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';

import { CopyErrorLogButton } from '@/components/errors/copy-error-log-button';
import { ErrorRecordCard } from '@/components/errors/error-record-card';
import { PageTitle } from '@/components/layout/page-title';
import { Screen } from '@/components/layout/screen';
import { ScrollBody } from '@/components/layout/scroll-body';
import { TopBar } from '@/components/layout/top-bar';
import { StateMessage } from '@/components/ui/state-message';
import { formatErrorStack } from '@/domain/error-record';
import { useErrorRecords } from '@/hooks/use-error-records';

export default function ErrorLogScreen(): ReactNode {
	const { t } = useLingui();
	const records = useErrorRecords();
	return (
		<Screen>
			<TopBar />
			<ScrollBody footer={Boolean(records?.length) && <CopyErrorLogButton />}>
				<PageTitle
					title={t`Error log`}
					subtitle={t`What went wrong inside Tare, without your notes, values or names. It stays on this phone unless you copy it.`}
				/>
				{records?.length === 0 && (
					<StateMessage
						icon={CircleCheck}
						title={t`No errors`}
						description={t`If something goes wrong, you can copy the details from here.`}
					/>
				)}
				{records?.map((record) => (
					<ErrorRecordCard key={formatErrorStack(record.errors)} record={record} />
				))}
			</ScrollBody>
		</Screen>
	);
}
