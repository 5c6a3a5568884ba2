import {
  ChevronDownIcon,
  ChevronLeftIcon,
  ChevronRightIcon,
  ChevronUpIcon,
  ClockIcon,
  KeyboardIcon,
  XIcon,
} from './icons.js';

// The Material icon names that the date and time pickers request.
const ICON_BY_MATERIAL_NAME = {
  'chevron-left': ChevronLeftIcon,
  'chevron-right': ChevronRightIcon,
  'clock-outline': ClockIcon,
  close: XIcon,
  'keyboard-outline': KeyboardIcon,
  'menu-down': ChevronDownIcon,
  'menu-up': ChevronUpIcon,
};

function renderIcon({ name, color, size }) {
  const Icon = ICON_BY_MATERIAL_NAME[name];
  return <Icon color={color} size={size} />;
}

export const PAPER_SETTINGS = { icon: renderIcon };
