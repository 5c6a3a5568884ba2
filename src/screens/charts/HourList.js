import { groups } from 'd3-array';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { FittedText } from '../../components/common/AppText.js';
import { FlexItem, Row } from '../../components/common/flex.js';
import { ListGroup } from '../../components/common/ListGroup.js';
import { Meter } from '../../components/common/Meter.js';
import { SectionCaption } from '../../components/common/SectionCaption.js';
import { useAppStore } from '../../contexts/StoreContext.js';
import { createValueScale } from '../../domain/charts/valueScale.js';
import { getEpochDay } from '../../domain/time/zoneTime.js';
import { formatPrice } from '../../i18n/numberText.js';
import { describeHourlyPrice } from '../../i18n/priceText.js';
import { formatTime } from '../../i18n/timeText.js';
import {
  selectCalendar,
  selectCurrentHourMs,
  selectForecast,
} from '../../store/selectors/priceSelectors.js';
import { colors, sizes, spacing } from '../../theme/theme.js';

const Cell = styled(FittedText)`
  width: ${sizes.tableCell}px;
  flex-shrink: 0;
`;

const TimeCell = styled.View`
  width: ${sizes.tableCell + spacing.tight}px;
`;

const ColumnTitles = styled(Row)`
  padding-right: ${spacing.list}px;
`;

const HourFrame = styled(Row)`
  min-height: ${sizes.input}px;
`;

function HourRow({ hour, scale, calendar }) {
  const { t } = useTranslation();
  return (
    <HourFrame accessible aria-label={describeHourlyPrice(hour, calendar)} $gap={spacing.tight}>
      <TimeCell>
        <FittedText variant="figure">{formatTime(hour.startMs, calendar.zone)}</FittedText>
        <FittedText variant="axis" color={colors.muted}>
          {t(`tiers.${hour.tier}`)}
        </FittedText>
      </TimeCell>
      <FlexItem>
        <Meter
          startFraction={scale(Math.min(0, hour.spotCkWh))}
          endFraction={scale(Math.max(0, hour.spotCkWh))}
          color={colors[hour.tier]}
        />
      </FlexItem>
      <Cell variant="figure" align="right">
        {formatPrice(hour.spotCkWh)}
      </Cell>
      {hour.tariffCkWh !== null && (
        <Cell variant="figure" align="right" color={colors.accent}>
          {formatPrice(hour.tariffCkWh)}
        </Cell>
      )}
    </HourFrame>
  );
}

function ColumnTitle({ children }) {
  return (
    <Cell variant="footnote" align="right" color={colors.muted}>
      {children}
    </Cell>
  );
}

/** Lists the published hours from the current one, by day. */
export function HourList() {
  const { t } = useTranslation();
  const calendar = useAppStore(selectCalendar);
  const currentHourMs = useAppStore(selectCurrentHourMs);
  const forecast = useAppStore(selectForecast);

  const hours = forecast.hours.filter((hour) => hour.startMs >= currentHourMs);
  const scale = createValueScale(
    hours.map((hour) => hour.spotCkWh),
    [0, 1],
  );
  const days = groups(hours, (hour) => getEpochDay(hour.startMs, calendar.zone));

  return days.map(([epochDay, dayHours]) => (
    <Fragment key={epochDay}>
      <SectionCaption
        title={
          epochDay === calendar.today ? t('charts.forecast.hourByHour') : t('time.title.tomorrow')
        }
      >
        <ColumnTitles $gap={spacing.tight}>
          <ColumnTitle>{t('prices.market')}</ColumnTitle>
          {dayHours[0].tariffCkWh !== null && <ColumnTitle>{t('prices.youPay')}</ColumnTitle>}
        </ColumnTitles>
      </SectionCaption>
      <ListGroup>
        {dayHours.map((hour) => (
          <HourRow key={hour.startMs} hour={hour} scale={scale} calendar={calendar} />
        ))}
      </ListGroup>
    </Fragment>
  ));
}
