// Only a phone's or tablet's browser opens a camera from a file box.
export const HAS_CAMERA = 'capture' in document.createElement('input');
