import { Text } from 'react-native';
import { colors, textStyles } from '../../theme/theme.js';

export const MAX_FONT_SCALE = 1.5;

/** `variant` is a key of `textStyles`. */
export function AppText({ variant = 'body', color = colors.text, align, style, ...textProps }) {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[textStyles[variant], { color, textAlign: align, flexShrink: 1 }, style]}
      {...textProps}
    />
  );
}

export function CaptionText(props) {
  return <AppText variant="caption" color={colors.secondary} {...props} />;
}

export function FootnoteText(props) {
  return <AppText variant="footnote" color={colors.muted} {...props} />;
}

/** One line that shrinks to fit, for figures that must not wrap. */
export function FittedText({ style, ...textProps }) {
  // iOS does not shrink a fixed `lineHeight`, so its fit test could fail at every font size.
  const fittedStyle = [style, { lineHeight: undefined }];
  return <AppText numberOfLines={1} adjustsFontSizeToFit style={fittedStyle} {...textProps} />;
}
