import styled from 'styled-components/native';
import { colors, spacing } from '../../theme/theme.js';
import { AppText } from './AppText.js';
import { ActionButton } from './buttons.js';
import { CenteredColumn } from './flex.js';
import { IconSquare } from './IconSquare.js';
import { SummaryPanel } from './Panel.js';

const Message = styled(CenteredColumn)`
  padding: ${spacing.gap}px 0 ${spacing.tight}px;
`;

/** An empty, locked or failed state: icon, title, one sentence and one `button`. */
export function StatePanel({ icon, color = colors.accent, title, detail, button, children }) {
  return (
    <SummaryPanel color={color}>
      <Message>
        <IconSquare isLarge icon={icon} color={color} />
        <AppText role="heading" variant="headline" align="center">
          {title}
        </AppText>
        <AppText color={colors.secondary} align="center">
          {detail}
        </AppText>
      </Message>
      {children}
      {button && <ActionButton {...button} />}
    </SummaryPanel>
  );
}
