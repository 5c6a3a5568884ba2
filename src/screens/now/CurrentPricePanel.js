import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { AppText } from '../../components/common/AppText.js';
import { Figure } from '../../components/common/figures.js';
import { SpreadRow, StretchedRow } from '../../components/common/flex.js';
import { SummaryPanel } from '../../components/common/Panel.js';
import { Tag } from '../../components/common/Tag.js';
import { useAppStore } from '../../contexts/StoreContext.js';
import { getHourInterval } from '../../domain/time/intervals.js';
import { formatPrice } from '../../i18n/numberText.js';
import { formatTimeRange } from '../../i18n/timeText.js';
import { selectCurrentTariff, selectZone } from '../../store/selectors/priceSelectors.js';
import { colors, sizes } from '../../theme/theme.js';
import { DifferenceButton } from './DifferenceButton.js';

const VerticalSeparator = styled.View`
  width: ${sizes.border}px;
  background-color: ${colors.border};
`;

export function CurrentPricePanel({ price }) {
  const { t } = useTranslation();
  const zone = useAppStore(selectZone);
  const tariff = useAppStore(selectCurrentTariff);

  return (
    <SummaryPanel color={colors[price.tier]}>
      <SpreadRow>
        <AppText variant="heading">{formatTimeRange(getHourInterval(price.startMs), zone)}</AppText>
        <Tag
          label={t('now.tierHour', { context: tariff?.type, tier: t(`tiers.${price.tier}`) })}
          color={colors[price.tier]}
        />
      </SpreadRow>
      <StretchedRow>
        <Figure
          variant="display"
          label={t('prices.marketPrice')}
          value={formatPrice(price.spotCkWh)}
          detail={t('now.wholesaleUnit')}
        />
        {tariff && (
          <>
            <VerticalSeparator />
            <Figure
              variant="display"
              label={t('prices.youPay', { context: tariff.type })}
              value={formatPrice(price.tariffCkWh)}
              detail={t('now.retailUnit')}
              color={colors.accent}
            />
          </>
        )}
      </StretchedRow>
      {tariff && <DifferenceButton price={price} tariff={tariff} />}
    </SummaryPanel>
  );
}
