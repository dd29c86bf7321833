import { ZoomFrame } from './ZoomFrame.web';

export function PhotoView({ uri, label, zoom, maxZoom, onZoom, onError }) {
  const size = `${zoom * 100}%`;
  return (
    <ZoomFrame label={label} zoom={zoom}>
      <img
        src={uri}
        alt={label}
        draggable={false}
        onError={onError}
        onDoubleClick={() => onZoom(zoom < maxZoom ? zoom * 2 : 1)}
        style={{ display: 'block', width: size, height: size, objectFit: 'contain' }}
      />
    </ZoomFrame>
  );
}
