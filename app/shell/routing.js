import { ROUTES } from '@/app/routes';

const TABS_BESIDE_MORE = 4;

export const settingOf = (setting, ...facts) => (typeof setting === 'function' ? setting(...facts) : setting);

export const titleOf = (route, user) => settingOf(route.title, user);

export const mayOpen = (route, user) => user.role in route.order;

/** The user's screens in order. They land on the first. */
export const menuOf = (user) =>
  ROUTES.filter((route) => mayOpen(route, user) && settingOf(route.listed ?? true, user)).sort(
    (a, b) => a.order[user.role] - b.order[user.role],
  );

export const tabsOf = (user) => menuOf(user).slice(0, TABS_BESIDE_MORE);
export const moreOf = (user) => menuOf(user).slice(TABS_BESIDE_MORE);

/** Which of `items` stands for the open screen, if any. */
export function itemFor(items, name) {
  const under = ROUTES.find((route) => route.name === name)?.under;
  return items.find((item) => item.name === name) ?? items.find((item) => item.name === under);
}

const useNoCount = () => 0;

export function useCountOf({ useCount = useNoCount }) {
  return useCount();
}
