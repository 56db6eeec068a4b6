import {useIsFocused} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {AppText} from '@/components/ui/AppText';
import {Button} from '@/components/ui/Buttons';
import {Printer} from '@/components/ui/icons';
import {Segments} from '@/components/ui/Toggles';
import {useOrganization} from '@/data/sessionHooks';
import {openPrintDialog, PrintOut} from '@/device/PrintOut';
import {choicesOf, counted} from '@/format/words';
import {type PaperName, PAPERS, usualPaper} from '@/screens/labels/papers';
import {type MachineLink, PosterFace} from './PosterFace';

const PAPER_CHOICES = choicesOf(Object.keys(PAPERS) as PaperName[]);
const PIXELS_A_MM = 96 / 25.4;

export function PrintPosters({posters}: {posters: MachineLink[]}): ReactElement {
  const [paperName, setPaperName] = useState(usualPaper(useOrganization().currency));
  const focused = useIsFocused();
  if (!openPrintDialog) {
    return (
      <AppText kind="small" quiet centred>
        To print, open the web app in a browser.
      </AppText>
    );
  }
  const {width, height} = PAPERS[paperName];
  return (
    <>
      <Segments<PaperName>
        label="Paper"
        choices={PAPER_CHOICES}
        value={paperName}
        onChange={setPaperName}
      />
      <Button
        large
        icon={Printer}
        label={`Print ${counted(posters.length, 'poster')}`}
        onPress={openPrintDialog}
      />
      {focused && (
        <PrintOut
          widthMm={width}
          heightMm={height}
          pages={posters.map(poster => (
            <PosterFace {...poster} width={width * PIXELS_A_MM} />
          ))}
        />
      )}
    </>
  );
}
