import {
  TextInput,
  type TextInputProps,
  type TextInputSubmitEditingEvent,
} from 'react-native';
import { transformProps } from './transformProps';

function addSubmitBehavior(props: TextInputProps): TextInputProps {
  if (props.submitBehavior === 'blurAndSubmit') {
    return { ...props, blurOnSubmit: true };
  }
  if (props.submitBehavior !== 'submit') {
    return props;
  }
  return {
    ...props,
    onKeyPress(event) {
      props.onKeyPress?.(event);
      const { key, isComposing, target } =
        event.nativeEvent as unknown as KeyboardEvent;
      if (key === 'Enter' && !isComposing) {
        // This also stops react-native-web from submitting and blurring.
        event.preventDefault();
        props.onSubmitEditing?.({
          nativeEvent: { text: (target as HTMLInputElement).value },
        } as TextInputSubmitEditingEvent);
      }
    },
  };
}

/** react-native-web ignores the `submitBehavior` prop. */
export function supportSubmitBehavior() {
  transformProps(TextInput, addSubmitBehavior);
}
