export function roundToPlaces(value: number, places: number): number {
  const scale = 10 ** places;
  return Math.round(value * scale) / scale;
}

export function roundToStep(value: number, step: number): number {
  return Math.round(value / step) * step;
}
