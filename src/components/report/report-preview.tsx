import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { ScopedTheme } from 'uniwind';

import { describeChartInterval } from '@/components/chart/chart-summary';
import { Text } from '@/components/ui/text';
import { useFormatter } from '@/hooks/use-formatter';

import { renderChartSvg } from './chart-svg';
import type { ReportDocument } from './report-document';
import { TablePreview } from './table-preview';

const CHART_HEIGHT = 150;
const CHART_FONT_FAMILY = 'GoogleSansFlex_400Regular';

interface ReportPreviewProps {
	readonly document: ReportDocument;
}

/** The report on white paper, laid out for the phone's width. */
export function ReportPreview({
	document: { title, subtitle, figures, tables },
}: ReportPreviewProps): ReactNode {
	const formatter = useFormatter();
	const [width, setWidth] = useState(0);
	const chartSize = { width, height: CHART_HEIGHT };
	return (
		<ScopedTheme theme="light">
			<View className="rounded-md bg-white px-3 py-4 shadow-md">
				<View
					className="gap-3"
					onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
				>
					<View>
						<Text role="heading" variant="title" className="text-2xl leading-8">
							{title}
						</Text>
						<Text variant="caption" tone="muted">
							{subtitle}
						</Text>
					</View>
					{figures.map(({ chart, caption, targetLines }, figureIndex) => (
						<View key={figureIndex} className="gap-1">
							<Text variant="caption">{caption}</Text>
							<View
								accessible
								role="img"
								aria-label={describeChartInterval(
									formatter,
									chart.request.interval,
								)}
								className="overflow-hidden"
								style={{ height: CHART_HEIGHT }}
							>
								{width > 0 && (
									<SvgXml
										xml={renderChartSvg(
											formatter,
											chart,
											chartSize,
											CHART_FONT_FAMILY,
										)}
										{...chartSize}
									/>
								)}
							</View>
							{targetLines.map((line, index) => (
								<Text key={index} variant="caption" tone="muted">
									{line}
								</Text>
							))}
						</View>
					))}
					{tables.map((table, index) => (
						<TablePreview key={index} table={table} availableWidth={width} />
					))}
				</View>
			</View>
		</ScopedTheme>
	);
}
