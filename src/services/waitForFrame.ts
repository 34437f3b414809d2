/** Resolves after the next frame, so that pending UI changes are drawn before heavy work. */
export function waitForFrame(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, 0)));
}
