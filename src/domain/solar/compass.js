export const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'];
export const DEGREES_PER_COMPASS_POINT = 360 / COMPASS_POINTS.length;

export function getNearestCompassPoint(azimuthDeg) {
  return COMPASS_POINTS[Math.round(azimuthDeg / DEGREES_PER_COMPASS_POINT) % COMPASS_POINTS.length];
}
