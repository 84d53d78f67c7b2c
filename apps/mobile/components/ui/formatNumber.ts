/** Returns "1,022" for the integer 1022. Unlike `toLocaleString`, it loads no locale data. */
export function formatNumber(integer: number): string {
  return String(integer).replace(/\B(?=(\d{3})+$)/g, ",");
}
