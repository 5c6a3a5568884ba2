import { useTranslation } from 'react-i18next';
import { FigureTile, TileRow } from '../../components/common/figures.js';
import { computeDifference } from '../../domain/prices/difference.js';
import { formatPrice, formatSignedDecimal } from '../../i18n/numberText.js';
import { colors, differenceColors } from '../../theme/theme.js';

function TariffTiles({ average }) {
  const { t } = useTranslation();
  const { differenceCkWh, direction } = computeDifference(average);
  return (
    <>
      <FigureTile
        label={t('prices.yourTariff')}
        value={formatPrice(average.tariffCkWh)}
        detail={t('statistics.meanUnit')}
        color={colors.accent}
      />
      <FigureTile
        label={t('prices.difference')}
        value={formatSignedDecimal(differenceCkWh)}
        detail={t(`statistics.direction.${direction}`)}
        color={differenceColors[direction]}
      />
    </>
  );
}

export function AverageTiles({ average }) {
  const { t } = useTranslation();
  return (
    <TileRow>
      <FigureTile
        label={t('prices.market')}
        value={formatPrice(average.spotCkWh)}
        detail={t('statistics.meanUnit')}
      />
      {average.tariffCkWh !== null && <TariffTiles average={average} />}
    </TileRow>
  );
}
