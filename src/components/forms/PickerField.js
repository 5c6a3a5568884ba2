import { Keyboard } from 'react-native';
import { colors, sizes } from '../../theme/theme.js';
import { FittedText } from '../common/AppText.js';
import { FlexItem } from '../common/flex.js';
import { PressableArea } from '../common/PressableArea.js';
import { FieldFrame, InputBox } from './FieldFrame.js';

/** A field that shows `valueText` and calls `onOpen` to change it. */
export function PickerField({ label, hint, valueText, icon: Icon, onOpen }) {
  function openPicker() {
    Keyboard.dismiss();
    onOpen();
  }

  return (
    <FieldFrame label={label} hint={hint}>
      <PressableArea aria-label={`${label} ${valueText}`} onPress={openPicker}>
        <InputBox>
          <FlexItem>
            <FittedText variant="heading">{valueText}</FittedText>
          </FlexItem>
          <Icon color={colors.secondary} size={sizes.icon} />
        </InputBox>
      </PressableArea>
    </FieldFrame>
  );
}
