export const MIN_POINT_COUNT = 2;
export const MAX_POINT_COUNT = 20_000;
export const MAX_NAME_LENGTH = 80;
export const MAX_DESCRIPTION_LENGTH = 2_000;
export const MAX_PHOTO_COUNT = 10;
