import { useTranslation } from 'react-i18next';
import Svg, { G, Rect } from 'react-native-svg';
import { AxisLabels, AxisText } from '../../components/charts/axes.js';
import { ChartLegend, LegendItem } from '../../components/charts/ChartLegend.js';
import { getPlotX, usePlotArea } from '../../components/charts/plotArea.js';
import { AppText } from '../../components/common/AppText.js';
import { Panel } from '../../components/common/Panel.js';
import { partitionDay } from '../../domain/tariffs/periods.js';
import { MONDAY_TO_SUNDAY } from '../../domain/time/calendar.js';
import { DAYS_PER_WEEK, MINUTES_PER_DAY } from '../../domain/time/units.js';
import { CLOCK_HOUR_LABELS } from '../../i18n/axisLabels.js';
import { formatBaseRateName, formatRateName } from '../../i18n/tariffText.js';
import { formatWeekday } from '../../i18n/timeText.js';
import { chartHeights, colors, rateColors } from '../../theme/theme.js';

const BAND_HEIGHT = 11;

function getRateColor(rateIds, rateId) {
  return rateColors[rateIds.indexOf(rateId) % rateColors.length];
}

function DayBand({ plot, y, weekday, periods, rateIds }) {
  const getX = (minuteOfDay) => getPlotX(plot, minuteOfDay / MINUTES_PER_DAY);
  return (
    <G>
      <AxisText x={0} y={y + BAND_HEIGHT / 2} anchor="start">
        {formatWeekday(weekday)}
      </AxisText>
      {partitionDay(periods, weekday).map(({ startMinute, endMinute, period }) => (
        <Rect
          key={startMinute}
          x={getX(startMinute)}
          y={y}
          width={Math.max(1, getX(endMinute) - getX(startMinute) - 1)}
          height={BAND_HEIGHT}
          rx={2}
          fill={period ? getRateColor(rateIds, period.rateId) : colors.border}
        />
      ))}
    </G>
  );
}

export function WeekStrip({ periods, rateIds }) {
  const { t } = useTranslation();
  const plot = usePlotArea({ height: chartHeights.small, axisWidth: 32 });
  const rowHeight = (plot.bottom - plot.top) / DAYS_PER_WEEK;

  return (
    <Panel>
      <AppText variant="overline" color={colors.muted}>
        {t('tariff.week')}
      </AppText>
      <Svg width={plot.width} height={plot.height} aria-hidden>
        {MONDAY_TO_SUNDAY.map((weekday, index) => (
          <DayBand
            key={weekday}
            plot={plot}
            y={plot.top + index * rowHeight}
            weekday={weekday}
            periods={periods}
            rateIds={rateIds}
          />
        ))}
        <AxisLabels plot={plot} labels={CLOCK_HOUR_LABELS} />
      </Svg>
      <ChartLegend>
        {rateIds.map((rateId) => (
          <LegendItem
            key={rateId}
            label={formatRateName(rateId)}
            color={getRateColor(rateIds, rateId)}
          />
        ))}
        <LegendItem label={formatBaseRateName(periods)} color={colors.border} />
      </ChartLegend>
    </Panel>
  );
}
