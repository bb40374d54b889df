// A tap often changes what lies under the finger, so the second half of a double tap would press
// something that the player has not seen yet.
import type { GestureResponderEvent } from "react-native";

export const SECOND_TAP = { ms: 400, distance: 24 };

interface Tap {
  pageX: number;
  pageY: number;
  /** The event's own time, since a long render can lie between two handlers. */
  timestamp: number;
}

let last: (Tap & { action?: string }) | undefined;

function followsLast({ pageX, pageY, timestamp }: Tap): boolean {
  return (
    last !== undefined &&
    Math.abs(timestamp - last.timestamp) < SECOND_TAP.ms &&
    Math.hypot(pageX - last.pageX, pageY - last.pageY) < SECOND_TAP.distance
  );
}

/** Whether a tap is the second on a control that does not repeat, whatever it would land on. */
export function isStray(tap: Tap): boolean {
  return followsLast(tap) && last?.action === undefined;
}

/**
 * Whether a press counts. One that follows another at once and at the same place does not, unless
 * both name the same repeatable `action`.
 */
export function admitPress(event: GestureResponderEvent | undefined, action?: string): boolean {
  // Keyboards and screen readers press a control, not a place.
  if (!event?.nativeEvent?.pageX) return true;
  const { pageX, pageY, timestamp = event.timeStamp } = event.nativeEvent;
  const tap = { pageX, pageY, timestamp };
  if (followsLast(tap) && (action === undefined || action !== last?.action)) return false;
  last = { ...tap, action };
  return true;
}
