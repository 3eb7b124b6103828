import { decodePolyline, encodePolyline } from '../polyline';

// The reference example of Google's Encoded Polyline Algorithm Format.
const POLYLINE = '_p~iF~ps|U_ulLnnqC_mqNvxq`@';
const COORDINATES = [
  { lat: 38.5, lon: -120.2 },
  { lat: 40.7, lon: -120.95 },
  { lat: 43.252, lon: -126.453 },
];

it('encodes latitude first at precision 5', () => {
  expect(encodePolyline(COORDINATES)).toBe(POLYLINE);
});

it('decodes latitude first at precision 5', () => {
  expect(decodePolyline(POLYLINE)).toEqual(COORDINATES);
});
