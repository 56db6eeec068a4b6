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

/** The statuses of a machine, a person or a plan that is no longer in use. */
export const isRetired = dictionary([
  [
    true,
    `archived, deactivated, paused, inactive, disabled, retired, scrapped, disposed, decommissioned,
     archiviert, inaktiv, stillgelegt, archivado, inactivo, archivé, inactif`,
  ],
]);

const endedWell = dictionary([
  [
    true,
    `closed, resolved, done, complete, completed, finished, fixed, TECO, CLSD, CNF, TABG, ABGS, COMP,
     close, erledigt, abgeschlossen, geschlossen, cerrado, cerrada, completado, completada, terminado,
     terminada, finalizado, finalizada, hecho, terminé, clôturé, concluído, concluída, chiuso`,
  ],
  [
    false,
    `not, open, reopened, new, assigned, progress, hold, cancelled, canceled, skipped, rejected, NCMP,
     nicht, offen, storniert, abierto, abierta, cancelado, cancelada, ouvert, annulé`,
  ],
]);

/** Whether an order's status says that its work was done. SAP lists several, as in "TECO CNF PRT". */
export function saysDone(status: string): boolean | undefined {
  const meanings = searchWords(status).flatMap(word => endedWell(word) ?? []);
  return meanings.length > 0 ? meanings.every(Boolean) : undefined;
}
