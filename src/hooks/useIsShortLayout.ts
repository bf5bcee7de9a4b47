import { useWindowDimensions } from 'react-native';

const MIN_HEIGHT_AT_NORMAL_TEXT = 720;

/** True when a small phone or large text pushes a screen's main controls below the fold. */
export function useIsShortLayout(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_HEIGHT_AT_NORMAL_TEXT;
}
