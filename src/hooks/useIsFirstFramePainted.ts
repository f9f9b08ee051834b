import { startTransition, useEffect, useState } from 'react';

/** False in a component's first frame, so that it can leave slower work to the next one. */
export function useIsFirstFramePainted(): boolean {
  const [isPainted, setIsPainted] = useState(false);
  useEffect(() => {
    // A transition renders after the frame that this callback precedes.
    const frameId = requestAnimationFrame(() => startTransition(() => setIsPainted(true)));
    return () => cancelAnimationFrame(frameId);
  }, []);
  return isPainted;
}
