import { useUnreadCount } from '@/hooks/useUnreadCount';

const TAB_LINKS = [
  { screen: 'Browse', label: 'Browse', icon: 'search' },
  { screen: 'Stable', label: 'Stable', icon: 'heart' },
  { screen: 'Inbox', label: 'Inbox', icon: 'chatbubble' },
  { screen: 'MyListings', label: 'My Listings', icon: 'albums' },
] as const;

/** The tabs as the dock and the top navigation show them. */
export function useTabLinks(current: string | undefined) {
  const unread = useUnreadCount();
  return TAB_LINKS.map(({ screen, label, icon }) => {
    const active = screen === current;
    const badge = screen === 'Inbox' ? unread : 0;
    return {
      label,
      active,
      badge,
      icon: active ? icon : (`${icon}-outline` as const),
      link: {
        to: { screen },
        'aria-label': badge > 0 ? `${label}, ${badge} unread` : label,
        'aria-current': active ? 'page' : undefined,
        accessibilityState: { selected: active },
      },
    };
  });
}
