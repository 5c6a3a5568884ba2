import { getHourColumn } from '../../domain/charts/series.js';
import { colors } from '../../theme/theme.js';
import { ColumnBand, PointMarker, SelectionOverlay } from '../charts/SelectionOverlay.js';

/** Marks `hour` on the tariff line of a `ForecastPlot`, and with `hasBand` its whole column. */
export function HourMarker({ geometry, hour, hasBand }) {
  const { plot, scale, interval, columnCount } = geometry;
  const column = getHourColumn(hour, interval);
  return (
    <SelectionOverlay plot={plot}>
      {hasBand && <ColumnBand plot={plot} column={column} columnCount={columnCount} />}
      {hour.tariffCkWh !== null && (
        <PointMarker
          plot={plot}
          fraction={(column + 0.5) / columnCount}
          y={scale(hour.tariffCkWh)}
          color={colors.accent}
        />
      )}
    </SelectionOverlay>
  );
}
