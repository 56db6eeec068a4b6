import type {ReactElement, ReactNode} from 'react';
import {IconButton} from '@/components/ui/Buttons';
import {Column, Row} from '@/components/ui/Flex';
import {Pencil} from '@/components/ui/icons';
import {TwoStepButton} from '@/components/ui/TwoStepButton';
import {AppText, Caption} from '@/components/ui/AppText';
import {useAsyncAction} from '@/data/useAsyncAction';
import {colors} from '@/theme/tokens';

interface EntryRowProps {
  title: string;
  detail: string;
  /** Left out for someone who may not see costs. */
  cost?: string;
  /** Given while this person may change it. */
  onEdit?(): void;
  children?: ReactNode;
}

/** A work log or a part on an order. */
export function EntryRow({title, detail, cost, onEdit, children}: EntryRowProps): ReactElement {
  return (
    <Row>
      <Column gap="none" fill>
        <AppText>{title}</AppText>
        <Caption>{detail}</Caption>
        {children}
      </Column>
      {cost ? <AppText kind="strong">{cost}</AppText> : null}
      {onEdit && (
        <IconButton
          bare
          label={`Edit ${title}`}
          icon={Pencil}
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
  const {run} = useAsyncAction();
  return (
    <TwoStepButton
      label={`Delete this ${what}`}
      sureLabel="Yes, delete it"
      onSure={() => run(`The ${what} was not deleted`, onDelete)}
    />
  );
}
