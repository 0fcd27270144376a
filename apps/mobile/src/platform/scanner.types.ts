export interface ScannerProps {
  /** Called for each code in sight, again and again. */
  onCode: (data: string) => void;
  /** The camera was refused, or could not start. */
  onFailure: () => void;
}
