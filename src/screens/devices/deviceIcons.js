import {
  CarFrontIcon,
  PlugIcon,
  UtensilsIcon,
  WashingMachineIcon,
} from '../../components/icons.js';

export const ICON_BY_DEVICE_KIND = {
  washer: WashingMachineIcon,
  dishwasher: UtensilsIcon,
  ev: CarFrontIcon,
  other: PlugIcon,
};
