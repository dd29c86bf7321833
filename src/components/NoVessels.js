import { isManager } from '@/domain/roles';
import { useOpenLink } from '@/src/hooks/navigation';
import { useUser } from '@/src/hooks/records';
import { EmptyState } from './states';

export function NoVessels() {
  const openLink = useOpenLink();
  if (!isManager(useUser())) {
    return (
      <EmptyState
        icon="boat-outline"
        title="You are not on a vessel"
        text="Ask your manager to assign you to one. Your own records are still here."
      />
    );
  }
  return (
    <EmptyState
      icon="boat-outline"
      title="No vessels yet"
      text="Spending, crew and documents all start with a vessel."
      action={{
        label: 'Add your first vessel',
        icon: 'add',
        onPress: () => openLink('/admin?tab=vessels&add=1'),
      }}
    />
  );
}
