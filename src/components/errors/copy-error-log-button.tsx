import { useLingui } from '@lingui/react/macro';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';

import { Button, type ButtonProps } from '@/components/ui/button';
import { formatErrorRecords } from '@/domain/error-record';
import { useAdapters } from '@/hooks/use-app';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useBanner } from '@/hooks/use-banner';

export function CopyErrorLogButton({ variant }: Pick<ButtonProps, 'variant'>): ReactNode {
	const { t } = useLingui();
	const { clipboard, errorLog } = useAdapters();
	const showBanner = useBanner();
	const copyAction = useAsyncAction(
		async () => {
			await clipboard.writeText(formatErrorRecords(await errorLog.readRecords()));
			showBanner({ title: t`Error log copied` });
		},
		t`Couldn’t copy the error log`,
	);

	return (
		<Button variant={variant} icon={Copy} label={t`Copy error log`} onPress={copyAction.run} />
	);
}
