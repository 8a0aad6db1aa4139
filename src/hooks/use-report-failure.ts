import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';

import { classifyFailure, type FailureKind } from '@/services/classify-failure';

import { useAdapters } from './use-app';
import { useBanner } from './use-banner';

const DESCRIPTIONS: Record<FailureKind, MessageDescriptor> = {
	'storage-full': msg`Your phone is out of space. Free some up, then try again.`,
	'write-failed': msg`Your phone’s storage didn’t accept the change. Nothing was lost. Try again.`,
	'not-found': msg`Something that it needs has been deleted.`,
	'invalid-input': msg`Something changed in the meantime. Check the values, then try again.`,
	'not-shared': msg`The entry is no longer shared with them.`,
	unexpected: msg`Something unexpected went wrong. The error log, under About, has the details.`,
};

/** Returns a function that logs the error of a user's action, and explains it in a banner. */
export function useReportFailure(): (title: string, error: unknown) => Promise<void> {
	const { t } = useLingui();
	const { errorLog, fileSystem, haptics } = useAdapters();
	const showBanner = useBanner();

	return async (title, error) => {
		errorLog.logError(error);
		const failureKind = await classifyFailure(error, fileSystem);
		haptics.playEffect('error');
		showBanner({ title, description: t(DESCRIPTIONS[failureKind]), isWarning: true });
	};
}
