import Pdf from 'react-native-pdf';
import { colours } from '@/src/theme';

const style = { flex: 1, backgroundColor: colours.ground };

export const PdfView = ({ uri, label, zoom, maxZoom, onError }) => (
  <Pdf
    source={{ uri }}
    accessibilityLabel={label}
    scale={zoom}
    maxScale={maxZoom}
    trustAllCerts={false}
    onError={onError}
    style={style}
  />
);
