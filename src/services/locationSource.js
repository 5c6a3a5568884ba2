import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { roundDecimal } from '../domain/rounding.js';

// About one kilometre, which is enough for the position of the sun.
const COORDINATE_DECIMAL_COUNT = 2;

export const locationSource = {
  /** Resolves to `{ lat, lon }`, or to null if the permission is denied. */
  async getCoarseLocation() {
    const { granted } = await requestForegroundPermissionsAsync();
    if (!granted) return null;
    const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.Low });
    return {
      lat: roundDecimal(coords.latitude, COORDINATE_DECIMAL_COUNT),
      lon: roundDecimal(coords.longitude, COORDINATE_DECIMAL_COUNT),
    };
  },
};
