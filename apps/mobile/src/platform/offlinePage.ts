/** A phone has its code installed already; see the web twin. */
export const keepPageOffline = (): void => undefined;
