import styled from 'styled-components/native';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { colors, radii, sizes, spacing, statusColors } from '../../theme/theme.js';
import { CaptionText, FootnoteText } from '../common/AppText.js';
import { Column } from '../common/flex.js';

function getBorderColor({ $hasError, $isFocused }) {
  if ($hasError) return statusColors.error;
  return $isFocused ? colors.accent : colors.border;
}

export const InputBox = styled.View`
  min-height: ${sizes.input}px;
  flex-direction: row;
  align-items: center;
  gap: ${spacing.small}px;
  padding: 0 ${spacing.list}px;
  border: ${sizes.border}px solid ${getBorderColor};
  border-radius: ${radii.input}px;
  background-color: ${colors.raised};
`;

/** Puts `label` above a control, and its `error` or `hint` below. */
export function FieldFrame({ label, hint, error, children }) {
  useAnnouncement(error && `${label}: ${error.message}`);
  return (
    <Column $gap={6}>
      <CaptionText>{label}</CaptionText>
      {children}
      {error && (
        <CaptionText role="alert" color={statusColors.error}>
          {error.message}
        </CaptionText>
      )}
      {hint && !error && <FootnoteText>{hint}</FootnoteText>}
    </Column>
  );
}
