/** Counts who needs something, and reports when the first arrives and when the last leaves. */
export function countHolders(onChange: (needed: boolean) => void): () => () => void {
  const holders = new Set<object>();
  return () => {
    const holder = {};
    if (holders.add(holder).size === 1) {
      onChange(true);
    }
    return () => {
      if (holders.delete(holder) && holders.size === 0) {
        onChange(false);
      }
    };
  };
}
