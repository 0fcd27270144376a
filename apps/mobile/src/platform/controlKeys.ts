/** A phone works its controls from a hardware keyboard by itself. */
export function listenForControlKeys(): void {}
