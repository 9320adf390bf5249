import {
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  type TextProps,
} from 'react-native';
import { transformProps } from './transformProps';

type ScalableProps = Pick<
  TextProps,
  'style' | 'allowFontScaling' | 'maxFontSizeMultiplier'
>;

function scaleTextProps<Props extends ScalableProps>(
  props: Props,
  fontScale: number,
): Props {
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
  transformProps(Text, props => scaleTextProps(props, fontScale));
  transformProps(TextInput, props => scaleTextProps(props, fontScale));
  document.body.style.setProperty('--font-scale', String(fontScale));

  const reportFontScale = () => {
    Dimensions.get('window').fontScale = fontScale;
  };
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);
}
