import { createContext, use } from 'react';

export interface ScreenSize {
  width: number;
  height: number;
}

const SHORT_SCREEN_HEIGHT = 640;

/** The size of the app's root view, which can be smaller than the window. */
export const ScreenSizeContext = createContext<ScreenSize>({ width: 0, height: 0 });

export function useScreenSize(): ScreenSize & { isShort: boolean } {
  const size = use(ScreenSizeContext);
  return { ...size, isShort: size.height < SHORT_SCREEN_HEIGHT };
}
