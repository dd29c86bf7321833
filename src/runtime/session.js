import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { HOUR } from '@/domain/dates';
import { NotSignedIn } from '@/domain/faults';
import { Refusal, refuseIf } from '@/domain/refusal';
import { normaliseFleetCode, signInAddress } from '@/domain/usernames';
import { APP_VERSION } from '@/domain/versions';
import { keepErrorsIn, noteError } from '@/src/diagnostics';
import { storedValues } from '@/src/offline/storedValues';
import { openRuntime } from './runtime';
import { watchSession } from './sessionWatch';
import { wipeCacheOf } from './sharedSync';

const ENDED =
  'You were signed out because your password or access has changed. Your unsent work is kept on this device.';
const DEACTIVATED = 'This account has been deactivated. Ask your captain or manager.';

/**
 * Who is using the device. The app opens from the profile stored here and never waits for Auth,
 * which on a poor link may take a minute or lose its user.
 */
export function createSession({ device, backend, mediaStoreFor, fleetCode }) {
  const stored = storedValues(device.openStorage('middlewatch'));
  const state = createStore(() => ({ state: 'opening', fleetCode, needsPassword: false, leftWaiting: [] }));
  const inOrder = pLimit(1);
  const running = () => state.getState().runtime;
  let tabs;
  let auth;
  let renewing = false;

  function compareWithAuth() {
    const userId = running()?.user().id;
    state.setState({ needsPassword: Boolean(userId && auth && auth.userId !== userId) });
  }

  const onEnded = (user) =>
    inOrder(async () => {
      const { profile, changingPassword } = (await stored.read('session')) ?? {};
      const isCurrent = profile?.id === user.id && !(profile.signInsFrom > (user.signInsFrom ?? 0));
      if (!isCurrent) return;
      // A change of password ends this session too, but the device that makes it only has to sign in again.
      if (Math.abs(device.now() - changingPassword) < HOUR) state.setState({ needsPassword: !renewing });
      else await leave(ENDED);
    });

  const noteInSession = async (fields) =>
    stored.write({ session: { ...(await stored.read('session')), ...fields } });

  async function start(profile) {
    let known = profile;
    const remote = watchSession(backend.remoteFor(profile), { backend, device, user: () => known, onEnded });
    const runtime = await openRuntime({ device, profile, remote, mediaStore: mediaStoreFor(remote) });
    const follow = () => {
      if (runtime !== running() || runtime.user().syncedAt === known.syncedAt) return;
      known = runtime.user();
      const update = known.active ? () => noteInSession({ profile: known }) : () => leave(DEACTIVATED);
      inOrder(() => runtime === running() && update()).catch(noteError);
    };
    runtime.signal.subscribe(follow);
    state.setState({ state: 'signedIn', runtime, notice: undefined });
    compareWithAuth();
    follow();
  }

  async function stop() {
    const runtime = running();
    if (runtime) state.setState({ state: 'opening', runtime: undefined, needsPassword: false });
    await runtime?.close();
  }

  /** Makes this tab match the stored session, and finishes a sign-out that was cut short. */
  async function align() {
    const { profile, leaving, notice } = (await stored.read('session')) ?? {};
    const fleet = await stored.read('fleet');
    // The unsent work of those who have signed out, by user.
    const waiting = (await stored.read('waiting')) ?? {};
    if (fleet) state.setState({ fleetCode: fleet.fleetCode });
    if (running()?.user().id !== profile?.id) await stop();
    if (leaving) {
      const count = await wipeCacheOf(leaving, device);
      waiting[leaving.id] = count ? { name: leaving.displayName ?? 'Someone', count } : undefined;
      // Not awaited: on a silent link Auth may still be starting.
      if (!profile) backend.auth.signOut();
      await stored.write({ session: { profile, notice }, waiting });
    }
    state.setState({ leftWaiting: Object.values({ ...waiting, [profile?.id]: undefined }).filter(Boolean) });
    if (!profile) state.setState({ state: 'signedOut', notice, codeStep: await stored.read('codeStep') });
    else if (running()) compareWithAuth();
    else await start(profile);
  }

  async function change(session) {
    const user = running()?.user();
    const leaving =
      user && user.id !== session.profile?.id ? { id: user.id, displayName: user.displayName } : undefined;
    await stored.write({ session: { ...session, leaving }, codeStep: null });
    tabs.post({ type: 'session' });
    await align();
  }

  const leave = (notice) => change({ notice });
  const reopen = () =>
    inOrder(align).catch((error) => {
      noteError(error);
      if (!running()) state.setState({ state: 'unreadable' });
    });

  async function enter() {
    const wasRunning = Boolean(running());
    const { user } = await backend.call('checkIn', { version: APP_VERSION });
    if (!user.active) {
      await backend.auth.signOut();
      if (running()?.user().id === user.id) await inOrder(() => leave(DEACTIVATED));
      throw new Refusal(DEACTIVATED);
    }
    await inOrder(() => change({ profile: user }));
    if (wasRunning) running()?.tryLink();
  }

  async function findOrganisation(typedCode) {
    const code = normaliseFleetCode(typedCode ?? '');
    refuseIf(!code && 'Enter the fleet code.');
    const known = await stored.read('fleet');
    if (known && normaliseFleetCode(known.fleetCode) === code) return known.orgId;
    const fleet = await backend.call('findFleet', { fleetCode: code });
    await stored.write({ fleet });
    state.setState({ fleetCode: fleet.fleetCode });
    return fleet.orgId;
  }

  function onAuthChange(userId) {
    const regained = auth && userId && userId === running()?.user().id;
    auth = { userId };
    compareWithAuth();
    if (regained) running().tryLink();
  }

  return {
    state,
    actions: {
      async signIn({ fleetCode: typedCode, username, password }) {
        const orgId =
          running()?.user().orgId ?? (await findOrganisation(typedCode || state.getState().fleetCode));
        const attempt = () => backend.auth.signIn(signInAddress(username, orgId), password).then(enter);
        // Tabs share Auth's stored user. One whose session has just ended can overwrite this sign-in, once.
        await attempt().catch((error) => (error instanceof NotSignedIn ? attempt() : Promise.reject(error)));
      },
      async signInWithToken(token) {
        await backend.auth.signInWithToken(token);
        await enter();
      },
      async whileChangingPassword(work) {
        await inOrder(() => noteInSession({ changingPassword: device.now() }));
        renewing = true;
        await work().finally(() => (renewing = false));
      },
      /** Where someone is in setting up a fleet or resetting a password, so that a reload carries on from there. */
      keepCodeStep(codeStep) {
        state.setState({ codeStep });
        return stored.write({ codeStep: codeStep ?? null }).catch(noteError);
      },
      signOut: () => inOrder(() => leave()),
      reopen,
      setFleetCode: (code) => state.setState({ fleetCode: code }),
      call: backend.call,
    },

    /** Opens the stored session, and gives the function that closes it. */
    open() {
      keepErrorsIn(stored).catch(noteError);
      tabs = device.openTabs('middlewatch', reopen);
      const stopWatching = backend.auth.watch(onAuthChange);
      reopen();
      return () => {
        stopWatching();
        tabs.close();
        inOrder(stop);
      };
    },
  };
}
