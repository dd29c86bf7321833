import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Tag, Touchable } from '@/src/components';
import { useSyncState } from '@/src/hooks/sync';
import { TOUCH } from '@/src/theme';
import { SyncSheet } from './SyncSheet';

const ICONS = {
  good: 'cloud-done-outline',
  accent: 'sync-outline',
  caution: 'cloud-offline-outline',
  danger: 'alert-circle-outline',
};

export function SyncBadge() {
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
      </Touchable>
      {open && <SyncSheet onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH, justifyContent: 'center', flexShrink: 1 },
  badge: { paddingVertical: 6 },
});
