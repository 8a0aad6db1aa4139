import { useLingui } from '@lingui/react/macro';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui/button';
import { createCustomRange } from '@/domain/query/date-range';
import { choosePaper } from '@/domain/report/paper';
import { useAdapters } from '@/hooks/use-app';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useConfirmOwner } from '@/hooks/use-confirm-owner';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { sharePdf } from '@/services/report/share-pdf';

import type { DocumentResult } from './report-document';
import { renderReportHtml } from './report-html';

type ReportMethod = 'print' | 'share';

interface ReportActionsProps {
	/** Absent until the preview shows the current choices. */
	readonly result?: DocumentResult;
}

export function ReportActions({ result }: ReportActionsProps): ReactNode {
	const { t } = useLingui();
	const adapters = useAdapters();
	const confirmOwner = useConfirmOwner();
	const hasLargeText = useHasLargeText();
	const [lastMethod, setLastMethod] = useState<ReportMethod>();
	const confirmations = {
		print: {
			title: t`Print this report?`,
			description: t`Anyone who has the pages can read them.`,
			confirmLabel: t`Print`,
		},
		share: {
			title: t`Share this report?`,
			description: t`Anyone who has the file can read it.`,
			confirmLabel: t`Share`,
		},
	};

	const { run, isPending } = useAsyncAction(
		async (method: ReportMethod) => {
			setLastMethod(method);
			if (!result?.document || !(await confirmOwner(confirmations[method]))) return;
			const { formatter, interval } = result.request;
			const paper = choosePaper(formatter.locale);
			const { repeatsTableHeaders } = adapters.printer;
			const html = await renderReportHtml(result.document, {
				formatter,
				paper,
				repeatsTableHeaders,
			});
			const job = { html, width: paper.width, height: paper.height, margin: paper.margin };
			if (method === 'print') await adapters.printer.openPrintDialog(job);
			else
				await sharePdf(
					adapters,
					job,
					`${result.document.title} ${createCustomRange(interval).to}`,
				);
		},
		t`Couldn’t create the report`,
	);

	function getButtonProps(method: ReportMethod): Omit<ButtonProps, 'label'> {
		return {
			className: hasLargeText ? 'grow' : 'flex-1 px-3',
			isDisabled: !result?.document || isPending,
			isPending: isPending && method === lastMethod,
			onPress: () => run(method),
		};
	}

	return (
		<View className="flex-row flex-wrap gap-2">
			<Button
				variant="secondary"
				icon={hasLargeText ? undefined : Printer}
				label={t`Print`}
				{...getButtonProps('print')}
			/>
			<Button
				icon={hasLargeText ? undefined : Share}
				label={t`Share PDF`}
				{...getButtonProps('share')}
			/>
		</View>
	);
}
