/** Lets React render and handle touches before the caller blocks the JavaScript thread again. */
export function waitForFrame(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
}
