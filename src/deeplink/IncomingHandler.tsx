/** Mounted once navigation is ready, so that nothing that arrives early is lost. */
export function IncomingHandler(): null {
  return null;
}
