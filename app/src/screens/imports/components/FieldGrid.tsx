import {Children, type ReactElement, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Column, Row, useWide} from '@/components/ui/Flex';
import {textWidth} from '@/theme/tokens';

/** Fields side by side where there is room. */
export function FieldGrid({children}: {children: ReactNode}): ReactElement {
  if (!useWide()) {
    return <Column>{children}</Column>;
  }
  return (
    <Row wrap top gap="md">
      {Children.map(children, child => child && <Column style={styles.cell}>{child}</Column>)}
    </Row>
  );
}

const styles = StyleSheet.create({cell: {width: textWidth(260)}});
