import {useIsFocused} from '@react-navigation/native';
import {type ReactElement, type ReactNode, useState} from 'react';
import {Hint} from '@/components/ui/AppText';
import {Button} from '@/components/ui/Buttons';
import {Printer} from '@/components/ui/icons';
import {Segments} from '@/components/ui/Toggles';
import {useOrganization} from '@/data/sessionHooks';
import {openPrintDialog, PrintOut} from '@/device/PrintOut';
import {choicesOf} from '@/format/words';
import {type Paper, type PaperName, PAPERS, usualPaper} from './papers';

const PAPER_CHOICES = choicesOf(Object.keys(PAPERS) as PaperName[]);

interface PrintControlsProps {
  label: string;
  hintFor?(paper: Paper): string;
  /** What the printer gets. Nothing of it shows on the screen. */
  pagesOn(paper: Paper): ReactNode[];
  /** Takes the place of printing. */
  onPress?(): void;
}

/** The choice of paper and the Print button, for labels and posters. */
export function PrintControls({
  label,
  hintFor,
  pagesOn,
  onPress,
}: PrintControlsProps): ReactElement {
  const [paperName, setPaperName] = useState(usualPaper(useOrganization().currency));
  const focused = useIsFocused();
  if (!openPrintDialog) {
    return <Hint centred>To print, open the web app in a browser.</Hint>;
  }
  const paper = PAPERS[paperName];
  return (
    <>
      <Segments<PaperName>
        label="Paper"
        hint={hintFor?.(paper)}
        choices={PAPER_CHOICES}
        value={paperName}
        onChange={setPaperName}
      />
      <Button large icon={Printer} label={label} onPress={onPress ?? openPrintDialog} />
      {focused && <PrintOut widthMm={paper.width} heightMm={paper.height} pages={pagesOn(paper)} />}
    </>
  );
}
