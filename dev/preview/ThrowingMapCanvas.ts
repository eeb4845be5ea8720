/** A map that throws while rendering, which brings up the recovery screen. */
export function ThrowingMapCanvas(): never {
  throw new Error('ThrowingMapCanvas failed to render.');
}
