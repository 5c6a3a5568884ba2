import styled from 'styled-components/native';
import { colors, sizes, spacing } from '../../theme/theme.js';

export const Column = styled.View`
  gap: ${({ $gap = spacing.gap }) => $gap}px;
`;

export const CenteredColumn = styled(Column)`
  align-items: center;
`;

export const Row = styled(CenteredColumn)`
  flex-direction: row;
`;

export const SpreadRow = styled(Row)`
  justify-content: space-between;
`;

export const WrappingRow = styled(Row)`
  flex-wrap: wrap;
`;

export const StretchedRow = styled(Column)`
  flex-direction: row;
`;

/** Takes an equal share of the free space in its parent. */
export const FlexItem = styled.View`
  flex: 1;
`;

export const Separator = styled.View`
  height: ${sizes.border}px;
  background-color: ${colors.border};
  opacity: 0.6;
`;
