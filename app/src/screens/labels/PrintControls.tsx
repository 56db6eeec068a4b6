import type {Asset} from '@mmt/domain';
import {type ReactElement, useState} from 'react';
import {Button} from '@/components/ui/Buttons';
import {Printer} from '@/components/ui/icons';
import {showToast} from '@/components/ui/toasts';
import {Segments} from '@/components/ui/Toggles';
import {AppText} from '@/components/ui/AppText';
import {useOrganization} from '@/data/sessionHooks';
import {openPrintDialog} from '@/device/PrintOut';
import {choicesOf, counted} from '@/format/words';
import {inSheets, LABELS_A_SHEET, type PaperName, PAPERS, usualPaper} from './papers';
import {PrintedLabels} from './PrintedLabels';

const PAPER_CHOICES = choicesOf(Object.keys(PAPERS) as PaperName[]);

export function PrintControls({assets, large}: {assets: Asset[]; large?: boolean}): ReactElement {
  const [paperName, setPaperName] = useState(usualPaper(useOrganization().currency));
  if (!openPrintDialog) {
    return (
      <AppText kind="small" quiet centred>
        To print, open the web app in a browser.
      </AppText>
    );
  }

  const paper = PAPERS[paperName];
  const size = [paper.label.width, paper.label.height].map(mm => +mm.toFixed(1)).join(' × ');
  const amount = `${counted(assets.length, 'label')} on ${counted(inSheets(assets).length, 'sheet')}`;
  const remind = (): void => showToast({tone: 'info', title: 'Tick the machines to print first'});
  return (
    <>
      <Segments<PaperName>
        label="Paper"
        hint={large ? undefined : `${LABELS_A_SHEET} labels of ${size} mm. Print at 100% scale.`}
        choices={PAPER_CHOICES}
        value={paperName}
        onChange={setPaperName}
      />
      <Button
        large
        icon={Printer}
        label={large || assets.length === 0 ? 'Print' : `Print ${amount}`}
        onPress={assets.length > 0 ? openPrintDialog : remind}
      />
      <PrintedLabels assets={assets} paper={paper} large={large} />
    </>
  );
}
