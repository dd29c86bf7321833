import Pdf from 'react-native-pdf';
import { colours } from '@/src/theme';

const style = { flex: 1, backgroundColor: colours.ground };

export const PdfView = ({ uri, password, label, zoom, maxZoom, onDrawn, onLocked, onError }) => (
  <Pdf
    source={{ uri }}
    password={password}
    accessibilityLabel={label}
    scale={zoom}
    maxScale={maxZoom}
    trustAllCerts={false}
    renderActivityIndicator={() => null}
    onLoadComplete={onDrawn}
    onError={(error) => (/password/i.test(error?.message) ? onLocked() : onError())}
    style={style}
  />
);
