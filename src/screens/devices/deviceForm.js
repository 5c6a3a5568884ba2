import { DEVICE_DEFAULTS } from '../../domain/devices/device.js';
import { isWithinLimits, LIMITS } from '../../domain/input/limits.js';
import { parseDecimal } from '../../domain/input/parseDecimal.js';
import { t } from '../../i18n/i18n.js';
import { formatCompactNumber } from '../../i18n/numberText.js';

/** The fields whose form values are typed text. */
export const TYPED_FIELDS = {
  powerKw: { limits: LIMITS.powerKw, unitKey: 'units.kw' },
  runMin: { limits: LIMITS.runMin, unitKey: 'units.min' },
  evBatteryKwh: { limits: LIMITS.evBatteryKwh, unitKey: 'units.kwh' },
  evChargerKw: { limits: LIMITS.powerKw, unitKey: 'units.kw' },
  evCurrentPct: { limits: LIMITS.evLevelPct, unitKey: 'units.percentSign' },
  evTargetPct: { limits: LIMITS.evLevelPct, unitKey: 'units.percentSign' },
};

/** Returns the fields of `record` that apply to its kind, with `convertValue` applied to typed ones. */
function convertFields(record, convertValue) {
  const { id, kind, name, useSolar } = record;
  const converted = { id, kind, name: name.trim(), useSolar };
  for (const field of Object.keys(DEVICE_DEFAULTS[kind])) {
    converted[field] = field in TYPED_FIELDS ? convertValue(record[field]) : record[field];
  }
  return converted;
}

/** The id is assigned before saving, so that a repeated save replaces rather than duplicates. */
export function createDevice(kind) {
  const id = Math.random().toString(36).slice(2);
  return { id, kind, name: t(`devices.kinds.${kind}`), useSolar: false, ...DEVICE_DEFAULTS[kind] };
}

/** Includes defaults for the other kinds' fields, because the kind can be changed in the form. */
export function convertToFormValues(device) {
  return {
    ...convertFields(createDevice('other'), formatCompactNumber),
    ...convertFields(createDevice('ev'), formatCompactNumber),
    ...convertFields(device, formatCompactNumber),
  };
}

export function convertToDevice(values) {
  return convertFields(values, parseDecimal);
}

/** Returns the changes that select `kind`: its defaults replace only values that were not edited. */
export function getKindChanges(values, kind) {
  const oldDefaults = convertToFormValues(createDevice(values.kind));
  const newDefaults = convertToFormValues(createDevice(kind));
  return Object.fromEntries(
    Object.entries(newDefaults).filter(([field]) => values[field] === oldDefaults[field]),
  );
}

/** Returns whether every typed number of a converted `device` is valid. */
export function isCompleteDevice(device) {
  const typedFields = Object.keys(device).filter((field) => field in TYPED_FIELDS);
  const hasChargeToAdd = device.kind !== 'ev' || device.evTargetPct > device.evCurrentPct;
  return (
    hasChargeToAdd &&
    typedFields.every((field) => isWithinLimits(device[field], TYPED_FIELDS[field].limits))
  );
}
