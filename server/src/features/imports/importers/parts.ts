import {checked, partInput, partKey, type RowValues} from '@mmt/domain';
import {createPart, savePart, toPart} from '@/features/parts/catalogue';
import {changesTo, distinct, groupBy, type Importer, onlyOne, updateOrSame} from './importer';

export const partImporter: Importer<RowValues['parts']> = async ({db}, rows) => {
  const found = await db
    .selectFrom('parts')
    .selectAll()
    .where('matchKey', 'in', distinct(rows.map(({values}) => partKey(values))))
    .where('deleted', '=', 0)
    .execute();
  const withKey = groupBy(found.map(toPart), partKey);

  return {
    judge({values}) {
      const stored = values.partNumber
        ? onlyOne(withKey(partKey(values)), 'partNumber', 'parts have this number')
        : onlyOne(withKey(partKey(values)), 'name', 'parts have this name and no number');
      if (!stored) {
        const input = checked(partInput, {unit: 'pcs', unitCost: 0, ...values});
        return {outcome: 'create', shown: input, write: org => createPart(org, input)};
      }
      const {partNumber: _spelling, ...changes} = changesTo(stored, values);
      const part = {...stored, ...changes};
      const {name, partNumber, unit, unitCost} = part;
      return updateOrSame(changes, {
        shown: {name, partNumber, unit, unitCost},
        write: org => savePart(org, part),
      });
    },
  };
};
