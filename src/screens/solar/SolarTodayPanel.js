import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SelectableBarChart } from '../../components/charts/BarChart.js';
import { LegendItem } from '../../components/charts/ChartLegend.js';
import { clampIndex } from '../../components/charts/plotArea.js';
import { AppText, CaptionText } from '../../components/common/AppText.js';
import { FigureText } from '../../components/common/figures.js';
import { SpreadRow } from '../../components/common/flex.js';
import { SummaryPanel } from '../../components/common/Panel.js';
import { Tag } from '../../components/common/Tag.js';
import { useAppStore } from '../../contexts/StoreContext.js';
import { buildSolarBars, getHourColumn } from '../../domain/charts/series.js';
import { getDaylightInterval } from '../../domain/solar/forecast.js';
import { getHourInterval } from '../../domain/time/intervals.js';
import { HOUR_MS } from '../../domain/time/units.js';
import { listDaylightLabels } from '../../i18n/axisLabels.js';
import { formatEnergy } from '../../i18n/numberText.js';
import { formatCalibration } from '../../i18n/solarText.js';
import { formatTimeRange } from '../../i18n/timeText.js';
import { selectCurrentHourMs, selectZone } from '../../store/selectors/priceSelectors.js';
import {
  selectCalibration,
  selectSolarDays,
  selectSolarGridWindows,
} from '../../store/selectors/solarSelectors.js';
import { chartHeights, colors } from '../../theme/theme.js';

function HourlyProductionChart({ solarDay }) {
  const { t } = useTranslation();
  const zone = useAppStore(selectZone);
  const currentHourMs = useAppStore(selectCurrentHourMs);
  const solarGridWindows = useAppStore(selectSolarGridWindows);
  const [requestedIndex, setRequestedIndex] = useState(null);

  const chart = useMemo(() => {
    const interval = getDaylightInterval(solarDay);
    const bars = buildSolarBars(solarDay, interval, solarGridWindows);
    return { interval, bars, columnCount: bars.length, labels: listDaylightLabels(interval, zone) };
  }, [solarDay, solarGridWindows, zone]);

  const currentIndex = getHourColumn({ startMs: currentHourMs }, chart.interval);
  const selectedIndex = clampIndex(requestedIndex ?? currentIndex, chart.columnCount);
  const selectionText = t('solar.hourReadout', {
    range: formatTimeRange(getHourInterval(chart.interval.startMs + selectedIndex * HOUR_MS), zone),
    energy: formatEnergy(chart.bars[selectedIndex].value),
  });

  return (
    <>
      <SelectableBarChart
        chart={chart}
        height={chartHeights.small}
        label={t('solar.chartLabel')}
        valueText={selectionText}
        selectedIndex={selectedIndex}
        onSelect={setRequestedIndex}
      />
      <SpreadRow>
        <CaptionText>{selectionText}</CaptionText>
        {chart.bars.some((bar) => bar.color === 'cheap') && (
          <LegendItem label={t('solar.window.legend')} color={colors.cheap} />
        )}
      </SpreadRow>
    </>
  );
}

export function SolarTodayPanel() {
  const { t } = useTranslation();
  const [solarDay] = useAppStore(selectSolarDays);
  const { isCalibrated, factor } = useAppStore(selectCalibration);
  const title = solarDay.isTypical ? t('solar.typicalToday') : t('solar.expectedToday');
  const energy = formatEnergy(solarDay.totalKwh);

  return (
    <SummaryPanel color={colors.solar}>
      <View accessible aria-label={`${title} ${t('units.energy', { energy })}`}>
        <SpreadRow>
          <CaptionText>{title}</CaptionText>
          {isCalibrated && (
            <Tag
              label={t('solar.calibration.done', { change: formatCalibration(factor) })}
              color={colors.secondary}
            />
          )}
        </SpreadRow>
        <FigureText variant="display" color={colors.solar}>
          {energy}
          <AppText variant="heading" color={colors.solar}>{` ${t('units.kwh')}`}</AppText>
        </FigureText>
      </View>
      <HourlyProductionChart solarDay={solarDay} />
    </SummaryPanel>
  );
}
