/** Inclusive ranges of every typed number. */
export const LIMITS = {
  priceCkWh: { min: 0, max: 200 },
  officialPriceCkWh: { min: 1, max: 200 },
  vatPct: { min: 0, max: 30 },
  spotFactor: { min: 0.5, max: 2 },
  dailyConsumptionKwh: { min: 0.1, max: 500 },
  powerKw: { min: 0.1, max: 22 },
  runMin: { min: 10, max: 1440, isInteger: true },
  evBatteryKwh: { min: 1, max: 200 },
  evLevelPct: { min: 0, max: 100, isInteger: true },
  peakKw: { min: 0.1, max: 30 },
  tiltDeg: { min: 0, max: 90, isInteger: true },
  azimuthDeg: { min: 0, max: 359, isInteger: true },
  lat: { min: -90, max: 90 },
  lon: { min: -180, max: 180 },
  alertThresholdCkWh: { min: -50, max: 400 },
};

export const MAX_DEVICE_NAME_LENGTH = 40;

export function isWithinLimits(value, { min, max, isInteger }) {
  if (value === null) return false;
  if (isInteger && !Number.isInteger(value)) return false;
  return value >= min && value <= max;
}
