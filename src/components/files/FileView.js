import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FILE_TYPES } from '@/domain/files';
import { PdfView } from '@/src/device/PdfView';
import { PhotoView } from '@/src/device/PhotoView';
import { shareFile } from '@/src/device/share';
import { jpegCopy } from '@/src/device/shrink';
import { useFile } from '@/src/hooks/files';
import { colours, dimmed, outlined } from '@/src/theme';
import { IconButton } from '../Button';
import { Row } from '../layout';
import { Sheet } from '../overlay/Sheet';
import { ErrorState, Loading } from '../states';

const MOST_ZOOM = 8;
const FILE_ENDING = /\.(pdf|jpe?g|png|heic|webp)$/i;

async function saveCopy(uri, type, title) {
  // Many mail and accounting programs cannot open WebP.
  if (type === 'webp') {
    const copy = await jpegCopy(uri);
    return saveCopy(copy.uri, 'jpg', title).finally(copy.discard);
  }
  return shareFile({
    name: `${title.replace(FILE_ENDING, '')}.${type}`,
    mimeType: FILE_TYPES[type].mimeType,
    uri,
  });
}

function Viewer({ path, title, height }) {
  const { uri, type, error, refused, retry } = useFile(path);
  const [zoom, setZoom] = useState(1);
  const [expanded, setExpanded] = useState(false);
  const [unreadable, setUnreadable] = useState(false);
  const [drawn, setDrawn] = useState(false);
  const Content = type === 'pdf' ? PdfView : PhotoView;
  const zoomTo = (wanted) => setZoom(Math.min(MOST_ZOOM, Math.max(1, wanted)));

  if (error)
    return (
      <ErrorState
        title={refused ? 'Cannot be opened' : 'Not on this device yet'}
        text={error}
        onRetry={retry}
      />
    );
  if (!uri) return <Loading label="Fetching the file" />;
  return (
    <>
      {type === 'pdf' && !drawn && !unreadable && (
        <View style={StyleSheet.absoluteFill}>
          <Loading />
        </View>
      )}
      <View style={[styles.content, !unreadable && dimmed]}>
        {unreadable ? (
          <ErrorState title="This file cannot be shown here" text="Save a copy to open it in another app." />
        ) : (
          <Content
            uri={uri}
            label={title}
            zoom={zoom}
            maxZoom={MOST_ZOOM}
            onZoom={zoomTo}
            onDrawn={() => setDrawn(true)}
            onError={() => setUnreadable(true)}
          />
        )}
      </View>
      <Row style={styles.tools}>
        <IconButton icon="remove" label="Zoom out" disabled={zoom === 1} onPress={() => zoomTo(zoom / 2)} />
        <IconButton
          icon="add"
          label="Zoom in"
          disabled={zoom === MOST_ZOOM}
          onPress={() => zoomTo(zoom * 2)}
        />
        <IconButton icon="download-outline" label="Save a copy" onPress={() => saveCopy(uri, type, title)} />
        {height && <IconButton icon="expand-outline" label="Full screen" onPress={() => setExpanded(true)} />}
      </Row>
      {expanded && <FileSheet path={path} title={title} onClose={() => setExpanded(false)} />}
    </>
  );
}

/** A record's photo or PDF, zoomable. It fills its parent unless given a `height`. */
export const FileView = ({ path, title, height }) => (
  <View style={[styles.frame, height ? { height } : styles.content]}>
    <Viewer key={path} path={path} title={title} height={height} />
  </View>
);

export const FileSheet = ({ path, title, ...sheet }) => (
  <Sheet wide fill title={title} {...sheet}>
    <FileView path={path} title={title} />
  </Sheet>
);

const styles = StyleSheet.create({
  frame: { ...outlined, backgroundColor: colours.ground, overflow: 'hidden' },
  content: { flex: 1, overflow: 'hidden' },
  tools: { justifyContent: 'center', borderTopWidth: 1, borderTopColor: colours.line },
});
