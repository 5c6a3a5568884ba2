import { useTranslation } from 'react-i18next';
import { splitTariffPrice } from '../../domain/tariffs/breakdown.js';
import { formatCompactNumber, formatPrice } from '../../i18n/numberText.js';
import { colors, spacing } from '../../theme/theme.js';
import { AppText } from '../common/AppText.js';
import { ValueRow } from '../common/figures.js';
import { Column, Separator, SpreadRow } from '../common/flex.js';
import { SummaryPanel } from '../common/Panel.js';

/** Shows how this hour's `price` on `tariff` is composed. */
export function PriceBreakdown({ tariff, price }) {
  const { t } = useTranslation();
  const { marketCkWh, feesCkWh, vatCkWh, totalCkWh } = splitTariffPrice(tariff, price);
  const marketLabel =
    tariff.spotFactor === 1
      ? t('prices.marketPrice')
      : t('breakdown.scaledMarket', { factor: formatCompactNumber(tariff.spotFactor) });

  return (
    <SummaryPanel color={colors.accent}>
      <Column $gap={spacing.small}>
        <AppText variant="overline" color={colors.secondary}>
          {t('breakdown.title')}
        </AppText>
        <ValueRow label={marketLabel} value={formatPrice(marketCkWh)} />
        <ValueRow
          label={t('breakdown.fees', { context: tariff.type })}
          value={formatPrice(feesCkWh)}
        />
        <ValueRow
          label={t('breakdown.vat', { rate: formatCompactNumber(tariff.vatPct) })}
          value={formatPrice(vatCkWh)}
        />
      </Column>
      <Separator />
      <SpreadRow>
        <AppText variant="label">{t('prices.youPay', { context: tariff.type })}</AppText>
        <AppText variant="value" color={colors.accent} align="right">
          {t('units.price', { price: formatPrice(totalCkWh) })}
        </AppText>
      </SpreadRow>
    </SummaryPanel>
  );
}
