declare module 'react-native-web' {
  import type {HTMLAttributes, ReactElement} from 'react';

  export * from 'react-native';

  export function unstable_createElement(
    tag: string,
    props: object,
  ): ReactElement<HTMLAttributes<HTMLElement>>;
}
