import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Count, showToast, Tag, Touchable } from '@/src/components';
import { useReplacedEdits, useSyncState } from '@/src/hooks/sync';
import { TOUCH } from '@/src/theme';
import { SyncSheet } from './SyncSheet';

const ICONS = {
  good: 'cloud-done-outline',
  accent: 'sync-outline',
  caution: 'cloud-offline-outline',
  danger: 'alert-circle-outline',
};

// Each screen has its own badge, and a notice is announced only by the first to see it.
const announced = new Set();

function announce({ id, title }) {
  if (!announced.has(id)) showToast('A later edit replaced yours', { tone: 'caution', detail: title });
  announced.add(id);
}

export function SyncBadge() {
  const replaced = useReplacedEdits();
  useEffect(() => replaced.forEach(announce), [replaced]);
  const { label, tone } = useSyncState();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Touchable
        label={`Sync: ${label}`}
        onPress={() => setOpen(true)}
        style={styles.target}
        hoverStyle={null}
      >
        <Tag label={label} tone={tone} icon={ICONS[tone]} style={styles.badge} />
        <Count count={replaced.length} style={styles.count} />
      </Touchable>
      {open && <SyncSheet onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH, justifyContent: 'center', flexShrink: 1 },
  count: { position: 'absolute', top: 0, right: -6 },
  badge: { paddingVertical: 6 },
});
