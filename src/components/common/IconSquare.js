import styled from 'styled-components/native';
import { applyOpacity, colors, opacities, radii, sizes } from '../../theme/theme.js';

const Square = styled.View`
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  align-items: center;
  justify-content: center;
  border-radius: ${({ $isLarge }) => ($isLarge ? radii.card : radii.icon)}px;
  background-color: ${({ $color }) => applyOpacity($color, opacities.tint)};
`;

export function IconSquare({ icon: Icon, color = colors.accent, isLarge = false }) {
  return (
    <Square
      aria-hidden
      $color={color}
      $isLarge={isLarge}
      $size={isLarge ? sizes.largeIconSquare : sizes.iconSquare}
    >
      <Icon color={color} size={isLarge ? sizes.largeIcon : sizes.icon} />
    </Square>
  );
}
