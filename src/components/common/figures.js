import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen.js';
import { radii, spacing, textStyles } from '../../theme/theme.js';
import { AppText, CaptionText, FittedText, FootnoteText } from './AppText.js';
import { SpreadRow, StretchedRow } from './flex.js';
import { Panel } from './Panel.js';

const DESIGN_SCREEN_WIDTH = 390;

/** A large number, scaled down in proportion on screens narrower than the design. */
export function FigureText({ variant, ...textProps }) {
  const scale = Math.min(1, useWindowDimensions().width / DESIGN_SCREEN_WIDTH);
  return (
    <FittedText
      variant={variant}
      style={{ fontSize: textStyles[variant].fontSize * scale }}
      {...textProps}
    />
  );
}

const FigureFrame = styled.View`
  flex: 1;
  gap: ${spacing.hairline}px;
`;

/** A labelled number that shares a row with others. */
export function Figure({ label, value, color, detail, variant = 'readout' }) {
  const captionVariant = useIsNarrowScreen() ? 'axis' : 'footnote';
  return (
    <FigureFrame accessible aria-label={[label, value, detail].filter(Boolean).join(' ')}>
      <FootnoteText variant={captionVariant}>{label}</FootnoteText>
      <FigureText variant={variant} color={color}>
        {value}
      </FigureText>
      {detail && <FootnoteText variant={captionVariant}>{detail}</FootnoteText>}
    </FigureFrame>
  );
}

const TileFrame = styled(Panel)`
  flex: 1;
  flex-direction: row;
  padding: ${spacing.gap}px 0;
  padding-left: ${({ $isNarrow }) => ($isNarrow ? spacing.small : spacing.gap)}px;
  border-radius: ${radii.tile}px;
`;

export function FigureTile(figureProps) {
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <TileFrame $isNarrow={isNarrowScreen}>
      <Figure variant="value" {...figureProps} />
    </TileFrame>
  );
}

export function TileRow({ children }) {
  return <StretchedRow $gap={spacing.small}>{children}</StretchedRow>;
}

export function ValueRow({ label, value, color }) {
  return (
    <SpreadRow accessible aria-label={`${label} ${value}`}>
      <CaptionText>{label}</CaptionText>
      <AppText variant="figure" color={color} align="right">
        {value}
      </AppText>
    </SpreadRow>
  );
}
