import { useState } from 'react';

import { getTargetTopic, type ImportPlan } from '@/domain/import/import-plan';
import { useServices } from '@/hooks/use-app';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useFormatter } from '@/hooks/use-formatter';
import { type ImportResult, importRows } from '@/services/import/import-service';
import { type ImportPreview, previewImport } from '@/services/import/preview-import';

type ImportStep =
	| { readonly name: 'source' | 'mapping' }
	| { readonly name: 'converting' | 'saving'; readonly fraction: number }
	| { readonly name: 'preview'; readonly preview: ImportPreview }
	| { readonly name: 'report'; readonly preview: ImportPreview; readonly result: ImportResult };

interface ImportSteps {
	readonly step: ImportStep;
	readonly showSource: () => void;
	readonly showMapping: () => void;
	readonly showPreview: () => void;
	readonly startImport: (preview: ImportPreview) => void;
}

/** A step that fails returns to the one before it, with the user's choices intact. */
export function useImportSteps(
	plan: ImportPlan,
	initialStepName: 'source' | 'mapping',
): ImportSteps {
	const services = useServices();
	const { locale } = useFormatter();
	const [step, setStep] = useState<ImportStep>({ name: initialStepName });

	function restoreStep(previousStep: ImportStep, error: unknown): never {
		setStep(previousStep);
		throw error;
	}

	const previewAction = useAsyncAction(async () => {
		const showProgress = (fraction: number): void => setStep({ name: 'converting', fraction });
		showProgress(0);
		const preview = await previewImport(services, plan, locale, showProgress).catch(
			(error: unknown) => restoreStep({ name: 'mapping' }, error),
		);
		setStep({ name: 'preview', preview });
	}, 'Couldn’t check your rows');

	const importAction = useAsyncAction(async (preview: ImportPreview) => {
		const showProgress = (fraction: number): void => setStep({ name: 'saving', fraction });
		showProgress(0);
		const result = await importRows(
			services,
			getTargetTopic(plan),
			preview.rows,
			showProgress,
		).catch((error: unknown) => restoreStep({ name: 'preview', preview }, error));
		services.adapters.haptics.playEffect('success');
		setStep({ name: 'report', preview, result });
	}, 'Couldn’t import your rows');

	return {
		step,
		showSource: () => setStep({ name: 'source' }),
		showMapping: () => setStep({ name: 'mapping' }),
		showPreview: previewAction.run,
		startImport: importAction.run,
	};
}
