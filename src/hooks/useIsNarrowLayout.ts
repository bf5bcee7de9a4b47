import { useWindowDimensions } from 'react-native';

const MIN_WIDTH_AT_NORMAL_TEXT = 290;

/** True when the text size leaves too little width for side-by-side content. */
export function useIsNarrowLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_WIDTH_AT_NORMAL_TEXT;
}
