// A tap often changes what lies under the finger, so the second half of a double tap would press
// something that the player has not seen yet.
import type { GestureResponderEvent } from "react-native";

export const SECOND_TAP = { ms: 400, distance: 24 };

let last: { x: number; y: number; time: number; action?: string } | undefined;

/**
 * Whether a press counts. One that follows another at once and at the same place does not, unless
 * both name the same repeatable `action`.
 */
export function admitPress(event: GestureResponderEvent | undefined, action?: string): boolean {
  // Keyboards and screen readers press a control, not a place.
  if (!event?.nativeEvent?.pageX) return true;
  const { pageX: x, pageY: y, timestamp } = event.nativeEvent;
  // The event's own time, since a long render can lie between the two handlers.
  const time = timestamp || event.timeStamp;
  const isStray =
    last !== undefined &&
    Math.abs(time - last.time) < SECOND_TAP.ms &&
    Math.hypot(x - last.x, y - last.y) < SECOND_TAP.distance &&
    (action === undefined || action !== last.action);
  if (!isStray) last = { x, y, time, action };
  return !isStray;
}
