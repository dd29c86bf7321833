import { useEffect, useState } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button, Notice } from '@/src/components';
import { watchForUpdate } from '@/src/device/updates';

export function UpdateOffer() {
  const [update, setUpdate] = useState();
  useEffect(() => {
    watchForUpdate((restart) => setUpdate({ restart }));
  }, []);
  if (!update) return null;
  return (
    <SafeAreaView edges={['top']}>
      <Notice tone="accent" action={<Button kind="quiet" label="Update now" onPress={update.restart} />}>
        A new version is ready. Unsent work is kept.
      </Notice>
    </SafeAreaView>
  );
}
