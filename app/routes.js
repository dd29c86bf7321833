import { routes as account } from './account/routes';
import { routes as admin } from './admin/routes';
import { routes as compliance } from './compliance/routes';
import { routes as crew } from './crew/routes';
import { routes as documents } from './documents/routes';
import { routes as feed } from './feed/routes';
import { routes as finance } from './finance/routes';
import { routes as fleet } from './fleet/routes';
import { routes as vessel } from './vessel/routes';

/**
 * Every screen. The shell builds its URLs, tabs and sidebar from these fields:
 *
 * name        its URL, /name
 * title       words, or (user) => words
 * icon        an Ionicons name that also has an -outline form
 * component   drawn with `vessel`, the one in scope (undefined for all vessels). It may be made by `onDemand`
 * order       { manager, captain, crew, viewer }: its place in each one's menu, or (user) => that. Whoever is left out
 *             cannot open it. The first is the landing screen, and the first four are a phone's tabs.
 * openTo      (user) => false closes it to some of those
 * vessel      'one' or 'any' (which offers "All vessels") shows the switcher; or (user, params) => either
 * listed      false, or (user, holds) => false, keeps it out of the menu; `under` then names the item to highlight.
 *             `holds(table)` says whether the device has any such record.
 * atFoot      at the bottom of the sidebar
 * inHeader    also a button in a phone's header
 * useCount    a hook that gives its unread count
 * usePages    a hook that gives the pages to list under it in the sidebar: (params) => [{ label, params, selected }]
 * Background  a component that stays mounted for the roles that can open the screen
 */
export const ROUTES = [fleet, vessel, finance, compliance, crew, documents, admin, feed, account].flat();
