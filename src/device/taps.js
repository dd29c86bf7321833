/** Where and when a press was made. Undefined for one by a key or a screen reader, which has no place. */
export const tapOf = ({ pageX: x, pageY: y, timestamp: at }) => (x || y ? { x, y, at } : undefined);

/** A phone gives a tap to the view under it, and to nothing before that. */
export function stopTaps() {}
