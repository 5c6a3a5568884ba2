import { pointRadial } from 'd3-shape';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import styled from 'styled-components/native';
import { FittedText } from '../../components/common/AppText.js';
import { PressableArea } from '../../components/common/PressableArea.js';
import { isWithinLimits, LIMITS } from '../../domain/input/limits.js';
import { parseDecimal } from '../../domain/input/parseDecimal.js';
import {
  COMPASS_POINTS,
  DEGREES_PER_COMPASS_POINT,
  getNearestCompassPoint,
} from '../../domain/solar/compass.js';
import { colors, radii, sizes } from '../../theme/theme.js';

const RADIUS = 96;
const BUTTON_ORBIT_RADIUS = 69;
const ARROW_PATH = 'M0 -38 L8 -24 L-8 -24 Z';
const CELL_LINES_PATH = 'M-8 -15 V15 M8 -15 V15 M-24 0 H24';

const Dial = styled.View`
  align-self: center;
`;

const PointButton = styled(PressableArea)`
  position: absolute;
  width: ${sizes.touchTarget}px;
  height: ${sizes.touchTarget}px;
  margin: ${RADIUS - sizes.touchTarget / 2}px;
  align-items: center;
  justify-content: center;
  border-radius: ${radii.round}px;
  background-color: ${({ $isSelected }) => ($isSelected ? colors.accent : colors.surface)};
`;

/** A panel seen from above, with an arrow in the direction that it faces. */
function PanelSymbol({ azimuthDeg }) {
  return (
    <G transform={`translate(${RADIUS} ${RADIUS}) rotate(${azimuthDeg})`}>
      <Path d={ARROW_PATH} fill={colors.solar} />
      <Rect
        x={-24}
        y={-15}
        width={48}
        height={30}
        rx={radii.bar}
        fill={colors.raised}
        stroke={colors.solar}
        strokeWidth={2}
      />
      <Path d={CELL_LINES_PATH} stroke={colors.solar} />
    </G>
  );
}

/** Sets the text field `azimuthDeg` to one of eight compass points. */
export function CompassField() {
  const { t } = useTranslation();
  const { setValue } = useFormContext();
  const azimuthDeg = parseDecimal(useWatch({ name: 'azimuthDeg' }));
  const isValid = isWithinLimits(azimuthDeg, LIMITS.azimuthDeg);

  function selectPoint(index) {
    setValue('azimuthDeg', String(index * DEGREES_PER_COMPASS_POINT), {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  return (
    <Dial role="radiogroup" aria-label={t('solar.setup.direction')}>
      <Svg width={2 * RADIUS} height={2 * RADIUS} aria-hidden>
        <Circle
          cx={RADIUS}
          cy={RADIUS}
          r={RADIUS - 1}
          fill={colors.surface}
          stroke={colors.border}
        />
        {isValid && <PanelSymbol azimuthDeg={azimuthDeg} />}
      </Svg>
      {COMPASS_POINTS.map((point, index) => {
        const [left, top] = pointRadial(
          (2 * Math.PI * index) / COMPASS_POINTS.length,
          BUTTON_ORBIT_RADIUS,
        );
        const isSelected = isValid && getNearestCompassPoint(azimuthDeg) === point;
        return (
          <PointButton
            key={point}
            role="radio"
            aria-label={t(`solar.compass.${point}.name`)}
            aria-checked={isSelected}
            onPress={() => selectPoint(index)}
            style={{ left, top }}
            $isSelected={isSelected}
          >
            <FittedText variant="control" color={isSelected ? colors.background : colors.secondary}>
              {t(`solar.compass.${point}.short`)}
            </FittedText>
          </PointButton>
        );
      })}
    </Dial>
  );
}
