import type { ReactNode, Ref } from 'react';
import {
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  type TextProps,
} from 'react-native';

/** react-native-web builds Text and TextInput with `forwardRef`. */
interface ForwardRefComponent {
  render(props: TextProps, ref: Ref<unknown>): ReactNode;
}

function scaleTextProps(props: TextProps, fontScale: number): TextProps {
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style);
  const maxScale =
    props.allowFontScaling === false ? 1 : props.maxFontSizeMultiplier;
  const scale = Math.min(fontScale, maxScale || Infinity);
  const scaledStyle = {
    ...(fontSize && { fontSize: fontSize * scale }),
    ...(lineHeight && { lineHeight: lineHeight * scale }),
  };
  return { ...props, style: [props.style, scaledStyle] };
}

/** Simulates the system's font size setting, which react-native-web lacks. */
export function applyFontScale(fontScale: number) {
  const components = [Text, TextInput] as unknown as ForwardRefComponent[];
  for (const component of components) {
    const { render } = component;
    component.render = (props, ref) =>
      render(scaleTextProps(props, fontScale), ref);
  }

  const reportFontScale = () => {
    Dimensions.get('window').fontScale = fontScale;
  };
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);
}
