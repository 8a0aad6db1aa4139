import type { Translator } from '@/domain/language';
import type { LocaleSettings } from '@/domain/locale-settings';
import type { FieldDef } from '@tare/protocol/field';

import type { TopicTemplate } from './template-fields';
import { createTopicTemplates } from './topic-templates';

type TemplateLocale = LocaleSettings & Pick<Translator, 'translate'>;

const ALIAS_SEPARATOR = ', ';

/** A field keeps its English name and aliases as aliases, so English notes still fill it. */
export function translateTemplate(
	template: TopicTemplate,
	translate: Translator['translate'],
): TopicTemplate {
	function translateText(kind: string, text: string): string {
		return translate({ id: `${template.key}.${kind}: ${text}`, message: text });
	}

	function translateField(field: FieldDef): FieldDef {
		const name = translateText('field', field.name);
		const translatedAliases =
			field.aliases.length === 0
				? []
				: translateText('aliases', field.aliases.join(ALIAS_SEPARATOR)).split(
						ALIAS_SEPARATOR,
					);
		const aliases = new Set([...translatedAliases, field.name, ...field.aliases]);
		aliases.delete(name);
		const choices = field.choices?.map((choice) => translateText('choice', choice));
		return { ...field, name, aliases: [...aliases], choices };
	}

	return {
		...template,
		name: translateText('topic', template.name),
		fields: template.fields.map(translateField),
		formulas: template.formulas.map((formula) => ({
			...formula,
			name: translateText('formula', formula.name),
		})),
		exampleNote: translateText('note', template.exampleNote),
	};
}

/** Returns the starter topics in the phone's units and the app's language. */
export function createTranslatedTemplates(locale: TemplateLocale): TopicTemplate[] {
	return createTopicTemplates(locale).map((template) =>
		translateTemplate(template, locale.translate),
	);
}
