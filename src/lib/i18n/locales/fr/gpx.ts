export const gpx = {};
