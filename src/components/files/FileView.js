import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PdfView } from '@/src/device/PdfView';
import { PhotoView } from '@/src/device/PhotoView';
import { jpegCopy } from '@/src/device/shrink';
import { givePdfPassword, useFile, usePdfPassword } from '@/src/hooks/files';
import { colours, dimmed, outlined } from '@/src/theme';
import { IconButton } from '../Button';
import { Row } from '../layout';
import { Sheet } from '../overlay/Sheet';
import { EmptyState, ErrorState, Loading } from '../states';
import { PasswordPrompt } from './PasswordPrompt';
import { saveCopy } from './saveCopy';

const MOST_ZOOM = 8;

function Pdf({ path, ...view }) {
  const password = usePdfPassword(path);
  const [refused, setRefused] = useState([]);
  const [drawn, setDrawn] = useState(false);
  if (refused.includes(password))
    return <PasswordPrompt wasWrong={Boolean(password)} onGive={(given) => givePdfPassword(path, given)} />;
  return (
    <>
      {!drawn && (
        <View style={StyleSheet.absoluteFill}>
          <Loading />
        </View>
      )}
      <View style={styles.paper}>
        <PdfView
          password={password}
          onDrawn={() => setDrawn(true)}
          onLocked={() => setRefused([...refused, password])}
          {...view}
        />
      </View>
    </>
  );
}

const Photo = (view) => (
  <View style={styles.paper}>
    <PhotoView {...view} />
  </View>
);

/** A turned copy of a photo, for someone who may look at it but not change it. */
function useTurnedCopy(uri) {
  const [copy, setCopy] = useState();
  useEffect(() => copy?.discard, [copy]);
  async function turn() {
    const turns = ((copy?.turns ?? 0) + 1) % 4;
    setCopy({ ...(await jpegCopy(uri, { turns })), type: 'jpg', turns });
  }
  return [copy, turn];
}

function Viewer({ file, height, ...view }) {
  const { path, title, copyName = title, leastWidth, onTurn } = view;
  const [turned, turnCopy] = useTurnedCopy(file.uri);
  const { uri, type } = turned ?? file;
  const [zoom, setZoom] = useState(1);
  const [expanded, setExpanded] = useState(false);
  const [unreadable, setUnreadable] = useState(false);
  const Content = type === 'pdf' ? Pdf : Photo;
  const zoomTo = (wanted) => setZoom(Math.min(MOST_ZOOM, Math.max(1, wanted)));
  const copying = {
    icon: 'download-outline',
    label: 'Save a copy',
    onPress: () => saveCopy(uri, type, copyName),
  };

  if (type === 'office')
    return <EmptyState icon="document-outline" title="This file opens in Word or Excel" action={copying} />;
  return (
    <>
      <View style={styles.content}>
        {unreadable ? (
          <ErrorState title="This file cannot be shown here" text="Save a copy to open it in another app." />
        ) : (
          <Content
            path={path}
            uri={uri}
            label={title}
            zoom={zoom}
            maxZoom={MOST_ZOOM}
            leastWidth={leastWidth}
            onZoom={zoomTo}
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
        {type !== 'pdf' && <IconButton icon="refresh" label="Turn" onPress={onTurn ?? turnCopy} />}
        <IconButton {...copying} />
        {height && <IconButton icon="expand-outline" label="Full screen" onPress={() => setExpanded(true)} />}
      </Row>
      {expanded && <FileSheet {...view} onClose={() => setExpanded(false)} />}
    </>
  );
}

/**
 * A record's photo or PDF, zoomable. It fills its parent unless given a `height`. A saved copy is called `copyName`, or
 * else `title`. With `onTurn`, turning a photo is the caller's to do, and to keep. A photo opens zoomed to
 * `leastWidth` if it would be narrower.
 */
export function FileView(view) {
  const { error, refused, retry, ...file } = useFile(view.path);
  return (
    <View style={[styles.frame, view.height ? { height: view.height } : styles.content]}>
      {error && (
        <ErrorState
          title={refused ? 'Cannot be opened' : 'Not on this device yet'}
          text={error}
          onRetry={retry}
        />
      )}
      {file.loading && <Loading label="Fetching the file" />}
      {file.uri && <Viewer key={view.path} file={file} {...view} />}
    </View>
  );
}

export const FileSheet = ({ onClose, ...view }) => (
  <Sheet wide fill title={view.title} onClose={onClose}>
    <FileView {...view} />
  </Sheet>
);

const styles = StyleSheet.create({
  frame: { ...outlined, backgroundColor: colours.ground, overflow: 'hidden' },
  content: { flex: 1, overflow: 'hidden' },
  paper: { ...dimmed, flex: 1 },
  tools: { justifyContent: 'center', borderTopWidth: 1, borderTopColor: colours.line },
});
