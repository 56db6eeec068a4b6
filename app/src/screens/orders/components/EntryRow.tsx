import type {ReactElement, ReactNode} from 'react';
import {GlyphButton} from '../../../components/ui/Buttons';
import {Column, Row} from '../../../components/ui/Flex';
import {Pencil} from '../../../components/ui/glyphs';
import {TwoStepButton} from '../../../components/ui/TwoStepButton';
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

export function DeleteEntry({
  what,
  onDelete,
}: {
  what: string;
  onDelete(): Promise<void>;
}): ReactElement {
  const {run} = useAttempt();
  return (
    <TwoStepButton
      label={`Delete this ${what}`}
      sureLabel="Yes, delete it"
      onSure={() => run(`The ${what} was not deleted`, onDelete)}
    />
  );
}
