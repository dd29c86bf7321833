import { syncedMillis } from '@/domain/records';

export function recordOf(snapshot) {
  const data = snapshot.data();
  return data && { ...data, id: snapshot.id, syncedAt: syncedMillis(data.syncedAt) };
}
