import { pairs, range, sort } from 'd3-array';
import { layOutDayLabels } from '../../../src/domain/charts/timeAxis.js';

// Inter at 11 points, on a screen 320 points wide.
const PLOT_WIDTH = 219;
const WIDTH_BY_LABEL = { today: 33, now: 25, tomorrow: 53 };
const LEADING_SHARE_BY_ANCHOR = { start: 0, middle: 0.5, end: 1 };

function getLabelEdges({ key, x, anchor }) {
  const left = x * PLOT_WIDTH - WIDTH_BY_LABEL[key] * LEADING_SHARE_BY_ANCHOR[anchor];
  return { left, right: left + WIDTH_BY_LABEL[key] };
}

test.each(range(24))('keeps the day labels apart at hour %i', (hour) => {
  const edges = sort(
    layOutDayLabels((hour + 0.5) / 48, 0.5).map(getLabelEdges),
    (edge) => edge.left,
  );

  const gaps = pairs(edges, (first, second) => second.left - first.right);

  expect(Math.min(...gaps)).toBeGreaterThan(2);
});
