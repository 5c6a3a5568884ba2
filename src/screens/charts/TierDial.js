import { minIndex } from 'd3-array';
import { arc, pointRadial } from 'd3-shape';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { G, Path } from 'react-native-svg';
import { AxisText } from '../../components/charts/axes.js';
import { ChartSelector } from '../../components/charts/ChartSelector.js';
import { usePlotArea } from '../../components/charts/plotArea.js';
import { useAppStore } from '../../contexts/StoreContext.js';
import { getTimeFraction } from '../../domain/charts/timeAxis.js';
import { findHour, listHourStarts } from '../../domain/time/intervals.js';
import { HOUR_MS } from '../../domain/time/units.js';
import { listHourLabels } from '../../i18n/axisLabels.js';
import { describeHourlyPrice } from '../../i18n/priceText.js';
import { formatTwoDigits } from '../../i18n/timeText.js';
import { selectCalendar, selectCurrentHourMs } from '../../store/selectors/priceSelectors.js';
import { chartHeights, colors } from '../../theme/theme.js';
import { DialCenter } from './DialCenter.js';

const FULL_TURN = 2 * Math.PI;
const LABEL_MARGIN = 24;
const LABEL_OFFSET = 16;
const RING_WIDTH = 26;
const HIGHLIGHT_GROWTH = 7;

const buildArcPath = arc().padAngle(0.028).cornerRadius(2);

function HourArc({ startMs, day, radius, isHighlighted }) {
  const hour = findHour(day.hours, startMs);
  const growth = isHighlighted ? HIGHLIGHT_GROWTH : 0;
  const path = buildArcPath({
    startAngle: getTimeFraction(startMs, day.interval) * FULL_TURN,
    endAngle: getTimeFraction(startMs + HOUR_MS, day.interval) * FULL_TURN,
    innerRadius: radius - RING_WIDTH - growth,
    outerRadius: radius + growth,
  });
  return <Path d={path} fill={hour ? colors[hour.tier] : colors.raised} />;
}

/** The hours of `day` as a clock face, clockwise from midnight at the top. */
export function TierDial({ day, tierRuns }) {
  const { t } = useTranslation();
  const calendar = useAppStore(selectCalendar);
  const currentHour = findHour(day.hours, useAppStore(selectCurrentHourMs));
  const { width, height } = usePlotArea({ height: chartHeights.large });
  const [selectedIndex, setSelectedIndex] = useState(null);

  const hour = day.hours[selectedIndex] ?? currentHour;
  const radius = Math.min(width, height) / 2 - LABEL_MARGIN;
  const labels = [
    { x: 0, text: formatTwoDigits(0) },
    ...listHourLabels(day.interval, calendar.zone),
  ];

  function getIndexAt({ x, y }) {
    const angle = Math.atan2(x - width / 2, height / 2 - y);
    const fraction = (angle / FULL_TURN + 1) % 1;
    return minIndex(day.hours, ({ startMs }) =>
      Math.abs(getTimeFraction(startMs + HOUR_MS / 2, day.interval) - fraction),
    );
  }

  return (
    <ChartSelector
      label={t('charts.tiers.label')}
      valueText={hour ? describeHourlyPrice(hour, calendar) : undefined}
      itemCount={day.hours.length}
      selectedIndex={day.hours.indexOf(hour)}
      getIndexAt={getIndexAt}
      onSelect={setSelectedIndex}
    >
      <Svg width={width} height={height}>
        <G transform={`translate(${width / 2} ${height / 2})`}>
          {listHourStarts(day.interval).map((startMs) => (
            <HourArc
              key={startMs}
              startMs={startMs}
              day={day}
              radius={radius}
              isHighlighted={startMs === hour?.startMs}
            />
          ))}
          {labels.map((label) => {
            const [x, y] = pointRadial(label.x * FULL_TURN, radius + LABEL_OFFSET);
            return (
              <AxisText key={label.x} x={x} y={y}>
                {label.text}
              </AxisText>
            );
          })}
        </G>
      </Svg>
      <DialCenter day={day} hour={hour} isCurrent={hour === currentHour} tierRuns={tierRuns} />
    </ChartSelector>
  );
}
