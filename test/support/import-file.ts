import { planImport } from '@/domain/import/plan/plan-import';
import { commitImport } from '@/services/import/import-service';
import { openSpreadsheet } from '@/services/import/open-spreadsheet';
import { createPlanContext } from '@/services/import/plan-context';
import { previewImport } from '@/services/import/preview-import';

/** Returns the plans with which the Import screens of `device` would open. */
export async function planFile({ adapters, services }, content, options = {}) {
	const { fileName = 'log.csv', locale = 'en-GB', topicId } = options;
	const uri = adapters.fileSystem.addCachedFile(content);
	const spreadsheet = await openSpreadsheet(adapters, { name: fileName, uri });
	const keepEnglish = ({ message }) => message;
	return planImport(createPlanContext(services, spreadsheet, locale, keepEnglish), topicId);
}

/** Imports a file as the screens do. `editPlan` stands for the user's changes to each plan. */
export async function importFile(device, content, options = {}) {
	const { locale = 'en-GB', editPlan = (plan) => plan, omitsConflicts } = options;
	const plans = (await planFile(device, content, options)).map(editPlan);
	const preview = await previewImport(device.services, plans, locale);
	return commitImport(device.services, preview, { omitsConflicts });
}
