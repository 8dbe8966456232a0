import { useEffect, useState } from 'react';

export function useIsFirstFrameDrawn(): boolean {
  const [isDrawn, setIsDrawn] = useState(false);

  useEffect(() => {
    const frameId = requestAnimationFrame(() => setIsDrawn(true));
    return () => cancelAnimationFrame(frameId);
  }, []);

  return isDrawn;
}
