import { useUnreadCount } from '@/src/hooks/feed';
import { FeedScreen } from './FeedScreen';
import { PushListener } from './PushListener';

export const routes = [
  {
    name: 'feed',
    title: 'Feed',
    icon: 'notifications',
    component: FeedScreen,
    order: { manager: 80, captain: 80, crew: 80, viewer: 80 },
    inHeader: true,
    useCount: useUnreadCount,
    Background: PushListener,
  },
];
