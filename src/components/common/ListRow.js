import styled from 'styled-components/native';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen.js';
import { colors, sizes } from '../../theme/theme.js';
import { ChevronRightIcon } from '../icons.js';
import { AppText, CaptionText } from './AppText.js';
import { FlexItem, Row } from './flex.js';
import { IconSquare } from './IconSquare.js';
import { PressableArea } from './PressableArea.js';

const RowFrame = styled(Row)`
  min-height: ${sizes.row}px;
  gap: 11px;
  padding: 9px 0;
`;

/** `children` are aligned to the trailing edge. An optional icon is omitted on a narrow screen. */
export function ListRow({ icon, isIconOptional, color, title, detail, children }) {
  const isIconOmitted = useIsNarrowScreen() && isIconOptional;
  return (
    <RowFrame>
      {icon && !isIconOmitted && <IconSquare icon={icon} color={color} />}
      <FlexItem>
        <AppText variant="label">{title}</AppText>
        {detail && <CaptionText>{detail}</CaptionText>}
      </FlexItem>
      {children}
    </RowFrame>
  );
}

export function Chevron() {
  return <ChevronRightIcon color={colors.muted} size={sizes.icon} />;
}

/** A row that opens another view. `children` replace its chevron. */
export function LinkRow({ onPress, children, ...rowProps }) {
  return (
    <PressableArea onPress={() => onPress()}>
      <ListRow {...rowProps}>{children || <Chevron />}</ListRow>
    </PressableArea>
  );
}
