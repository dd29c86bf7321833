import { useShallow } from 'zustand/react/shallow';
import { ROUTES } from '@/app/routes';
import { isViewer } from '@/domain/roles';
import { useFromRuntime } from '@/src/hooks/session';

const MOST_TABS = 5;

export const settingOf = (setting, ...facts) => (typeof setting === 'function' ? setting(...facts) : setting);

export const titleOf = (route, user) => settingOf(route.title, user);

const placeOf = (route, user) => settingOf(route.order[isViewer(user) ? 'viewer' : user.role], user);

export const mayOpen = (route, user) =>
  placeOf(route, user) !== undefined && settingOf(route.openTo ?? true, user);

const menuOf = (user, holds) =>
  ROUTES.filter((route) => mayOpen(route, user) && settingOf(route.listed ?? true, user, holds)).sort(
    (a, b) => placeOf(a, user) - placeOf(b, user),
  );

/** The user's screens in order. They land on the first. */
export const useMenu = () =>
  useFromRuntime(useShallow((runtime) => menuOf(runtime.user(), (table) => runtime.all(table).length > 0)));

/** A phone's menu, as its `tabs` and the rest, which are under `more`. */
export function usePhoneMenu() {
  const menu = useMenu();
  const count = menu.length > MOST_TABS ? MOST_TABS - 1 : MOST_TABS;
  return { tabs: menu.slice(0, count), more: menu.slice(count) };
}

/** Which of `items` stands for the open screen, if any. */
export function itemFor(items, name) {
  const under = ROUTES.find((route) => route.name === name)?.under;
  return items.find((item) => item.name === name) ?? items.find((item) => item.name === under);
}

const useNoCount = () => 0;

export function useCountOf({ useCount = useNoCount }) {
  return useCount();
}
