/** A term's place in one of a document's labels: its title, a phrase by which people look for it, a keyword. */
export interface LabelPosting {
  label: number;
  /** The term's part of the label's weight, from 0 to 1. */
  share: number;
  /** The label has an everyday word for the term, and not the term itself. */
  indirect: boolean;
}

export interface Posting {
  doc: number;
  /** How much the document is about the term, from 0 to 1. */
  impact: number;
  /** A bit for each window of the text that has the term. */
  windows: number;
  labels: LabelPosting[];
}

/** A term's postings in columns, by ascending document. Those of row `n` have the labels from `labelStarts[n]` on. */
export interface PostingList {
  /** False where the builder kept only the strongest postings. */
  complete: boolean;
  docs: Int32Array;
  impacts: Float32Array;
  windows: Int32Array;
  labelStarts: Int32Array;
  /** Pairs: a label's index times two, plus one if indirect; its share in `SHARE_STEPS`. */
  labels: number[];
}

const IMPACT_STEPS = 31;
export const SHARE_STEPS = 63;

/** Variable-length integers, column after column, since like values side by side compress best. */
export function encodePostings(postings: readonly Posting[], complete: boolean): Uint8Array {
  const bytes: number[] = [];
  const write = (value: number) => {
    for (; value > 127; value >>>= 7) bytes.push((value & 127) | 128);
    bytes.push(value);
  };
  write(postings.length * 2 + Number(complete));
  postings.forEach(({ doc }, at) => write(doc - (postings[at - 1]?.doc ?? 0)));
  for (const { impact, labels } of postings)
    write(Math.ceil(impact * IMPACT_STEPS) * 2 + Number(labels.length > 0));
  for (const { windows } of postings) write(windows);
  for (const { labels } of postings) {
    if (labels.length) write(labels.length);
    for (const { label, share, indirect } of labels) {
      write(label * 2 + Number(indirect));
      write(Math.round(share * SHARE_STEPS));
    }
  }
  return Uint8Array.from(bytes);
}

export function decodePostings(bytes: Uint8Array): PostingList {
  let offset = 0;
  const read = () => {
    let value = 0;
    for (let shift = 0; ; shift += 7) {
      const byte = bytes[offset++] ?? 0;
      value |= (byte & 127) << shift;
      if (byte < 128) return value;
    }
  };
  const header = read();
  const count = header >> 1;
  const docs = new Int32Array(count);
  const impacts = new Float32Array(count);
  const windows = new Int32Array(count);
  const labelStarts = new Int32Array(count + 1);
  const labels: number[] = [];

  for (let row = 0, doc = 0; row < count; row++) docs[row] = doc += read();
  for (let row = 0; row < count; row++) {
    const value = read();
    impacts[row] = (value >> 1) / IMPACT_STEPS;
    labelStarts[row + 1] = value & 1;
  }
  for (let row = 0; row < count; row++) windows[row] = read();
  for (let row = 0; row < count; row++) {
    for (let left = labelStarts[row + 1] ? read() * 2 : 0; left > 0; left--) labels.push(read());
    labelStarts[row + 1] = labels.length;
  }
  return { complete: (header & 1) === 1, docs, impacts, windows, labelStarts, labels };
}

/** The document's row in the list, or -1. */
export function rowOf({ docs }: PostingList, doc: number): number {
  let [low, high] = [0, docs.length - 1];
  while (low <= high) {
    const middle = (low + high) >> 1;
    const found = docs[middle] ?? 0;
    if (found === doc) return middle;
    if (found < doc) low = middle + 1;
    else high = middle - 1;
  }
  return -1;
}
