import styled from 'styled-components/native';
import { applyOpacity, colors, opacities, radii, sizes, spacing } from '../../theme/theme.js';
import { AppText } from './AppText.js';

const Capsule = styled.View`
  flex-direction: row;
  align-items: center;
  gap: ${spacing.tight}px;
  padding: ${spacing.tight}px 10px;
  border: ${sizes.border}px solid ${({ $color }) => applyOpacity($color, opacities.outline)};
  border-radius: ${radii.round}px;
  background-color: ${({ $color }) => applyOpacity($color, opacities.wash)};
`;

export function Tag({ label, color = colors.accent, icon: Icon }) {
  return (
    <Capsule $color={color}>
      {Icon && <Icon color={color} size={sizes.smallIcon} />}
      <AppText variant="tag" color={color} numberOfLines={1}>
        {label}
      </AppText>
    </Capsule>
  );
}
