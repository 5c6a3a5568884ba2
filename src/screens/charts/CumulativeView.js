import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ComparisonChart } from '../../components/charts/ComparisonChart.js';
import { clampIndex } from '../../components/charts/plotArea.js';
import { FootnoteText } from '../../components/common/AppText.js';
import { Figure } from '../../components/common/figures.js';
import { StretchedRow } from '../../components/common/flex.js';
import { Panel } from '../../components/common/Panel.js';
import { AddTariffLink } from '../../components/prices/AddTariffLink.js';
import { EstimateNote } from '../../components/prices/EstimateNote.js';
import { useAppStore } from '../../contexts/StoreContext.js';
import { getTimeFraction } from '../../domain/charts/timeAxis.js';
import { buildCumulativeCosts } from '../../domain/consumption/cumulativeCost.js';
import { listHourLabels } from '../../i18n/axisLabels.js';
import { formatEuro } from '../../i18n/numberText.js';
import { formatTime } from '../../i18n/timeText.js';
import { selectZone } from '../../store/selectors/priceSelectors.js';
import { chartHeights, colors } from '../../theme/theme.js';
import { ConsumptionPanel } from '../consumption/ConsumptionPanel.js';
import { DaySwitcher, useSelectedDay } from './DaySwitcher.js';

function formatEuroTick(amountEur, ticks) {
  return formatEuro(amountEur, ticks.every(Number.isInteger) ? 0 : 2);
}

function CumulativeChart({ day }) {
  const { t } = useTranslation();
  const zone = useAppStore(selectZone);
  const { hourlyKwh } = useAppStore((state) => state.consumptionProfile);
  const [requestedIndex, setRequestedIndex] = useState(Infinity);

  const { points, labels } = useMemo(
    () => ({
      labels: listHourLabels(day.interval, zone),
      points: buildCumulativeCosts({ dayHours: day.hours, hourlyKwh, zone }).map((cost) => ({
        untilMs: cost.untilMs,
        fraction: getTimeFraction(cost.untilMs, day.interval),
        tariff: cost.tariffEur,
        market: cost.marketEur,
      })),
    }),
    [day, hourlyKwh, zone],
  );
  const selectedIndex = clampIndex(requestedIndex, points.length);
  const { untilMs, tariff, market } = points[selectedIndex];
  const periodText =
    untilMs === day.interval.endMs
      ? t('charts.cumulative.wholeDay')
      : t('time.until', { time: formatTime(untilMs, zone) });

  return (
    <>
      <StretchedRow>
        {tariff !== null && (
          <Figure
            label={t('charts.cumulative.onTariff')}
            value={formatEuro(tariff)}
            detail={periodText}
            color={colors.accent}
          />
        )}
        <Figure
          label={t('charts.cumulative.atMarket')}
          value={formatEuro(market)}
          detail={periodText}
        />
      </StretchedRow>
      <ComparisonChart
        height={chartHeights.tall}
        points={points}
        labels={labels}
        formatTick={formatEuroTick}
        label={t('charts.cumulative.subtitle')}
        valueText={`${formatEuro(tariff ?? market)} ${periodText}`}
        selectedIndex={selectedIndex}
        onSelect={setRequestedIndex}
      />
    </>
  );
}

export function CumulativeView() {
  const { t } = useTranslation();
  const [day, selectDay] = useSelectedDay();

  return (
    <>
      <Panel>
        <DaySwitcher day={day} onSelect={selectDay} />
        <CumulativeChart key={day.epochDay} day={day} />
        <FootnoteText>{t('charts.cumulative.feesNote')}</FootnoteText>
        <EstimateNote />
      </Panel>
      <AddTariffLink />
      <ConsumptionPanel />
    </>
  );
}
