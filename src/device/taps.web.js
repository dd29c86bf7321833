// Safari calls a finger's click a mouse's, but is right about the pointer that went down.
let pointerType;
window.addEventListener('pointerdown', (event) => ({ pointerType } = event), true);

/**
 * Where and when a press was made. Undefined for one by a key or a screen reader, which has no place.
 * The system counts a mouse's clicks, so there a `single` one is known for what it is.
 */
export const tapOf = ({ clientX: x, clientY: y, timeStamp: at, detail }) =>
  detail ? { x, y, at, single: pointerType === 'mouse' && detail === 1 } : undefined;

/**
 * Stops each tap that `isUnwanted(tap, repeat)` before it can press anything or move the focus.
 * `repeat` is from the `dataSet` of the control under it.
 */
export function stopTaps(isUnwanted) {
  function stop(event) {
    if (!isUnwanted(tapOf(event), event.target.closest('[data-repeat]')?.dataset.repeat)) return;
    event.preventDefault();
    event.stopPropagation();
  }
  for (const type of ['mousedown', 'click']) window.addEventListener(type, stop, true);
}
