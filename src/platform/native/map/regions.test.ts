import { convertFromRegion, convertToRegion } from './regions';

const PHONE = { width: 390, height: 844 };

test.each([
  { lat: 52, lon: 4.36, zoom: 14 },
  { lat: 60, lon: -100, zoom: 3.5 },
])('recovers the camera %j from its region', (camera) => {
  const { lat, lon, zoom } = convertFromRegion(
    convertToRegion({ ...camera, ...PHONE }),
    PHONE.width,
  );
  expect(lat).toBeCloseTo(camera.lat, 6);
  expect({ lon, zoom }).toEqual({ lon: camera.lon, zoom: camera.zoom });
});

test("reads Android's negative longitudeDelta across the antimeridian", () => {
  const region = convertToRegion({ lat: -17, lon: 179.9, zoom: 7, ...PHONE });
  const androidRegion = { ...region, longitudeDelta: region.longitudeDelta - 360 };
  expect(convertFromRegion(androidRegion, PHONE.width).zoom).toBe(7);
});
