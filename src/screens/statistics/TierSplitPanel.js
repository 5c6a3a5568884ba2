import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { AppText } from '../../components/common/AppText.js';
import { ValueRow } from '../../components/common/figures.js';
import { Column, Row } from '../../components/common/flex.js';
import { Panel } from '../../components/common/Panel.js';
import { formatPrice } from '../../i18n/numberText.js';
import { colors, radii, spacing } from '../../theme/theme.js';

const TierSegment = styled.View`
  height: ${spacing.gap}px;
  border-radius: ${radii.bar}px;
`;

export function TierSplitPanel({ tiers }) {
  const { t } = useTranslation();
  const presentTiers = tiers.filter(({ hourCount }) => hourCount > 0);

  return (
    <Panel>
      <AppText variant="heading">{t('statistics.tierSplit')}</AppText>
      <Row $gap={spacing.hairline}>
        {presentTiers.map(({ tier, hourCount }) => (
          <TierSegment key={tier} style={{ flex: hourCount, backgroundColor: colors[tier] }} />
        ))}
      </Row>
      <Column $gap={spacing.small}>
        {presentTiers.map(({ tier, hourCount, meanSpotCkWh }) => (
          <ValueRow
            key={tier}
            label={t('statistics.tierHours', { tier: t(`tiers.${tier}`), hourCount })}
            value={t('units.price', { price: formatPrice(meanSpotCkWh) })}
            color={colors[tier]}
          />
        ))}
      </Column>
    </Panel>
  );
}
