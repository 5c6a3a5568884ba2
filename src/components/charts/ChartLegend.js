import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { TIERS } from '../../domain/prices/tiers.js';
import { colors, spacing } from '../../theme/theme.js';
import { FootnoteText } from '../common/AppText.js';
import { Row } from '../common/flex.js';

export const ChartLegend = styled.View`
  flex-flow: row wrap;
  column-gap: ${spacing.gap}px;
  row-gap: ${spacing.tight}px;
`;

const Swatch = styled.View`
  width: ${({ $isLine }) => ($isLine ? 14 : 8)}px;
  height: ${({ $isLine }) => ($isLine ? 2 : 8)}px;
  border-radius: 2px;
  background-color: ${({ $color }) => $color};
`;

export function LegendItem({ label, color, isLine }) {
  return (
    <Row $gap={5}>
      <Swatch $color={color} $isLine={isLine} />
      <FootnoteText>{label}</FootnoteText>
    </Row>
  );
}

export function TierLegend({ hasTariffLine }) {
  const { t } = useTranslation();
  return (
    <ChartLegend>
      {TIERS.map((tier) => (
        <LegendItem key={tier} label={t(`tiers.${tier}`)} color={colors[tier]} />
      ))}
      {hasTariffLine && <LegendItem isLine label={t('prices.youPay')} color={colors.accent} />}
    </ChartLegend>
  );
}
