import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import styled from 'styled-components/native';
import { CaptionText } from '../../components/common/AppText.js';
import { FigureText } from '../../components/common/figures.js';
import { useAppStore } from '../../contexts/StoreContext.js';
import { averagePrices } from '../../domain/prices/hourlyPrices.js';
import { containsInstant, getHourInterval } from '../../domain/time/intervals.js';
import { formatPrice } from '../../i18n/numberText.js';
import { formatEndTime, formatTimeRange } from '../../i18n/timeText.js';
import { selectZone } from '../../store/selectors/priceSelectors.js';
import { colors } from '../../theme/theme.js';

const Centered = styled.View`
  align-items: center;
  justify-content: center;
  padding: 0 25%;
`;

function CenterText({ label, value, color, detail }) {
  return (
    <Centered style={StyleSheet.absoluteFill}>
      <CaptionText>{label}</CaptionText>
      <FigureText variant="title" color={color}>
        {value}
      </FigureText>
      <CaptionText>{detail}</CaptionText>
    </Centered>
  );
}

/** Describes the highlighted `hour`, or the day's mean when `hour` is null. */
export function DialCenter({ day, hour, isCurrent, tierRuns }) {
  const { t } = useTranslation();
  const zone = useAppStore(selectZone);

  if (!hour) {
    const meanText = formatPrice(averagePrices(day.hours).spotCkWh);
    return <CenterText label={t('now.average')} value={meanText} detail={t('units.centsPerKwh')} />;
  }

  const tierProps = { value: t(`tiers.${hour.tier}`), color: colors[hour.tier] };
  if (isCurrent) {
    const { endMs } = tierRuns.find((run) => containsInstant(run, hour.startMs));
    const time = formatEndTime(endMs, { zone, nowMs: hour.startMs });
    return (
      <CenterText label={t('time.title.now')} detail={t('time.until', { time })} {...tierProps} />
    );
  }
  return (
    <CenterText
      label={formatTimeRange(getHourInterval(hour.startMs), zone)}
      detail={t('units.price', { price: formatPrice(hour.spotCkWh) })}
      {...tierProps}
    />
  );
}
