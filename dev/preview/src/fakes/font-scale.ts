import { createContext, createElement, use, type ReactNode, type Ref } from 'react';
import {
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  type TextProps,
  type TextStyle,
} from 'react-native';

type ScalingProps = Pick<TextProps, 'allowFontScaling' | 'maxFontSizeMultiplier'>;

/** The object that `forwardRef` returns, which react-native-web's Text and TextInput are. */
interface ForwardRefComponent {
  render: (props: TextProps, ref: Ref<unknown>) => ReactNode;
}

/** Nested text inherits these props from its parent, as it does on a phone. */
const ParentScalingContext = createContext<ScalingProps>({});

/** Simulates the phone's text size setting. react-native-web ignores `ScalingProps`. */
export function installFakeFontScale(fontScale: number): void {
  const getDimensions = Dimensions.get.bind(Dimensions);
  // The object is updated in place, because change events and useWindowDimensions share it.
  Dimensions.get = (name) => Object.assign(getDimensions(name), { fontScale });
  Dimensions.addEventListener('change', ({ window }) => Object.assign(window, { fontScale }));

  for (const component of [Text, TextInput]) {
    addFontScaling(component as unknown as ForwardRefComponent, fontScale);
  }
}

function addFontScaling(component: ForwardRefComponent, fontScale: number): void {
  const { render } = component;
  component.render = function ScaledText(props, ref) {
    const parent = use(ParentScalingContext);
    const {
      allowFontScaling = parent.allowFontScaling ?? true,
      maxFontSizeMultiplier = parent.maxFontSizeMultiplier,
    } = props;
    const multiplier = allowFontScaling
      ? Math.min(fontScale, maxFontSizeMultiplier ?? Infinity)
      : 1;
    const style = [props.style, scaleFont(StyleSheet.flatten([props.style]), multiplier)];
    return createElement(
      ParentScalingContext,
      { value: { allowFontScaling, maxFontSizeMultiplier } },
      render({ ...props, style }, ref),
    );
  };
}

function scaleFont({ fontSize, lineHeight }: TextStyle, multiplier: number): TextStyle {
  return {
    fontSize: fontSize && fontSize * multiplier,
    lineHeight: lineHeight && lineHeight * multiplier,
  };
}
