import { create } from 'zustand';

const useAnswer = create(() => ({ mayBeErased: false }));

/**
 * Unless it grants this, a browser erases a site's storage, unsent work included, when it is short of space.
 * Safari also does so after seven days without a visit. An installed app is spared.
 */
export async function askToKeepStorage() {
  const granted = await navigator.storage?.persist?.();
  useAnswer.setState({ mayBeErased: !granted && !matchMedia('(display-mode: standalone)').matches });
}

export const useMayBeErased = () => useAnswer((answer) => answer.mayBeErased);
