import { getNearestCompassPoint } from '../domain/solar/compass.js';
import { t } from './i18n.js';
import { formatCompactNumber, formatSignedDecimal } from './numberText.js';

export function summarizeSolarSystem({ peakKw, tiltDeg, azimuthDeg }) {
  const direction = t(`solar.compass.${getNearestCompassPoint(azimuthDeg)}.name`);
  return t('solar.summary', { power: formatCompactNumber(peakKw), tiltDeg, direction });
}

/** Formats a calibration factor of 1.08 as "+8%". */
export function formatCalibration(factor) {
  return t('units.percent', { value: formatSignedDecimal((factor - 1) * 100, 0) });
}
