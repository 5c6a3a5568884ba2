import styled from 'styled-components/native';
import { applyOpacity, colors, opacities, radii, sizes, spacing } from '../../theme/theme.js';
import { AppText, CaptionText } from '../common/AppText.js';
import { PressableArea } from '../common/PressableArea.js';

const SELECTED_BACKGROUND = applyOpacity(colors.accent, opacities.wash);

const Option = styled(PressableArea)`
  flex-grow: 1;
  min-width: ${sizes.touchTarget}px;
  min-height: ${sizes.touchTarget}px;
  justify-content: center;
  padding: 0 ${spacing.tight}px;
  border: ${sizes.border}px solid
    ${({ $isSelected }) => ($isSelected ? colors.accent : colors.border)};
  border-radius: ${radii.input}px;
  background-color: ${({ $isSelected }) => ($isSelected ? SELECTED_BACKGROUND : colors.surface)};
  opacity: ${({ disabled }) => (disabled ? opacities.dimmed : 1)};
`;

const GridOption = styled(Option)`
  flex-basis: 40%;
  justify-content: flex-start;
  padding: ${spacing.gap}px ${spacing.tight}px ${spacing.gap}px ${spacing.gap}px;
  border-radius: ${radii.tile}px;
`;

const Grid = styled.View`
  flex-flow: row wrap;
  gap: ${spacing.small}px;
`;

/** `role` is `radio` or `checkbox`. */
export function OptionChip({ label, role, isSelected, onPress }) {
  return (
    <Option role={role} aria-checked={isSelected} onPress={onPress} $isSelected={isSelected}>
      <AppText
        variant="control"
        align="center"
        color={isSelected ? colors.accent : colors.secondary}
      >
        {label}
      </AppText>
    </Option>
  );
}

/** A two-column radio group of `options` (`{ value, title, detail, isDisabled }`). */
export function OptionGrid({ label, options, selectedValue, onSelect }) {
  return (
    <Grid role="radiogroup" aria-label={label}>
      {options.map(({ value, title, detail, isDisabled }) => {
        const isSelected = value === selectedValue;
        return (
          <GridOption
            key={value}
            role="radio"
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onSelect(value)}
            $isSelected={isSelected}
          >
            <AppText variant="label" color={isSelected ? colors.accent : colors.text}>
              {title}
            </AppText>
            {detail && <CaptionText>{detail}</CaptionText>}
          </GridOption>
        );
      })}
    </Grid>
  );
}
