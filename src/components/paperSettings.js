import {
  CalendarIcon,
  ChevronDownIcon,
  ChevronLeftIcon,
  ChevronRightIcon,
  ChevronUpIcon,
  ClockIcon,
  KeyboardIcon,
  PencilIcon,
  XIcon,
} from './icons.js';

// The Material icon names that the date and time pickers request.
const ICON_BY_MATERIAL_NAME = {
  'calendar-blank': CalendarIcon,
  'chevron-left': ChevronLeftIcon,
  'chevron-right': ChevronRightIcon,
  'clock-outline': ClockIcon,
  close: XIcon,
  'keyboard-outline': KeyboardIcon,
  'menu-down': ChevronDownIcon,
  'menu-up': ChevronUpIcon,
  'pencil-outline': PencilIcon,
};

function renderIcon({ name, color, size }) {
  const Icon = ICON_BY_MATERIAL_NAME[name];
  return <Icon color={color} size={size} />;
}

export const PAPER_SETTINGS = { icon: renderIcon };
