import { ActivityIndicator } from 'react-native';
import styled from 'styled-components/native';
import { applyOpacity, colors, opacities, radii, sizes, spacing } from '../../theme/theme.js';
import { AppText } from './AppText.js';
import { PressableArea } from './PressableArea.js';

const ACCENT_TINT = applyOpacity(colors.accent, opacities.tint);

const ButtonArea = styled(PressableArea)`
  min-width: ${sizes.touchTarget}px;
  min-height: ${sizes.touchTarget}px;
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: ${spacing.small}px;
  border-radius: ${radii.tile}px;
  background-color: ${({ $background = 'transparent' }) => $background};
  opacity: ${({ disabled, $isBusy }) => (disabled && !$isBusy ? opacities.dimmed : 1)};
`;

const WideButtonArea = styled(ButtonArea)`
  align-self: stretch;
  min-height: ${sizes.button}px;
  padding: ${spacing.small}px ${spacing.card}px;
  border: ${sizes.border}px solid ${applyOpacity(colors.accent, opacities.outline)};
`;

export function ActionButton({ label, icon: Icon, onPress, isSecondary, isBusy, isDisabled }) {
  const contentColor = isSecondary ? colors.accent : colors.background;
  return (
    <WideButtonArea
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      $isBusy={isBusy}
      onPress={() => onPress()}
      $background={isSecondary ? ACCENT_TINT : colors.accent}
    >
      {isBusy && <ActivityIndicator color={contentColor} />}
      {Icon && !isBusy && <Icon color={contentColor} size={sizes.icon} />}
      <AppText variant="button" color={contentColor} align="center">
        {label}
      </AppText>
    </WideButtonArea>
  );
}

export function TextButton({ label, onPress, color = colors.accent, isDisabled }) {
  return (
    <ButtonArea disabled={isDisabled} onPress={() => onPress()}>
      <AppText variant="label" color={color}>
        {label}
      </AppText>
    </ButtonArea>
  );
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  color = colors.accent,
  isTinted,
  isDisabled,
}) {
  return (
    <ButtonArea
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      $background={isTinted ? ACCENT_TINT : undefined}
    >
      <Icon color={color} size={sizes.buttonIcon} />
    </ButtonArea>
  );
}
