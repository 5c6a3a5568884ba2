import { getPosition, getTimes } from 'suncalc';
import { getDayOfYear } from '../time/calendar.js';
import { DAY_MS, HOUR_MS, MINUTES_PER_DAY } from '../time/units.js';
import { getInstantMs } from '../time/zoneTime.js';

/**
 * @typedef {object} SolarSystem
 * @property {number} peakKw
 * @property {number} tiltDeg 0 is horizontal.
 * @property {number} azimuthDeg Clockwise from north; 180 is south.
 * @property {number} lat
 * @property {number} lon
 * @property {number} revision Incremented whenever another field changes.
 */

const RADIANS_PER_DEGREE = Math.PI / 180;

// Fitted to pvlib's clear-sky yield; see docs/calculations.md.
const SYSTEM_EFFICIENCY = 0.86;
const OPTICAL_DEPTH = 0.135;
const BEAM_REFLECTION_LOSS = 0.05;
const SKY_DIFFUSE_SHARE = 0.03;
const GROUND_REFLECTION_SHARE = 0.1;
const SEASONAL_AMPLITUDE = 0.09;
const SEASONAL_PEAK_DAY = 15;
const DAYS_PER_YEAR = 365.25;

function computeSeasonalFactor(instantMs) {
  const dayOfYear = getDayOfYear(Math.floor(instantMs / DAY_MS));
  const phase = (2 * Math.PI * (dayOfYear - SEASONAL_PEAK_DAY)) / DAYS_PER_YEAR;
  return 1 + SEASONAL_AMPLITUDE * Math.cos(phase);
}

/** Returns the kWh per kWp that a cloudless hour yields, evaluated at the middle of the hour. */
export function computeClearSkyFactor(hourStartMs, { lat, lon, tiltDeg, azimuthDeg }) {
  const midpointMs = hourStartMs + HOUR_MS / 2;
  const sun = getPosition(new Date(midpointMs), lat, lon);
  if (sun.altitude <= 0) return 0;

  const elevation = sun.altitude * RADIANS_PER_DEGREE;
  const tilt = tiltDeg * RADIANS_PER_DEGREE;
  const relativeAzimuth = (sun.azimuth - azimuthDeg) * RADIANS_PER_DEGREE;
  const cosIncidence =
    Math.sin(elevation) * Math.cos(tilt) +
    Math.cos(elevation) * Math.sin(tilt) * Math.cos(relativeAzimuth);

  const transmittance = Math.exp(-OPTICAL_DEPTH / Math.sin(elevation));
  const beam = Math.max(0, cosIncidence - BEAM_REFLECTION_LOSS);
  const sky = SKY_DIFFUSE_SHARE * (1 + Math.cos(tilt));
  const ground = GROUND_REFLECTION_SHARE * Math.sin(elevation) * (1 - Math.cos(tilt));
  return (
    SYSTEM_EFFICIENCY * transmittance * (beam + sky + ground) * computeSeasonalFactor(midpointMs)
  );
}

/** Returns the sunset on `epochDay`, or null on a day without one. */
export function findSunsetMs(epochDay, { lat, lon }, zone) {
  const noonMs = getInstantMs(epochDay, MINUTES_PER_DAY / 2, zone);
  return getTimes(new Date(noonMs), lat, lon).sunset?.getTime() ?? null;
}
