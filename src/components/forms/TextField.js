import { useState } from 'react';
import { useController } from 'react-hook-form';
import styled from 'styled-components/native';
import { colors, sizes, textStyles } from '../../theme/theme.js';
import { CaptionText, MAX_FONT_SCALE } from '../common/AppText.js';
import { FieldFrame, InputBox } from './FieldFrame.js';

const TextEntry = styled.TextInput`
  flex: 1;
  min-width: 0;
  min-height: ${sizes.touchTarget}px;
  padding: 0;
  color: ${colors.text};
  outline-width: 0;
  outline-style: solid;
`;

/** A text input bound to the form field `name`. `children` follow the `unit` inside the box. */
export function TextField({ name, rules, label, hint, unit, children, ...inputProps }) {
  const { field, fieldState } = useController({ name, rules });
  const { ref, value, onChange, onBlur } = field;
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur() {
    setIsFocused(false);
    onBlur();
  }

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error}>
      <InputBox $hasError={fieldState.invalid} $isFocused={isFocused}>
        <TextEntry
          ref={ref}
          aria-label={label}
          value={value}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          selectionColor={colors.accent}
          style={textStyles.heading}
          {...inputProps}
        />
        {unit && <CaptionText>{unit}</CaptionText>}
        {children}
      </InputBox>
    </FieldFrame>
  );
}
