import { HOURS_PER_DAY } from '../../domain/time/units.js';
import { CLOCK_HOUR_LABELS } from '../../i18n/axisLabels.js';

export function buildConsumptionChart(hourlyKwh) {
  return {
    columnCount: HOURS_PER_DAY,
    bars: hourlyKwh.map((value, column) => ({ column, value, color: 'consumption' })),
    labels: CLOCK_HOUR_LABELS,
  };
}
