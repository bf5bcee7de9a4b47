import { createContext, useContext, type ReactElement, type ReactNode, type Ref } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

const DEFAULT_FONT_SIZE = 14;

type ScalingProps = Pick<TextProps, 'allowFontScaling' | 'maxFontSizeMultiplier'>;

interface ForwardRefComponent {
  render(props: TextProps, ref: Ref<unknown>): ReactNode;
}

/** The scaling props of the enclosing `Text`, which nested text inherits on a phone. */
const ScalingContext = createContext<ScalingProps | null>(null);

function calculateMultiplier(fontScale: number, scaling: ScalingProps): number {
  if (scaling.allowFontScaling === false) return 1;
  // A maxFontSizeMultiplier of 0 means no limit.
  return Math.min(fontScale, scaling.maxFontSizeMultiplier || Infinity);
}

function scaleComponentText(component: ForwardRefComponent, fontScale: number): void {
  const renderUnscaled = component.render;

  component.render = function ScaledText(props, ref): ReactElement {
    const inherited = useContext(ScalingContext);
    const scaling: ScalingProps = {
      allowFontScaling: props.allowFontScaling ?? inherited?.allowFontScaling,
      maxFontSizeMultiplier: props.maxFontSizeMultiplier ?? inherited?.maxFontSizeMultiplier,
    };
    const multiplier = calculateMultiplier(fontScale, scaling);
    const { fontSize = inherited ? undefined : DEFAULT_FONT_SIZE, lineHeight } =
      StyleSheet.flatten(props.style) ?? {};
    const scaledStyle = {
      fontSize: fontSize && fontSize * multiplier,
      lineHeight: lineHeight && lineHeight * multiplier,
    };

    return (
      <ScalingContext value={scaling}>
        {renderUnscaled({ ...props, style: [props.style, scaledStyle] }, ref)}
      </ScalingContext>
    );
  };
}

/**
 * Applies the phone's text size setting. react-native-web fixes `fontScale` at 1 and has no option
 * for it, so this wraps `Dimensions.get` and the render functions of its two text components.
 */
export function emulateFontScale(fontScale: number): void {
  const getUnscaled = Dimensions.get;
  // Each resize creates new objects. Change listeners receive the same ones after this listener.
  Dimensions.get = (dimension) => Object.assign(getUnscaled(dimension), { fontScale });
  Dimensions.addEventListener('change', ({ window, screen }) => {
    window.fontScale = fontScale;
    screen.fontScale = fontScale;
  });

  scaleComponentText(Text as unknown as ForwardRefComponent, fontScale);
  scaleComponentText(TextInput as unknown as ForwardRefComponent, fontScale);
}
