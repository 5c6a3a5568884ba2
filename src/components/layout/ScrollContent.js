import { ScrollView } from 'react-native';
import styled from 'styled-components/native';
import { useFocusedInputScroll } from '../../hooks/useFocusedInputScroll.js';
import { spacing } from '../../theme/theme.js';

const CONTENT_STYLE = { gap: spacing.gap, padding: spacing.screen, paddingTop: spacing.tight };

export function ScrollContent(scrollViewProps) {
  const keyboardProps = useFocusedInputScroll();
  return (
    <ScrollView
      {...keyboardProps}
      contentContainerStyle={CONTENT_STYLE}
      indicatorStyle="white"
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      {...scrollViewProps}
    />
  );
}

export const Footer = styled.View`
  gap: ${spacing.tight}px;
  padding: ${spacing.small}px ${spacing.screen}px ${spacing.gap}px;
`;
