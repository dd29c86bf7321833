import { useLayoutEffect, useRef } from 'react';

/**
 * Scrolls, or is dragged with the mouse, over enlarged content, and keeps its middle in view as it grows.
 * With `fromTop` it keeps the top in view instead, until it has been scrolled.
 */
export function ZoomFrame({ label, zoom, fromTop, children }) {
  const frame = useRef();
  const last = useRef({ zoom, left: 0, top: 0 });

  useLayoutEffect(() => {
    const { clientWidth, clientHeight } = frame.current;
    const { left, top } = last.current;
    const growth = zoom / last.current.zoom;
    last.current.zoom = zoom;
    frame.current.scrollTo(
      (left + clientWidth / 2) * growth - clientWidth / 2,
      fromTop && !top ? 0 : (top + clientHeight / 2) * growth - clientHeight / 2,
    );
  }, [zoom, fromTop]);

  return (
    <div
      ref={frame}
      role="group"
      aria-label={`${label}, zoomable`}
      tabIndex={0}
      style={{
        position: 'absolute',
        inset: 0,
        overflow: 'auto',
        cursor: zoom > 1 ? 'grab' : undefined,
        userSelect: 'none',
      }}
      onScroll={({ currentTarget }) =>
        Object.assign(last.current, { left: currentTarget.scrollLeft, top: currentTarget.scrollTop })
      }
      onMouseMove={(event) =>
        event.buttons === 1 && event.currentTarget.scrollBy(-event.movementX, -event.movementY)
      }
    >
      {children}
    </div>
  );
}
