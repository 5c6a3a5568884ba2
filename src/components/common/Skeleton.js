import styled from 'styled-components/native';
import { chartHeights, colors, radii } from '../../theme/theme.js';
import { Panel } from './Panel.js';

/** A placeholder block for content that is loading. */
export const Skeleton = styled.View`
  width: ${({ $widthPct = 100 }) => $widthPct}%;
  height: ${({ $height }) => $height}px;
  border-radius: ${radii.icon}px;
  background-color: ${colors.raised};
`;

export function ChartSkeleton() {
  return (
    <Panel>
      <Skeleton $widthPct={55} $height={26} />
      <Skeleton $height={50} />
      <Skeleton $height={chartHeights.large} />
    </Panel>
  );
}
