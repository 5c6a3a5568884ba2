import { range } from 'd3-array';
import { BarChart } from '../../components/charts/BarChart.js';
import { PaywallCard } from '../../components/pro/PaywallCard.js';
import { chartHeights } from '../../theme/theme.js';

const COLUMN_COUNT = 14;
const HIGHLIGHT_THRESHOLD = 0.85;

// A bell curve without axes: an illustration, not a forecast.
const ILLUSTRATION = {
  columnCount: COLUMN_COUNT,
  labels: [],
  bars: range(COLUMN_COUNT).map((column) => {
    const value = Math.sin((Math.PI * (column + 0.5)) / COLUMN_COUNT) ** 2;
    return { column, value, color: value > HIGHLIGHT_THRESHOLD ? 'cheap' : 'solar' };
  }),
};

export function SolarPaywall() {
  return (
    <PaywallCard feature="solar">
      <BarChart chart={ILLUSTRATION} height={chartHeights.small} />
    </PaywallCard>
  );
}
