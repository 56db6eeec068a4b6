// What `react-native` stands for in the web build: react-native-web, with less work for the most used.
// Its View and Text each run a dozen hooks for touches, layout and refs, which few of ours ask for.
import {createContext, type ReactElement, use} from 'react';
import * as web from 'react-native-web';
import {createStyles, styleAttributes} from './styles';

export * from 'react-native-web';

export const StyleSheet = {...web.StyleSheet, create: createStyles};

const InText = createContext(false);

const isEmpty = (props: object): boolean => Object.keys(props).length === 0;

export function View(props: web.ViewProps): ReactElement {
  const {style, children, 'aria-hidden': hidden, ...rest} = props;
  return use(InText) || !isEmpty(rest) ? (
    <web.View {...props} />
  ) : (
    <div aria-hidden={hidden || undefined} {...styleAttributes('view', style)}>
      {children}
    </div>
  );
}

export function Text({allowFontScaling: _, ...props}: web.TextProps): ReactElement {
  const {style, children, numberOfLines = 0, ...rest} = props;
  const onlyWords = [children].flat().every(child => typeof child !== 'object');
  if (use(InText) || !isEmpty(rest) || !onlyWords) {
    return (
      <InText value>
        <web.Text {...props} />
      </InText>
    );
  }
  const clamp = numberOfLines > 1 && {WebkitLineClamp: numberOfLines};
  const base = clamp ? 'text clamped' : numberOfLines ? 'text one-line' : 'text';
  return (
    <div dir="auto" {...styleAttributes(base, [clamp, style])}>
      {children}
    </div>
  );
}
