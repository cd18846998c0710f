/** Ten full-size photos decoded at once would exhaust a phone's memory. */
const AT_ONCE = 2;

/** Runs uploads in turn, each as soon as any other ends, so that one long video holds up no photo. */
export function createUploadQueue() {
  const waiting: (() => Promise<void>)[] = [];
  let running = 0;

  async function work() {
    running += 1;
    for (let upload = waiting.shift(); upload; upload = waiting.shift()) await upload();
    running -= 1;
  }

  /** `upload` must not reject. */
  return (upload: () => Promise<void>) => {
    waiting.push(upload);
    if (running < AT_ONCE) void work();
  };
}
