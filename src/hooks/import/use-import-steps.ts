import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';

import type { ImportPlans } from '@/domain/import/plan/import-plan';
import { useServices } from '@/hooks/use-app';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useFormatter } from '@/hooks/use-formatter';
import { commitImport, type ImportResult } from '@/services/import/import-service';
import { type ImportPreview, previewImport } from '@/services/import/preview-import';

interface PreviewStep {
	readonly name: 'preview';
	readonly preview: ImportPreview;
	readonly omitsConflicts: boolean;
}

type ImportStep =
	| { readonly name: 'source' | 'mapping' }
	| { readonly name: 'converting' | 'saving'; readonly fraction: number }
	| PreviewStep
	| {
			readonly name: 'report';
			readonly preview: ImportPreview;
			readonly results: readonly ImportResult[];
	  };

interface ImportSteps {
	readonly step: ImportStep;
	readonly showSource: () => void;
	readonly showMapping: () => void;
	readonly showPreview: () => void;
	readonly setOmitsConflicts: (omitsConflicts: boolean) => void;
	readonly startImport: (previewStep: PreviewStep) => void;
}

/** A step that fails returns to the one before it, with the user's choices intact. */
export function useImportSteps(
	plans: ImportPlans,
	initialStepName: 'source' | 'mapping',
): ImportSteps {
	const { t } = useLingui();
	const services = useServices();
	const { locale } = useFormatter();
	const [step, setStep] = useState<ImportStep>({ name: initialStepName });

	function restoreStep(previousStep: ImportStep, error: unknown): never {
		setStep(previousStep);
		throw error;
	}

	const previewAction = useAsyncAction(
		async () => {
			const showProgress = (fraction: number): void =>
				setStep({ name: 'converting', fraction });
			showProgress(0);
			const preview = await previewImport(services, plans, locale, showProgress).catch(
				(error: unknown) => restoreStep({ name: 'mapping' }, error),
			);
			setStep({ name: 'preview', preview, omitsConflicts: false });
		},
		t`Couldn’t check your rows`,
	);

	const importAction = useAsyncAction(
		async (previewStep: PreviewStep) => {
			const { preview, omitsConflicts } = previewStep;
			const showProgress = (fraction: number): void => setStep({ name: 'saving', fraction });
			showProgress(0);
			const results = await commitImport(services, preview, {
				omitsConflicts,
				onProgress: showProgress,
			}).catch((error: unknown) => restoreStep(previewStep, error));
			services.adapters.haptics.playEffect('success');
			setStep({ name: 'report', preview, results });
		},
		t`Couldn’t import your rows`,
	);

	return {
		step,
		showSource: () => setStep({ name: 'source' }),
		showMapping: () => setStep({ name: 'mapping' }),
		showPreview: previewAction.run,
		setOmitsConflicts: (omitsConflicts) =>
			setStep(step.name === 'preview' ? { ...step, omitsConflicts } : step),
		startImport: importAction.run,
	};
}
