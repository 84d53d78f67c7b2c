/**
 * Returns the names of the ordinary functions that `worklet` captures, directly or through other
 * worklets. Calling one on the UI thread crashes on a phone.
 */
export function findNonWorkletCaptures(worklet, visited = new Set()) {
  if (visited.has(worklet)) return [];
  visited.add(worklet);
  if (!worklet.__workletHash) return [worklet.name];
  return Object.values(worklet.__closure ?? [])
    .filter((captured) => typeof captured === "function")
    .flatMap((captured) => findNonWorkletCaptures(captured, visited));
}
