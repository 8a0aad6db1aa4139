import { randomUUID } from 'node:crypto';

import { convertSheet } from '@/domain/import/convert-sheet';
import {
	getTargetTopic,
	listIncludedPlans,
	validateMapping,
} from '@/domain/import/plan/import-plan';
import { planImport } from '@/domain/import/plan/plan-import';
import { createTopicTemplates } from '@/domain/templates/topic-templates';
import { validateTopic } from '@/domain/validate-topic';
import { openSpreadsheet } from '@/services/import/open-spreadsheet';

// Relative paths and no Jest globals, so that this file also runs under tsx.
import { createFakeFileSystem } from '../fakes/fake-file-system';
import { createFakeZipArchive } from '../fakes/fake-zip-archive';

async function convertPlan(plan, options) {
	const topic = getTargetTopic(plan);
	const error = validateMapping(plan) ?? validateTopic(topic)[0];
	if (error) throw new Error(`plan for topic "${topic.name}" is invalid: ${error.code}`);
	const { name, fields } = topic;
	const { rows, skippedRows } = await convertSheet(plan.sheet, {
		...plan.mapping,
		...options,
		fields,
	});
	return { name, fields, entries: rows, skippedRows };
}

/**
 * Reads, plans and converts a file as the Import screens do with every default accepted. Returns the
 * topics that gain entries. `templateName` makes that starter topic, in metric units, the target.
 */
export async function importWithDefaults(
	bytes,
	{ fileName, locale, referenceTime, templateName = undefined },
) {
	const fileSystem = createFakeFileSystem();
	const spreadsheet = await openSpreadsheet(
		{
			fileSystem,
			zipArchive: createFakeZipArchive(fileSystem),
			cryptography: { createUuid: randomUUID },
		},
		{ name: fileName, uri: fileSystem.addCachedFile(bytes) },
	);
	const templates = createTopicTemplates({
		locale,
		measurementSystem: 'metric',
		temperatureUnit: '°C',
	});
	const topics = templates
		.filter(({ name }) => name === templateName)
		.map((template) => ({ ...template, id: templateName }));
	if (templateName && topics.length === 0)
		throw new Error(`templateName "${templateName}" is no starter topic`);

	const options = { locale, referenceTime };
	const plans = planImport(
		{ ...options, spreadsheet, topics, templates, layouts: [], createId: randomUUID },
		templateName,
	);
	const results = await Promise.all(
		listIncludedPlans(plans).map((plan) => convertPlan(plan, options)),
	);
	return results.filter(({ entries }) => entries.length > 0);
}
