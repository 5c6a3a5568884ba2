import { useTranslation } from 'react-i18next';
import { FigureTile, TileRow } from '../../components/common/figures.js';
import { useAppStore } from '../../contexts/StoreContext.js';
import { summarizeMarket } from '../../domain/prices/hourlyPrices.js';
import { formatPrice } from '../../i18n/numberText.js';
import { formatTime } from '../../i18n/timeText.js';
import { selectTodayHours, selectZone } from '../../store/selectors/priceSelectors.js';
import { colors } from '../../theme/theme.js';

function HourTile({ hour, ...tileProps }) {
  const { t } = useTranslation();
  const zone = useAppStore(selectZone);
  return (
    <FigureTile
      value={formatPrice(hour.spotCkWh)}
      detail={t('now.todayAt', { time: formatTime(hour.startMs, zone) })}
      {...tileProps}
    />
  );
}

export function MarketTiles() {
  const { t } = useTranslation();
  const { lowestHour, highestHour, meanSpotCkWh } = summarizeMarket(useAppStore(selectTodayHours));

  return (
    <TileRow>
      <HourTile label={t('now.low')} hour={lowestHour} color={colors.cheap} />
      <FigureTile
        label={t('now.average')}
        value={formatPrice(meanSpotCkWh)}
        detail={t('now.averageUnit')}
      />
      <HourTile label={t('now.high')} hour={highestHour} color={colors.expensive} />
    </TileRow>
  );
}
