/**
 * Lets requests onto the link in order, while those under way weigh less than `room()` together.
 * Too many at once would all finish late, and one drop would lose them all.
 */
export function createGate(room) {
  const line = [];
  let inside = 0;

  function admit() {
    while (line.length && (!inside || inside + line[0].bytes <= room())) {
      inside += line[0].bytes;
      line.shift().enter();
    }
  }

  /** `request(share)` can ask what share of the bytes under way are its own. */
  return async function through(bytes, request) {
    await new Promise((enter) => {
      line.push({ bytes, enter });
      admit();
    });
    return request(() => bytes / inside).finally(() => {
      inside -= bytes;
      admit();
    });
  };
}
