import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectableBarChart } from '../../components/charts/BarChart.js';
import { ChartLegend, LegendItem } from '../../components/charts/ChartLegend.js';
import { clampIndex } from '../../components/charts/plotArea.js';
import { Figure } from '../../components/common/figures.js';
import { StretchedRow } from '../../components/common/flex.js';
import { Panel } from '../../components/common/Panel.js';
import { listDateLabels } from '../../i18n/axisLabels.js';
import { formatEnergy } from '../../i18n/numberText.js';
import { formatDate } from '../../i18n/timeText.js';
import { chartHeights, colors } from '../../theme/theme.js';

const MAX_DAY_COUNT = 14;
const MIN_COLUMN_COUNT = 4;

function buildChart(solarActuals) {
  const entries = solarActuals.slice(-MAX_DAY_COUNT);
  const columnCount = Math.max(entries.length, MIN_COLUMN_COUNT);
  return {
    entries,
    columnCount,
    bars: entries.map((entry, column) => ({
      column,
      value: entry.predictedKwh,
      color: 'prediction',
    })),
    frontBars: entries.map((entry, column) => ({ column, value: entry.actualKwh, color: 'solar' })),
    labels: listDateLabels(entries, columnCount),
  };
}

export function ActualsChartPanel({ solarActuals }) {
  const { t } = useTranslation();
  const chart = useMemo(() => buildChart(solarActuals), [solarActuals]);
  const [requestedIndex, setRequestedIndex] = useState(Infinity);

  const selectedIndex = clampIndex(requestedIndex, chart.entries.length);
  const entry = chart.entries[selectedIndex];
  const texts = {
    date: formatDate(entry.epochDay, 'short'),
    predicted: t('units.energy', { energy: formatEnergy(entry.predictedKwh) }),
    actual: t('units.energy', { energy: formatEnergy(entry.actualKwh) }),
  };

  return (
    <Panel>
      <StretchedRow $gap={0}>
        <Figure variant="value" label={t('solar.log.date')} value={texts.date} />
        <Figure
          variant="value"
          label={t('solar.history.predicted')}
          value={texts.predicted}
          color={colors.secondary}
        />
        <Figure
          variant="value"
          label={t('solar.history.actual')}
          value={texts.actual}
          color={colors.solar}
        />
      </StretchedRow>
      <SelectableBarChart
        chart={chart}
        height={chartHeights.medium}
        axisWidth={28}
        label={t('solar.history.title')}
        valueText={t('solar.history.readout', texts)}
        selectedIndex={selectedIndex}
        onSelect={setRequestedIndex}
      />
      <ChartLegend>
        <LegendItem label={t('solar.history.uncalibrated')} color={colors.prediction} />
        <LegendItem label={t('solar.history.actual')} color={colors.solar} />
      </ChartLegend>
    </Panel>
  );
}
