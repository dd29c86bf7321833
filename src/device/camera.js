export const HAS_CAMERA = true;
