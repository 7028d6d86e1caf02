/** Returns a function that appends a counter to a repeated path. It ignores case, as Windows and macOS do. */
export function createPathAllocator(): (path: string) => string {
  const useCounts = new Map<string, number>();
  return (path) => {
    const useCount = (useCounts.get(path.toLowerCase()) ?? 0) + 1;
    useCounts.set(path.toLowerCase(), useCount);
    return useCount === 1 ? path : `${path} (${useCount})`;
  };
}
