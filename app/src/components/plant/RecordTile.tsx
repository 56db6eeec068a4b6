import type {ReactElement, ReactNode} from 'react';
import {colors} from '@/theme/tokens';
import {Column, Row} from '@/components/ui/Flex';
import {GlassTouchable} from '@/components/ui/Glass';
import {AppText} from '@/components/ui/AppText';

interface NamedProps {
  name: string;
  detail?: string | null;
}

/** A record's name over one quiet line, as in a table's first cell. */
export function RecordName({name, detail}: NamedProps): ReactElement {
  return (
    <Column gap="none">
      <AppText numberOfLines={2}>{name}</AppText>
      {detail ? (
        <AppText kind="meta" color={colors.label} numberOfLines={2}>
          {detail}
        </AppText>
      ) : null}
    </Column>
  );
}

interface RecordTileProps extends NamedProps {
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress(): void;
  testID: string;
  /** More lines under the name. */
  children?: ReactNode;
}

/** An asset, plan, part or person in a list on a narrow screen. */
export function RecordTile({
  name,
  detail,
  leading,
  trailing,
  children,
  ...tap
}: RecordTileProps): ReactElement {
  return (
    <GlassTouchable {...tap}>
      <Row gap="md">
        {leading}
        <Column fill>
          <RecordName name={name} detail={detail} />
        </Column>
        {trailing}
      </Row>
      {children}
    </GlassTouchable>
  );
}
