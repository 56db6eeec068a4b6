import {type AssetWarning, warningInput} from '@mmt/domain';
import {type ReactElement, useRef, useState} from 'react';
import {ConfirmAction} from '@/components/plant/ConfirmAction';
import {FormText} from '@/components/plant/FormFields';
import {FormSheet} from '@/components/plant/FormFrames';
import {NO_LOCK} from '@/components/plant/machine/MachineWarning';
import {useForm} from '@/components/plant/useForm';
import {AppText, Caption} from '@/components/ui/AppText';
import {Button} from '@/components/ui/Buttons';
import {LoadState} from '@/components/ui/EmptyView';
import {Column} from '@/components/ui/Flex';
import {QuickAnswers} from '@/components/ui/QuickAnswers';
import {Sheet} from '@/components/ui/Sheet';
import {usePastWarnings, useWarning} from '@/data/assetHooks';
import {whenText} from '@/format/dates';
import {capitalized} from '@/format/words';

const COMMON_WARNINGS = ['Do not start', 'Guards are off', 'Locked out', 'Run slowly only'];

interface WarningSheetProps {
  assetId: string;
  onClose(): void;
}

export function SetWarningSheet({assetId, onClose}: WarningSheetProps): ReactElement {
  const {warning, set} = useWarning(assetId);
  const seen = useRef(warning);
  const form = useForm({
    initial: {text: warning?.text ?? ''},
    schema: warningInput,
    // A refusal quotes the newer warning, which has then been seen and can be replaced.
    onSubmit: ({text}) => set(text, seen.current).finally(() => (seen.current = warning)),
    onDone: onClose,
    failedTitle: 'The warning was not set',
  });
  const add = (words: string): void =>
    form.set('text', [form.values.text.replace(/[.\s]+$/, ''), words].filter(Boolean).join('. '));
  return (
    <FormSheet
      title="Warn everyone who scans it"
      form={form}
      submitLabel="Set warning"
      onClose={onClose}
    >
      <QuickAnswers
        answers={COMMON_WARNINGS}
        onChoose={words => form.values.text.includes(words) || add(words)}
      />
      <FormText form={form} name="text" label="Warning" required multiline hint={NO_LOCK} />
    </FormSheet>
  );
}

export function ClearWarningSheet({assetId, onClose}: WarningSheetProps): ReactElement | null {
  const {warning, clear} = useWarning(assetId);
  const [seen] = useState<AssetWarning | null>(warning);
  return (
    seen && (
      <ConfirmAction
        title="Clear the warning?"
        message={`${seen.byName} wrote “${seen.text}”. Clear it only if that is no longer true.`}
        label="Clear warning"
        call={() => clear(seen)}
        onClose={onClose}
      />
    )
  );
}

export function PastWarningsSheet({assetId, onClose}: WarningSheetProps): ReactElement {
  const {events, ...fetching} = usePastWarnings(assetId);
  return (
    <Sheet title="Past warnings" onClose={onClose}>
      {events?.map(({kind, text, byName, at}, place) => (
        <Column key={place} gap="none">
          <AppText quiet={kind === 'cleared'}>{text}</AppText>
          <Caption>
            {capitalized(kind)} by {byName}, {whenText(at)}
          </Caption>
        </Column>
      ))}
      {events?.length === 0 && (
        <AppText quiet centred>
          This machine has never had a warning.
        </AppText>
      )}
      <LoadState {...fetching} />
      <Button look="grey" label="Done" onPress={onClose} />
    </Sheet>
  );
}
