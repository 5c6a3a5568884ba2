import { minIndex } from 'd3-array';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TierLegend } from '../../components/charts/ChartLegend.js';
import { ChartSelector } from '../../components/charts/ChartSelector.js';
import { getColumnAt } from '../../components/charts/plotArea.js';
import { Panel } from '../../components/common/Panel.js';
import { ForecastPlot } from '../../components/forecast/ForecastPlot.js';
import { HourMarker } from '../../components/forecast/HourMarker.js';
import { useForecastGeometry } from '../../components/forecast/useForecastGeometry.js';
import { AddTariffLink } from '../../components/prices/AddTariffLink.js';
import { EstimateNote } from '../../components/prices/EstimateNote.js';
import { useAppStore } from '../../contexts/StoreContext.js';
import { HOUR_MS } from '../../domain/time/units.js';
import { describeHourlyPrice } from '../../i18n/priceText.js';
import { selectCalendar, selectCurrentHourMs } from '../../store/selectors/priceSelectors.js';
import { chartHeights } from '../../theme/theme.js';
import { HourList } from './HourList.js';
import { HourReadout } from './HourReadout.js';

function findNearestIndex(hours, startMs) {
  return minIndex(hours, (hour) => Math.abs(hour.startMs - startMs));
}

function ForecastPanel() {
  const { t } = useTranslation();
  const calendar = useAppStore(selectCalendar);
  const currentHourMs = useAppStore(selectCurrentHourMs);
  const geometry = useForecastGeometry(chartHeights.large);
  const [selectedHourMs, setSelectedHourMs] = useState(null);

  const { hours, plot, interval, columnCount } = geometry;
  const selectedIndex = findNearestIndex(hours, selectedHourMs ?? currentHourMs);
  const selectedHour = hours[selectedIndex];

  return (
    <Panel>
      <HourReadout hour={selectedHour} />
      <ChartSelector
        label={t('charts.forecast.label')}
        valueText={describeHourlyPrice(selectedHour, calendar)}
        itemCount={hours.length}
        selectedIndex={selectedIndex}
        getIndexAt={({ x }) =>
          findNearestIndex(hours, interval.startMs + getColumnAt(plot, x, columnCount) * HOUR_MS)
        }
        onSelect={(index) => setSelectedHourMs(hours[index].startMs)}
      >
        <ForecastPlot geometry={geometry} />
        <HourMarker hasBand geometry={geometry} hour={selectedHour} />
      </ChartSelector>
      <TierLegend hasTariffLine={selectedHour.tariffCkWh !== null} />
      <EstimateNote />
    </Panel>
  );
}

export function ForecastView() {
  const currentHourMs = useAppStore(selectCurrentHourMs);
  return (
    <>
      {/* The key returns the selection to the current hour when that hour changes. */}
      <ForecastPanel key={currentHourMs} />
      <AddTariffLink />
      <HourList />
    </>
  );
}
