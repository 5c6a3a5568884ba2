import { G, Line, Text as SvgText } from 'react-native-svg';
import { formatCompactNumber } from '../../i18n/numberText.js';
import { colors, textStyles } from '../../theme/theme.js';
import { getPlotX } from './plotArea.js';

const POINTS_PER_TICK = 48;
const MIN_TICK_COUNT = 3;
const LABEL_GAP = 6;
const LABEL_ROW_OFFSET = 13;

/** Axis text, vertically centered on `y`. */
export function AxisText({ x, y, anchor = 'middle', isEmphasized, children }) {
  const { fontFamily, fontSize } = isEmphasized ? textStyles.tab : textStyles.axis;
  return (
    <SvgText
      x={x}
      y={y + fontSize * 0.36}
      textAnchor={anchor}
      fontFamily={fontFamily}
      fontSize={fontSize}
      fill={isEmphasized ? colors.text : colors.muted}
    >
      {children}
    </SvgText>
  );
}

/** Draws `labels` from `src/i18n/axisLabels.js` above or below the plot. */
export function AxisLabels({ plot, labels, isAbove }) {
  const y = isAbove ? plot.top - LABEL_ROW_OFFSET : plot.bottom + LABEL_ROW_OFFSET;
  return labels.map(({ x, text, anchor, isEmphasized }) => (
    <AxisText key={x} x={getPlotX(plot, x)} y={y} anchor={anchor} isEmphasized={isEmphasized}>
      {text}
    </AxisText>
  ));
}

function listTicks(plot, scale) {
  // d3 treats the count as a hint and can return far fewer ticks.
  const countHint = Math.round((plot.bottom - plot.top) / POINTS_PER_TICK);
  const ticks = scale.ticks(countHint);
  return ticks.length >= MIN_TICK_COUNT ? ticks : scale.ticks(countHint + 1);
}

/** Draws labelled horizontal grid lines, as many as the plot's height allows. */
export function ValueAxis({ plot, scale, formatTick = formatCompactNumber }) {
  const ticks = listTicks(plot, scale);
  return ticks.map((value) => (
    <G key={value}>
      <Line
        x1={plot.left}
        x2={plot.right}
        y1={scale(value)}
        y2={scale(value)}
        stroke={colors.border}
        strokeOpacity={value === 0 ? 1 : 0.55}
      />
      <AxisText x={plot.left - LABEL_GAP} y={scale(value)} anchor="end">
        {formatTick(value, ticks)}
      </AxisText>
    </G>
  ));
}

export function VerticalRule({ plot, fraction, isDashed }) {
  const x = getPlotX(plot, fraction);
  return (
    <Line
      x1={x}
      x2={x}
      y1={plot.top - 4}
      y2={plot.bottom + 4}
      stroke={isDashed ? colors.secondary : colors.border}
      strokeDasharray={isDashed ? '2 3' : undefined}
    />
  );
}
