export const IMAGE_MEDIA_TYPE = 'image/jpeg';
export const MAX_IMAGE_EDGE_PIXELS = 1600;
export const MAX_IMAGE_BYTES = 3 * 1024 * 1024;
