import { Pressable } from 'react-native';
import { opacities } from '../../theme/theme.js';

/** A Pressable that dims while it is pressed. Its default role is `button`. */
export function PressableArea({ style, ...pressableProps }) {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && { opacity: opacities.pressed }]}
      {...pressableProps}
    />
  );
}
