import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Section } from '@/components/layout/section';
import { ListGroup } from '@/components/ui/list-group';
import { Pill } from '@/components/ui/pill';
import { Text } from '@/components/ui/text';
import type { Formatter } from '@/domain/format/formatter';
import { formatValueText, joinValueAndUnit } from '@/domain/format/value-format';
import type { ImportPlan } from '@/domain/import/import-plan';
import { type ColumnMapping, setColumnFormat } from '@/domain/import/mapping/column-mapping';
import {
	type Ambiguity,
	type Interpretation,
	listAmbiguities,
} from '@/domain/import/mapping/list-ambiguities';
import { formatFieldInput } from '@/domain/parser/field-input';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useFormatter } from '@/hooks/use-formatter';

import { formatExcerpt } from './cell-excerpts';

/** Numbers have no group separator and durations have units, so that no label is itself ambiguous. */
function describeInterpretation(
	formatter: Formatter,
	{ field }: Ambiguity,
	{ value }: Interpretation,
): string {
	if (value === undefined) return 'Something else: skip';
	if (typeof value !== 'number') return formatValueText(formatter, field, value);
	return joinValueAndUnit({
		text: formatFieldInput(field, value, formatter.locale),
		unit: field.unit,
	});
}

interface AmbiguitySectionProps {
	readonly plan: ImportPlan;
	readonly onChange: (mapping: ColumnMapping) => void;
}

export function AmbiguitySection({
	plan: { sheet, topic, mapping },
	onChange,
}: AmbiguitySectionProps): ReactNode {
	const formatter = useFormatter();
	const currentTime = useCurrentTime();
	const ambiguities = listAmbiguities(sheet, topic.fields, mapping, {
		locale: formatter.locale,
		referenceTime: new Date(currentTime),
	});
	if (ambiguities.length === 0) return null;

	return (
		<Section
			title="Please check"
			footnote="These can be read in more than one way. Your answer applies to the whole column."
		>
			<ListGroup>
				{ambiguities.map((ambiguity) => {
					const { field, columnIndex, property, cell, interpretations } = ambiguity;
					const question = `What does “${formatExcerpt(cell)}” mean?`;
					return (
						<View key={`${field.id} ${property}`} className="py-3">
							<Text variant="small" tone="muted">
								{sheet.headers[columnIndex]}
							</Text>
							<Text variant="label">{question}</Text>
							<View
								role="radiogroup"
								aria-label={question}
								className="mt-1 flex-row flex-wrap gap-x-2"
							>
								{interpretations.map((interpretation) => (
									<Pill
										key={interpretation.format[property]}
										label={describeInterpretation(
											formatter,
											ambiguity,
											interpretation,
										)}
										isSelected={interpretation.isSelected}
										onPress={() =>
											onChange(
												setColumnFormat(
													mapping,
													columnIndex,
													interpretation.format,
												),
											)
										}
									/>
								))}
							</View>
						</View>
					);
				})}
			</ListGroup>
		</Section>
	);
}
