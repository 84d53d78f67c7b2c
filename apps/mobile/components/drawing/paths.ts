export function buildCirclePath(x: number, y: number, radius: number): string {
  "worklet";
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
}

export function buildRoundedRectPath(
  x: number,
  y: number,
  width: number,
  height: number,
  radius: number,
): string {
  const arc = `A${radius} ${radius} 0 0 1`;
  const right = x + width;
  const bottom = y + height;
  return `M${x + radius} ${y}H${right - radius}${arc} ${right} ${y + radius}V${bottom - radius}${arc} ${right - radius} ${bottom}H${x + radius}${arc} ${x} ${bottom - radius}V${y + radius}${arc} ${x + radius} ${y}Z`;
}

export function buildSparklePath(x: number, y: number, radius: number): string {
  const center = `Q${x} ${y}`;
  return `M${x} ${y - radius}${center} ${x + radius} ${y}${center} ${x} ${y + radius}${center} ${x - radius} ${y}${center} ${x} ${y - radius}Z`;
}
