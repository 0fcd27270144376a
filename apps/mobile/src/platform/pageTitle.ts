/** A phone has no tab to name; see the web twin. */
export const setPageTitle = (_title: string): void => undefined;
