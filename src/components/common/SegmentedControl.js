import styled from 'styled-components/native';
import { colors, radii, sizes, spacing } from '../../theme/theme.js';
import { FittedText } from './AppText.js';
import { Panel } from './Panel.js';
import { PressableArea } from './PressableArea.js';

const Frame = styled(Panel)`
  flex-direction: row;
  gap: 0;
  padding: 0;
  border-radius: ${radii.tile}px;
`;

const Segment = styled(PressableArea)`
  flex-grow: 1;
  flex-shrink: 1;
  min-height: ${sizes.touchTarget}px;
  padding: ${spacing.tight}px;
`;

const Highlight = styled.View`
  flex-grow: 1;
  align-items: center;
  justify-content: center;
  border-radius: ${radii.icon}px;
  background-color: ${({ $isSelected }) => ($isSelected ? colors.accent : colors.surface)};
`;

export function SegmentedControl({ values, selectedValue, formatLabel, onSelect }) {
  return (
    <Frame role="tablist">
      {values.map((value) => {
        const isSelected = value === selectedValue;
        return (
          <Segment
            key={value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(value)}
          >
            <Highlight $isSelected={isSelected}>
              <FittedText
                variant="control"
                color={isSelected ? colors.background : colors.secondary}
              >
                {formatLabel(value)}
              </FittedText>
            </Highlight>
          </Segment>
        );
      })}
    </Frame>
  );
}
