import {searchWords} from '../lists/words';
import type {Priority, Role} from '../vocabulary';

/** Without letter case, accents, spaces or punctuation. */
export const bareWords = (text: string): string => searchWords(text).join('');

/** Looks a text up among the comma-separated words for each meaning. */
export function dictionary<T>(entries: [T, string][]): (text: string) => T | undefined {
  let meanings: Map<string, T> | undefined;
  return text => {
    meanings ??= new Map(
      entries.flatMap(([meaning, words]) =>
        words.split(',').map(word => [bareWords(word), meaning]),
      ),
    );
    return meanings.get(bareWords(text));
  };
}

export const roleNamed = dictionary<Role>([
  [
    'requester',
    `requester, requestor, operator, reporter, view only, Melder, Bediener, Anforderer, solicitante,
     operador, operario, demandeur, opérateur`,
  ],
  [
    'technician',
    `technician, tech, limited technician, full user, mechanic, electrician, Techniker, Technikerin,
     Instandhalter, técnico, técnica, technicien, technicienne`,
  ],
  [
    'manager',
    `manager, admin, administrator, limited administrator, Leiter, Leiterin, gerente, administrador,
     responsable, administrateur`,
  ],
]);

export const priorityNamed = dictionary<Priority>([
  ['low', 'low, 4-Low, niedrig, baja, baixa, basse, faible, bassa'],
  ['medium', 'medium, 3-Medium, med, normal, mittel, media, moyenne'],
  ['high', 'high, 2-High, hoch, alta, haute, élevée'],
  [
    'critical',
    `critical, very high, 1-Very high, urgent, emergency, kritisch, sehr hoch, crítica, urgente,
     critique`,
  ],
]);

export const yesOrNo = dictionary([
  [true, 'yes, y, true, 1, x, down, ja, wahr, sí, sim, verdadero, oui, vrai'],
  [false, 'no, n, false, 0, running, nein, falsch, não, falso, non, faux'],
]);
