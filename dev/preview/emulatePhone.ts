import { BackHandler, TextInput } from 'react-native';
import { enableScreens } from 'react-native-screens';

import { emulateFontScale } from './emulateFontScale';

/** Closes the gaps between react-native-web and a phone. Call it before the first render. */
export function emulatePhone(fontScale: number): void {
  if (!(fontScale > 0)) throw new Error(`Invalid fontScale ${fontScale}; expected a number > 0`);

  // preview.css sets the safe-area insets and hides scrollbars and focus outlines.
  document.documentElement.classList.add('phone');

  // BottomSheetTextInput calls currentlyFocusedInput on blur; react-native-web has only the old name.
  const inputState: Partial<Record<keyof typeof TextInput.State, unknown>> = TextInput.State;
  inputState.currentlyFocusedInput ??= inputState.currentlyFocusedField;

  // BottomSheetTextInput identifies its node with this method in a browser, and warns without it.
  for (const { prototype } of [HTMLInputElement, HTMLTextAreaElement]) {
    Object.assign(prototype, {
      getScrollableNode(this: HTMLElement) {
        return this;
      },
    });
  }

  // A browser scrolls even a clipping view to reveal a focused input. A phone never does.
  document.addEventListener(
    'scroll',
    ({ target }) => {
      if (target instanceof HTMLDivElement && getComputedStyle(target).overflowY === 'hidden')
        target.scrollTop = 0;
    },
    { capture: true },
  );

  // As on iOS, there is no Back button. react-native-web would log an error for each listener.
  BackHandler.addEventListener = () => ({ remove: () => undefined });

  // A phone detaches inactive screens. By default a browser keeps their controls focusable.
  enableScreens();

  if (fontScale !== 1) emulateFontScale(fontScale);
}
