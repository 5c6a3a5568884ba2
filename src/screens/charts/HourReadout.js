import { useTranslation } from 'react-i18next';
import { FigureText, Figure } from '../../components/common/figures.js';
import { SpreadRow, StretchedRow } from '../../components/common/flex.js';
import { Tag } from '../../components/common/Tag.js';
import { useAppStore } from '../../contexts/StoreContext.js';
import { computeDifference } from '../../domain/prices/difference.js';
import { getHourInterval } from '../../domain/time/intervals.js';
import { formatPrice, formatSignedDecimal } from '../../i18n/numberText.js';
import { formatIntervalTitle } from '../../i18n/timeText.js';
import { selectCalendar } from '../../store/selectors/priceSelectors.js';
import { colors, differenceColors, spacing } from '../../theme/theme.js';

function TariffFigures({ hour }) {
  const { t } = useTranslation();
  const { differenceCkWh, direction } = computeDifference(hour);
  return (
    <>
      <Figure
        label={t('prices.youPay')}
        value={formatPrice(hour.tariffCkWh)}
        color={colors.accent}
      />
      <Figure
        label={t('prices.difference')}
        value={formatSignedDecimal(differenceCkWh)}
        color={differenceColors[direction]}
      />
    </>
  );
}

export function HourReadout({ hour }) {
  const { t } = useTranslation();
  const calendar = useAppStore(selectCalendar);
  return (
    <>
      <SpreadRow $gap={spacing.tight}>
        <FigureText variant="heading">
          {formatIntervalTitle(getHourInterval(hour.startMs), calendar)}
        </FigureText>
        <Tag label={t(`tiers.${hour.tier}`)} color={colors[hour.tier]} />
      </SpreadRow>
      <StretchedRow $gap={0}>
        <Figure label={t('prices.market')} value={formatPrice(hour.spotCkWh)} />
        {hour.tariffCkWh !== null && <TariffFigures hour={hour} />}
      </StretchedRow>
    </>
  );
}
