import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { FootnoteText } from '../../components/common/AppText.js';
import { FigureText, FigureTile, TileRow } from '../../components/common/figures.js';
import { Row, SpreadRow } from '../../components/common/flex.js';
import { Panel } from '../../components/common/Panel.js';
import { useAppStore } from '../../contexts/StoreContext.js';
import { getWeekday } from '../../domain/time/calendar.js';
import { HOURS_PER_DAY } from '../../domain/time/units.js';
import { getHourOfDay } from '../../domain/time/zoneTime.js';
import { formatDecimal, formatPrice } from '../../i18n/numberText.js';
import { formatClockHours, formatWeekday } from '../../i18n/timeText.js';
import {
  selectCurrentHourMs,
  selectHeatmap,
  selectZone,
} from '../../store/selectors/priceSelectors.js';
import { colors, heatColors, radii, sizes, spacing } from '../../theme/theme.js';
import { createHeatScale, getCellPosition, HeatmapGrid } from './HeatmapGrid.js';

const ColorRamp = styled(LinearGradient)`
  flex: 1;
  height: ${sizes.dot}px;
  border-radius: ${radii.bar}px;
`;

function BlockTile({ block, ...tileProps }) {
  const { t } = useTranslation();
  return (
    <FigureTile
      value={formatClockHours(block.startHour, block.endHour)}
      detail={t('charts.heatmap.mean', { price: formatPrice(block.meanSpotCkWh) })}
      {...tileProps}
    />
  );
}

export function HeatmapView() {
  const { t } = useTranslation();
  const heatmap = useAppStore(selectHeatmap);
  const currentHourOfDay = getHourOfDay(useAppStore(selectCurrentHourMs), useAppStore(selectZone));
  const [requestedIndex, setRequestedIndex] = useState(null);

  const { days, colorStopsCkWh, lowestBlock, highestBlock } = heatmap;
  const selectedIndex = requestedIndex ?? (days.length - 1) * HOURS_PER_DAY + currentHourOfDay;
  const { dayIndex, hourOfDay } = getCellPosition(selectedIndex);
  const cell = days[dayIndex].cells[hourOfDay];
  const title = t('time.dayAndTime', {
    day: formatWeekday(getWeekday(days[dayIndex].epochDay)),
    time: formatClockHours(hourOfDay, hourOfDay + 1),
  });
  const priceText = cell
    ? t('units.price', { price: formatPrice(cell.spotCkWh) })
    : t('prices.none');

  return (
    <>
      <Panel>
        <SpreadRow $gap={spacing.tight}>
          <FigureText variant="heading">{title}</FigureText>
          <FigureText
            variant="value"
            color={cell ? createHeatScale(heatmap)(cell.spotCkWh) : colors.muted}
          >
            {priceText}
          </FigureText>
        </SpreadRow>
        <HeatmapGrid
          heatmap={heatmap}
          label={t('charts.heatmap.label')}
          valueText={`${title}, ${priceText}`}
          selectedIndex={selectedIndex}
          onSelect={setRequestedIndex}
        />
        <Row $gap={spacing.small}>
          <FootnoteText>
            {t('charts.heatmap.atMost', { price: formatDecimal(colorStopsCkWh[0], 1) })}
          </FootnoteText>
          <ColorRamp colors={heatColors} start={[0, 0]} end={[1, 0]} />
          <FootnoteText>
            {t('charts.heatmap.atLeast', { price: formatDecimal(colorStopsCkWh.at(-1), 1) })}
          </FootnoteText>
        </Row>
      </Panel>
      <TileRow>
        <BlockTile label={t('charts.heatmap.lowest')} block={lowestBlock} color={colors.cheap} />
        <BlockTile
          label={t('charts.heatmap.highest')}
          block={highestBlock}
          color={colors.expensive}
        />
      </TileRow>
    </>
  );
}
