import { useMemo } from 'react';
import { useAppStore } from '../../contexts/StoreContext.js';
import { createValueScale } from '../../domain/charts/valueScale.js';
import { countHours } from '../../domain/time/intervals.js';
import { selectForecast } from '../../store/selectors/priceSelectors.js';
import { usePlotArea } from '../charts/plotArea.js';

/** Returns the forecast with its plot area and price scale, stable between price updates. */
export function useForecastGeometry(height) {
  const forecast = useAppStore(selectForecast);
  const plot = usePlotArea({ height, axisWidth: 28, rightMargin: 3, hasTopLabels: true });

  return useMemo(() => {
    const prices = forecast.hours.flatMap((hour) => [hour.spotCkWh, hour.tariffCkWh]);
    return {
      ...forecast,
      plot,
      scale: createValueScale(prices, [plot.bottom, plot.top]),
      columnCount: countHours(forecast.interval),
    };
  }, [forecast, plot]);
}
