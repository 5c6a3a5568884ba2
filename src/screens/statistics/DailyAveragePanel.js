import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ComparisonChart } from '../../components/charts/ComparisonChart.js';
import { AppText, FootnoteText } from '../../components/common/AppText.js';
import { FigureText } from '../../components/common/figures.js';
import { Column, SpreadRow } from '../../components/common/flex.js';
import { Panel } from '../../components/common/Panel.js';
import { listDateLabels } from '../../i18n/axisLabels.js';
import { describeDailyAverage } from '../../i18n/priceText.js';
import { chartHeights, colors, spacing } from '../../theme/theme.js';

function buildChart(dailyAverages) {
  const points = dailyAverages.map((day, index) => ({
    fraction: index / (dailyAverages.length - 1),
    tariff: day.tariffCkWh,
    market: day.spotCkWh,
  }));
  return { points, labels: listDateLabels(dailyAverages) };
}

export function DailyAveragePanel({ statistics }) {
  const { t } = useTranslation();
  const { dailyAverages, coveredDayCount, dayCount } = statistics;
  const [selectedIndex, setSelectedIndex] = useState(dayCount - 1);
  const chart = useMemo(() => buildChart(dailyAverages), [dailyAverages]);
  const selectionText = describeDailyAverage(dailyAverages[selectedIndex]);

  return (
    <Panel>
      <Column $gap={spacing.hairline}>
        <SpreadRow>
          <AppText variant="heading">{t('statistics.dailyAverage')}</AppText>
          <FootnoteText>{t('statistics.coverage', { coveredDayCount, dayCount })}</FootnoteText>
        </SpreadRow>
        <FigureText variant="caption" color={colors.secondary}>
          {selectionText}
        </FigureText>
      </Column>
      <ComparisonChart
        {...chart}
        height={chartHeights.medium}
        label={t('statistics.dailyAverage')}
        valueText={selectionText}
        selectedIndex={selectedIndex}
        onSelect={setSelectedIndex}
      />
    </Panel>
  );
}
