import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Column, Row, useWide} from '@/components/ui/Flex';
import {AppText} from '@/components/ui/AppText';
import {colors} from '@/theme/tokens';

interface HeroWordsProps {
  eyebrow?: string;
  title: ReactNode;
  message: string;
  /** The buttons. */
  children: ReactNode;
}

export function HeroWords({eyebrow, title, message, children}: HeroWordsProps): ReactElement {
  const wide = useWide();
  return (
    <Column gap="lg" style={wide && styles.across}>
      <Column gap="xs" fill={wide}>
        {eyebrow && (
          <AppText kind="strong" color={colors.white}>
            {eyebrow}
          </AppText>
        )}
        {typeof title === 'string' ? (
          <AppText kind="bar" color={colors.white} numberOfLines={3}>
            {title}
          </AppText>
        ) : (
          title
        )}
        <AppText kind="small" color={colors.white}>
          {message}
        </AppText>
      </Column>
      <Row wrap>{children}</Row>
    </Column>
  );
}

const styles = StyleSheet.create({across: {flexDirection: 'row', alignItems: 'center'}});
