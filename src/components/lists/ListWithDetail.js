import { ScrollView, StyleSheet, View } from 'react-native';
import { useBackButton } from '@/src/device/backButton';
import { useEscapeKey } from '@/src/device/keys';
import { useOffice } from '@/src/hooks/layout';
import { outlined, radius, space } from '@/src/theme';
import { Sheet, SheetTitle } from '../overlay/Sheet';

/** A List or Table with, when a record is open, its `detail`: something that draws a Detail. */
export function ListWithDetail({ detail, children }) {
  return (
    <View style={styles.split}>
      <View style={styles.list}>{children}</View>
      {detail || null}
    </View>
  );
}

function SidePanel({ overline, title, footer, width = 380, onClose, children }) {
  useEscapeKey(onClose);
  useBackButton(onClose);
  return (
    <View role="region" aria-label={title} style={[styles.panel, { width }]}>
      <View style={styles.header}>
        <SheetTitle overline={overline} title={title} onClose={onClose} />
      </View>
      <ScrollView tabIndex={0} contentContainerStyle={styles.body}>
        {children}
      </ScrollView>
      {footer && <View style={styles.body}>{footer}</View>}
    </View>
  );
}

/** One record: beside its list in the office, in a sheet on a phone. It takes a Sheet's props. */
export const Detail = (props) => (useOffice() ? <SidePanel {...props} /> : <Sheet {...props} />);

const styles = StyleSheet.create({
  split: { flex: 1, flexDirection: 'row' },
  list: { flex: 1 },
  panel: {
    ...outlined,
    maxWidth: '50%',
    borderRadius: radius.panel,
    marginTop: space.md,
    marginBottom: space.xl,
    marginRight: space.xl,
    marginLeft: -space.md,
  },
  header: { padding: space.lg, paddingBottom: 0 },
  body: { gap: space.md, padding: space.lg, paddingTop: space.sm },
});
