import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Count, Tag, Touchable } from '@/src/components';
import { useParams } from '@/src/hooks/navigation';
import { useLostEditNotices, useSavingAirtime, useSyncState } from '@/src/hooks/sync';
import { TOUCH } from '@/src/theme';
import { SyncSheet } from './SyncSheet';

const ICONS = {
  good: 'cloud-done-outline',
  accent: 'sync-outline',
  caution: 'cloud-offline-outline',
  danger: 'alert-circle-outline',
};

export function SyncBadge() {
  const lost = useLostEditNotices();
  const { label, tone } = useSyncState();
  const saving = useSavingAirtime();
  const [open, setOpen] = useState(false);
  // The notice of a lost edit links here.
  const [{ changes: linked }, setParams] = useParams();

  function close() {
    setOpen(false);
    if (linked) setParams({ changes: undefined });
  }

  return (
    <>
      <Touchable
        label={`Sync: ${label}`}
        onPress={() => setOpen(true)}
        style={styles.target}
        hoverStyle={null}
      >
        <Tag
          // A number wraps together with its word.
          label={label.replace(/(\d) /g, '$1\u00A0')}
          tone={tone}
          icon={saving && tone === 'good' ? 'leaf-outline' : ICONS[tone]}
          lines={3}
          style={styles.badge}
        />
        <Count count={lost.length} style={styles.count} />
      </Touchable>
      {(open || Boolean(linked)) && <SyncSheet onClose={close} />}
    </>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH, justifyContent: 'center', flexShrink: 1 },
  count: { position: 'absolute', top: 0, right: -6 },
  badge: { minHeight: 30 },
});
