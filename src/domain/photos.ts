/** The longer side of a stored photo, in pixels. */
export const MAX_PHOTO_DIMENSION = 1440;

/** Small enough for one Firestore document of 1 MiB. */
export const MAX_PHOTO_BYTES = 700_000;
