export const useUnreadSignals = (): number => 0;
export const SignalsRow = (): null => null;
