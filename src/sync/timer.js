/** One pending call at a time: starting it again replaces the last. */
export function createTimer() {
  let handle;
  const stop = () => {
    clearTimeout(handle);
    handle = undefined;
  };
  return {
    stop,
    isRunning: () => handle !== undefined,
    start(delay, work) {
      stop();
      handle = setTimeout(() => {
        handle = undefined;
        work();
      }, delay);
    },
  };
}
