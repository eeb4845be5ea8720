/** An angle as a sign and non-negative degrees, minutes and seconds. */
interface DmsAngle {
  isNegative: boolean;
  degrees: number;
  minutes: number;
  seconds: number;
}

const CENTISECONDS_PER_MINUTE = 6_000;
const CENTISECONDS_PER_DEGREE = 360_000;

/** Rounds to 0.01″ before splitting, so that 59.999″ carries over instead of becoming 60.00″. */
export function convertToDms(angleDeg: number): DmsAngle {
  const centiseconds = Math.round(Math.abs(angleDeg) * CENTISECONDS_PER_DEGREE);
  return {
    isNegative: angleDeg < 0 && centiseconds > 0,
    degrees: Math.floor(centiseconds / CENTISECONDS_PER_DEGREE),
    minutes: Math.floor((centiseconds % CENTISECONDS_PER_DEGREE) / CENTISECONDS_PER_MINUTE),
    seconds: (centiseconds % CENTISECONDS_PER_MINUTE) / 100,
  };
}

export function convertFromDms({ isNegative, degrees, minutes, seconds }: DmsAngle): number {
  const magnitudeDeg = degrees + (minutes * 60 + seconds) / 3600;
  return isNegative && magnitudeDeg > 0 ? -magnitudeDeg : magnitudeDeg;
}
