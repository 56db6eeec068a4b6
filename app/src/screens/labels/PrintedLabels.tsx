import type {Asset} from '@mmt/domain';
import type {ReactElement} from 'react';
import {StyleSheet, Text, View} from 'react-native';
import {showToast} from '@/components/ui/toasts';
import {counted} from '@/format/words';
import {colors, fonts} from '@/theme/tokens';
import {inSheets, labelCorner, LABELS_A_SHEET, mm, type Paper} from './papers';
import {PrintControls} from './PrintControls';
import {TagCode} from './TagCode';

const LONG_NAME = 26;

/** The tag is never cut off, since it must be typed when its code is damaged. A long one shrinks. */
const tagSize = (tag: string): number => Math.max(4.5, Math.min(12, 62 / Math.sqrt(tag.length)));

/** As it is typed. Its spaces do not break, which would leave lines half empty. */
const printedTag = (tag: string): string => tag.replace(/\s+/g, '\u00a0').replace(/\p{Cc}/gu, '');

function Sticker({asset, paper, place}: {asset: Asset; paper: Paper; place: number}): ReactElement {
  const {left, top} = labelCorner(paper, place);
  const {width, height} = paper.label;
  const box = {left: mm(left), top: mm(top), width: mm(width), height: mm(height)};
  const small = asset.name.length > LONG_NAME;
  const fontSize = tagSize(asset.tag);
  return (
    <View style={[styles.sticker, box]}>
      <TagCode tag={asset.tag} size={mm(height - 1)} />
      <View style={styles.words}>
        <Text numberOfLines={small ? 3 : 2} style={[styles.name, small && styles.smallName]}>
          {asset.name}
        </Text>
        <Text style={[styles.tag, {fontSize, lineHeight: fontSize * 1.1}]}>
          {printedTag(asset.tag)}
        </Text>
        {asset.location ? (
          <Text numberOfLines={1} style={styles.location}>
            {asset.location}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

function Placard({asset}: {asset: Asset}): ReactElement {
  return (
    <View style={styles.placard}>
      <TagCode tag={asset.tag} size={mm(80)} />
      <Text style={[styles.name, styles.placardName]}>{asset.name}</Text>
      <Text style={[styles.tag, styles.placardTag]}>{printedTag(asset.tag)}</Text>
      <Text style={[styles.location, styles.placardLocation]}>{asset.location}</Text>
    </View>
  );
}

/** One large label to a page. */
export function PrintPlacard({asset}: {asset: Asset}): ReactElement {
  return <PrintControls label="Print" pagesOn={() => [<Placard asset={asset} />]} />;
}

function stickerHint({label}: Paper): string {
  const size = [label.width, label.height].map(length => +length.toFixed(1)).join(' × ');
  return `${LABELS_A_SHEET} labels of ${size} mm. Print at 100% scale.`;
}

export function PrintStickers({assets}: {assets: Asset[]}): ReactElement {
  const sheets = inSheets(assets);
  const amount = `${counted(assets.length, 'label')} on ${counted(sheets.length, 'sheet')}`;
  const remind = (): void => showToast({tone: 'info', title: 'Tick the machines to print first'});
  return (
    <PrintControls
      {...(assets.length > 0 ? {label: `Print ${amount}`} : {label: 'Print', onPress: remind})}
      hintFor={stickerHint}
      pagesOn={paper =>
        sheets.map(sheet =>
          sheet.map((asset, place) => (
            <Sticker key={asset.id} asset={asset} paper={paper} place={place} />
          )),
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  sticker: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: mm(2),
    overflow: 'hidden',
  },
  words: {flex: 1, gap: mm(0.6)},
  name: {fontFamily: fonts.black, fontSize: 13, lineHeight: 15, color: colors.black},
  smallName: {fontSize: 9, lineHeight: 11},
  tag: {fontFamily: fonts.bold, color: colors.black},
  location: {fontFamily: fonts.bold, fontSize: 9, lineHeight: 11, color: colors.black},
  placard: {
    alignItems: 'center',
    width: mm(100),
    marginTop: mm(20),
    marginHorizontal: 'auto',
    padding: mm(6),
    paddingTop: 0,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.fieldBorder,
  },
  placardName: {maxWidth: '100%', fontSize: 30, lineHeight: 36, textAlign: 'center'},
  placardLocation: {maxWidth: '100%', fontSize: 16, lineHeight: 24, textAlign: 'center'},
  placardTag: {maxWidth: '100%', fontSize: 22, lineHeight: 30, textAlign: 'center'},
});
