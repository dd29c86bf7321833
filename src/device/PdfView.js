import Pdf from 'react-native-pdf';
import { colours } from '@/src/theme';

const style = { flex: 1, backgroundColor: colours.ground };

export const PdfView = ({ uri, zoom, maxZoom, onError }) => (
  <Pdf
    source={{ uri }}
    scale={zoom}
    maxScale={maxZoom}
    trustAllCerts={false}
    onError={onError}
    style={style}
  />
);
