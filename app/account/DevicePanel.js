import { setStringAsync } from 'expo-clipboard';
import { Platform } from 'react-native';
import { APP_VERSION } from '@/domain/versions';
import { Button, Facts, Panel, showToast, Text } from '@/src/components';
import { recentErrors } from '@/src/diagnostics';
import { useSyncState, useUnsentChanges } from '@/src/hooks/sync';

const MOST_CHANGES = 20;

// Kinds and states only: a report may be mailed to a stranger.
const describeChange = ({ command, writes: [{ table }], state, failure, attempts }) =>
  [command?.name ?? 'write', table, state, failure?.code, attempts].filter(Boolean).join(' ');

export function DevicePanel() {
  const { label } = useSyncState();
  const changes = useUnsentChanges();

  async function copy() {
    const report = [
      `Middlewatch ${APP_VERSION} on ${Platform.OS} ${globalThis.navigator?.userAgent ?? Platform.Version}`,
      label,
      ...changes.slice(0, MOST_CHANGES).map(describeChange),
      ...recentErrors().map(({ at, text }) => `\n${new Date(at).toISOString()} ${text}`),
    ];
    if (await setStringAsync(report.join('\n'))) showToast('Diagnostics copied');
    else showToast('This browser did not allow copying', { tone: 'danger' });
  }

  return (
    <Panel title="This device">
      <Facts items={[['Version', APP_VERSION]]} />
      <Text tone="secondary">
        If the app misbehaves, copy its last few errors and paste them into your report.
      </Text>
      <Button icon="copy-outline" label="Copy diagnostics" onPress={copy} />
    </Panel>
  );
}
