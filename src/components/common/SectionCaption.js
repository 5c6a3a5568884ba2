import styled from 'styled-components/native';
import { colors, radii, sizes, spacing } from '../../theme/theme.js';
import { AppText } from './AppText.js';
import { FlexItem, Row } from './flex.js';

const CaptionRow = styled(Row)`
  margin-top: ${spacing.tight}px;
`;

const Dot = styled.View`
  width: ${sizes.dot}px;
  height: ${sizes.dot}px;
  margin-left: ${spacing.hairline}px;
  border-radius: ${radii.round}px;
  background-color: ${colors.accent};
`;

/** `children` are aligned to the trailing edge. */
export function SectionCaption({ title, children }) {
  return (
    <CaptionRow $gap={spacing.small}>
      <Dot />
      <FlexItem>
        <AppText role="heading" variant="overline" color={colors.muted}>
          {title}
        </AppText>
      </FlexItem>
      {children}
    </CaptionRow>
  );
}
