import Pdf from 'react-native-pdf';
import { colours } from '@/src/theme';

const style = { flex: 1, backgroundColor: colours.ground };

export const PdfView = ({ uri, label, zoom, maxZoom, onDrawn, onError }) => (
  <Pdf
    source={{ uri }}
    accessibilityLabel={label}
    scale={zoom}
    maxScale={maxZoom}
    trustAllCerts={false}
    renderActivityIndicator={() => null}
    onLoadComplete={onDrawn}
    onError={onError}
    style={style}
  />
);
