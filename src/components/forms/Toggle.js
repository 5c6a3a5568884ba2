import styled from 'styled-components/native';
import { colors, radii, sizes, spacing } from '../../theme/theme.js';
import { PressableArea } from '../common/PressableArea.js';

const TouchArea = styled(PressableArea)`
  min-height: ${sizes.touchTarget}px;
  justify-content: center;
`;

const Track = styled.View`
  width: 48px;
  align-items: ${({ $isOn }) => ($isOn ? 'flex-end' : 'flex-start')};
  padding: ${spacing.hairline}px;
  border-radius: ${radii.round}px;
  background-color: ${({ $isOn }) => ($isOn ? colors.accent : colors.border)};
`;

const Thumb = styled.View`
  width: 25px;
  height: 25px;
  border-radius: ${radii.round}px;
  background-color: ${colors.text};
`;

export function Toggle({ label, isOn, onChange, isDisabled }) {
  return (
    <TouchArea
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
    >
      <Track $isOn={isOn}>
        <Thumb />
      </Track>
    </TouchArea>
  );
}
