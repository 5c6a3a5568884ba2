import styled from 'styled-components/native';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { applyOpacity, opacities, spacing, statusColors } from '../../theme/theme.js';
import { ActionButton, TextButton } from './buttons.js';
import { ListPanel } from './ListGroup.js';
import { ListRow } from './ListRow.js';

export const TintedPanel = styled(ListPanel)`
  border-color: ${({ $color }) => applyOpacity($color, opacities.outline)};
  background-color: ${({ $color }) => applyOpacity($color, opacities.wash)};
`;

const Footer = styled.View`
  padding-bottom: ${spacing.gap}px;
`;

/** An inline message. `link` and `button` (`{ label, onPress }`) appear beside and below it. */
export function Notice({
  color = statusColors.warning,
  isAnnounced,
  link,
  button,
  children,
  ...rowProps
}) {
  useAnnouncement(isAnnounced && rowProps.title);
  const footer = button ? <ActionButton isSecondary {...button} /> : children;
  return (
    <TintedPanel $color={color}>
      <ListRow color={color} isIconOptional={Boolean(link)} {...rowProps}>
        {link && <TextButton {...link} />}
      </ListRow>
      {footer && <Footer>{footer}</Footer>}
    </TintedPanel>
  );
}
