import styled from 'styled-components/native';
import { colors, spacing, statusColors } from '../../theme/theme.js';
import { StatePanel } from '../common/StatePanel.js';

const Background = styled.View`
  flex: 1;
  justify-content: center;
  padding: ${spacing.screen}px;
  background-color: ${colors.background};
`;

export function FatalError(stateProps) {
  return (
    <Background>
      <StatePanel color={statusColors.error} {...stateProps} />
    </Background>
  );
}
