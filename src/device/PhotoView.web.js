import { ZoomFrame } from './ZoomFrame.web';

export function PhotoView({ uri, label, zoom, maxZoom, leastWidth, onZoom, onError }) {
  const size = `${zoom * 100}%`;
  function widen({ currentTarget: { naturalWidth, naturalHeight, parentElement: frame } }) {
    if (leastWidth) onZoom((leastWidth * naturalHeight) / (naturalWidth * frame.clientHeight));
  }
  return (
    <ZoomFrame label={label} zoom={zoom} fromTop={Boolean(leastWidth)}>
      <img
        src={uri}
        alt={label}
        draggable={false}
        onLoad={widen}
        onError={onError}
        onDoubleClick={() => onZoom(zoom < maxZoom ? zoom * 2 : 1)}
        style={{ display: 'block', width: size, height: size, objectFit: 'contain' }}
      />
    </ZoomFrame>
  );
}
