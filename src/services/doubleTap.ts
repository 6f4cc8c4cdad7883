import type { GestureResponderEvent } from 'react-native';

const WITHIN = { ms: 400, points: 32 };

let last = { timestamp: -Infinity, pageX: 0, pageY: 0 };

/** Whether this tap came right after the one before, in the same spot. Call it once for every tap. */
export function isSecondTap({ nativeEvent: { timestamp, pageX, pageY } }: GestureResponderEvent): boolean {
  const second =
    timestamp - last.timestamp < WITHIN.ms && Math.hypot(pageX - last.pageX, pageY - last.pageY) < WITHIN.points;
  last = { timestamp, pageX, pageY };
  return second;
}
