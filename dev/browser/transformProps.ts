import type { ComponentType, ReactNode, Ref } from 'react';

/** Changes the props of a react-native-web component, which is a `forwardRef` object. */
export function transformProps<Props>(
  component: ComponentType<Props>,
  transform: (props: Props) => Props,
) {
  const forwardRefObject = component as unknown as {
    render: (props: Props, ref: Ref<unknown>) => ReactNode;
  };
  const { render } = forwardRefObject;
  forwardRefObject.render = (props, ref) => render(transform(props), ref);
}
