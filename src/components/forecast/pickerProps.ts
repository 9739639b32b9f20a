export interface PickerProps {
  valueMs: number;
  minMs: number;
  maxMs: number;
  /** The chosen departure in words, and the same for a screen reader. */
  label: string;
  spoken: string;
  /** Not every platform keeps to the limits, so the caller clamps. */
  onChange: (atMs: number) => void;
}
