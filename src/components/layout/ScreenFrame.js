import { KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../../theme/theme.js';
import { FlexItem } from '../common/flex.js';
import { Footer, ScrollContent } from './ScrollContent.js';

const FRAME_STYLE = { flex: 1, backgroundColor: colors.background };

/** A full screen inside the safe area, whose `footer` stays above the keyboard. */
export function ScreenFrame({ header, footer, children }) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={FRAME_STYLE}
    >
      <FlexItem style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
        {header}
        <ScrollContent>{children}</ScrollContent>
        {footer && <Footer>{footer}</Footer>}
      </FlexItem>
    </KeyboardAvoidingView>
  );
}
