import type { LocationObject, LocationObjectCoords } from 'expo-location';

/** A location as expo-location reports it on iOS. */
export function createIosLocationObject(
  timestamp: number,
  coords: Partial<LocationObjectCoords> = {},
): LocationObject {
  return {
    timestamp,
    coords: {
      latitude: 52,
      longitude: 4.4,
      accuracy: 5,
      speed: 25,
      heading: 90,
      altitude: 0,
      altitudeAccuracy: -1,
      ...coords,
    },
  };
}
