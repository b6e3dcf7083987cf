import { useState } from 'react';

/** `value`, or for as long as `isHeld` what it was just before. */
export function useHeld<T extends object>(value: T, isHeld: boolean): T {
  const [held, setHeld] = useState(value);
  if (!isHeld && held !== value) setHeld(value);
  return isHeld ? held : value;
}
