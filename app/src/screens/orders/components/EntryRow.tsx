import {type ReactElement, type ReactNode, useState} from 'react';
import {Button, GlyphButton} from '../../../components/ui/Buttons';
import {Column, Row} from '../../../components/ui/Flex';
import {Pencil, Trash} from '../../../components/ui/glyphs';
import {Txt} from '../../../components/ui/Txt';
import {useAttempt} from '../../../data/useAttempt';
import {colors} from '../../../theme/tokens';

interface EntryRowProps {
  title: string;
  detail: string;
  cost: string;
  /** Given while this person may change it. */
  onEdit?(): void;
  children?: ReactNode;
}

/** A work log or a part on an order. */
export function EntryRow({title, detail, cost, onEdit, children}: EntryRowProps): ReactElement {
  return (
    <Row>
      <Column gap="none" fill>
        <Txt>{title}</Txt>
        <Txt kind="meta" quiet>
          {detail}
        </Txt>
        {children}
      </Column>
      <Txt kind="strong">{cost}</Txt>
      {onEdit && (
        <GlyphButton
          bare
          label={`Edit ${title}`}
          glyph={Pencil}
          color={colors.primary}
          onPress={onEdit}
        />
      )}
    </Row>
  );
}

/** Deletes on the second press. */
export function DeleteEntry({
  what,
  onDelete,
}: {
  what: string;
  onDelete(): Promise<void>;
}): ReactElement {
  const [sure, setSure] = useState(false);
  const {run} = useAttempt();
  return (
    <Button
      look={sure ? 'danger' : 'caution'}
      glyph={Trash}
      label={sure ? 'Yes, delete it' : `Delete this ${what}`}
      onPress={() => (sure ? run(`The ${what} was not deleted`, onDelete) : setSure(true))}
    />
  );
}
