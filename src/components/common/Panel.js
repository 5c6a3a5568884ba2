import { LinearGradient } from 'expo-linear-gradient';
import styled from 'styled-components/native';
import { applyOpacity, colors, opacities, radii, sizes, spacing } from '../../theme/theme.js';

export const Panel = styled.View`
  gap: ${spacing.gap}px;
  padding: ${spacing.card}px;
  overflow: hidden;
  border: ${sizes.border}px solid ${colors.border};
  border-radius: ${radii.card}px;
  background-color: ${colors.surface};
`;

/** A panel that starts with a `ListRow`, which has its own vertical padding. */
export const RowPanel = styled(Panel)`
  gap: 0;
  padding: ${spacing.tight}px ${spacing.card}px ${spacing.list}px;
`;

const TopGradient = styled(LinearGradient)`
  position: absolute;
  top: 0;
  right: 0;
  left: 0;
  height: 130px;
`;

const Stripe = styled.View`
  height: ${sizes.stripe}px;
  background-color: ${({ $color }) => $color};
`;

/** Fades `color` out from the top edge of its parent. */
export function TopTint({ color, children }) {
  return (
    <TopGradient colors={[applyOpacity(color, opacities.tint), applyOpacity(color, 0)]}>
      {children}
    </TopGradient>
  );
}

/** A screen's leading panel, with a stripe and a tint in `color`. */
export function SummaryPanel({ color, children }) {
  return (
    <Panel>
      <TopTint color={color}>
        <Stripe $color={color} />
      </TopTint>
      {children}
    </Panel>
  );
}
