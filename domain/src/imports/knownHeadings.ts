import type {FieldName} from './fields';
import type {ImportKind} from './kinds';

const MACHINE_NAME = `asset name, machine name, equipment name, machine, Maschine, Anlage, máquina,
  equipo, activo, équipement, equipamento, macchina`;

const MACHINE_CODE = `asset number, asset ID, asset code, equipment number, equipment ID,
  equipment code, machine number, machine ID, machine code, inventory number, Inventarnummer,
  Inventar-Nr, Anlagennummer, Maschinennummer, Equipmentnummer, número de inventario`;

const OF_MACHINE = {
  asset: `asset, equipment, ${MACHINE_NAME}, asset tag, tag, barcode, ${MACHINE_CODE}`,
  assetTag: `asset tag, asset barcode, ${MACHINE_CODE}, tag, barcode`,
};

const NAME = 'name, Bezeichnung, Benennung, nombre, denominación, nom, désignation, libellé, nome';

const DESCRIPTION = 'description, Beschreibung, descripción, descrição, descrizione, omschrijving';

const TITLE = `title, work order title, task, job, Titel, Aufgabe, título, tarea, titre, tâche, titolo`;

const STATUS = 'status, state, estado, statut, état, stato';

/**
 * The headings under which each field is known, the surest first: our own, those of MaintainX,
 * Atlas CMMS, Snipe-IT and SAP, and those of home-made lists. Fields take their pick in this order.
 */
export const KNOWN_HEADINGS: {[Kind in ImportKind]: Record<FieldName<Kind>, string>} = {
  assets: {
    name: `asset name, item name, machine name, equipment name, ${NAME}, ${MACHINE_NAME},
      asset description, equipment description, description of technical object, asset,
      ${DESCRIPTION}, equipment`,
    tag: `tag, asset tag, tag number, barcode, QR code, QR/Bar code, código de barras, code-barres,
      equipment, ${MACHINE_CODE}, asset, ID, code, código, codice, Nummer`,
    oldId: `ID, equipment, ${MACHINE_CODE}`,
    location: `location, location name, functional location, functional loc, default location, area,
      Standort, Technischer Platz, Bereich, ubicación, localización, emplacement, localisation,
      localização, ubicazione, locatie, line, hall, Halle, department, site`,
    model: 'model, model name, model number, Modell, Typ, modelo, modèle, modello',
    serial: `serial, serial number, S/N, ManufSerialNumber, Seriennummer, Serien-Nr, Serialnummer,
      número de serie, serie, matricola`,
    notes: `notes, note, ${DESCRIPTION}, comments, comment, remarks, Bemerkung, Bemerkungen, Notizen,
      notas, observaciones, remarques`,
    status: STATUS,
  },
  parts: {
    name: `part name, item name, ${NAME}, material description, part description, item description,
      Materialkurztext, Artikelbezeichnung, ${DESCRIPTION}, short text, part, item, material, Artikel,
      artículo, repuesto`,
    partNumber: `part number, part numbers, material number, item number, article number, part code,
      item code, material code, stock code, P/N, SKU, material, Teilenummer, Artikelnummer,
      Artikel-Nr, Materialnummer, número de parte, código, codice, code, référence, referencia,
      number, part, part ID, barcode, QR/Bar code, ID`,
    unit: `unit, unit of measure, base unit of measure, base unit, UOM, BUn, Einheit, Mengeneinheit,
      Basismengeneinheit, ME, unidad, unidad de medida, unité, unidade, UM`,
    unitCost: `unit cost, unit price, cost, price, cost per unit, price per unit, purchase cost,
      moving average price, moving price, standard price, average cost, Einzelpreis, Stückpreis,
      Preis, precio unitario, costo unitario, precio, costo, coste, prix unitaire, prix, coût, preço,
      prezzo`,
    priceUnit: 'price unit, Preiseinheit',
  },
  users: {
    email: 'e-mail, e-mail address, mail, E-Mail-Adresse, correo, correo electrónico, courriel',
    name: `full name, display name, first name, given name, Vorname, prénom, name, employee name,
      employee, Mitarbeiter, nombre, nom, nome`,
    lastName: 'last name, surname, family name, Nachname, apellidos, apellido, cognome, nom, name',
    role: 'role, user role, account type, user type, Rolle, rol, ruolo',
    hourlyRate: `hourly rate, rate, rate per hour, labour rate, labor rate, hourly cost, Stundensatz,
      tarifa por hora, tarifa, taux horaire`,
    status: STATUS,
  },
  plans: {
    ...OF_MACHINE,
    title: `${TITLE}, plan, plan name, activity, Tätigkeit, Wartung, actividad, ${NAME}, short text,
      ${DESCRIPTION}`,
    interval: `interval, recurrence, frequency, every, repeat, schedule, cycle, interval days,
      interval months, interval hours, frequency days, Intervall, Turnus, Zyklus, frecuencia,
      intervalo, periodicidad, fréquence, périodicité, recurrence type`,
    intervalUnit: 'recurrence type, interval unit, frequency unit, unit, Einheit',
    weekdays: 'days of week, day of week, day of the week, weekdays, weekday, Wochentag',
    nextDueAt: `next due, next due date, next due at, next date, due date, due, starts on, start date,
      nächste Fälligkeit, nächster Termin, fällig, fällig am, próxima fecha, fecha de vencimiento,
      prochaine échéance, échéance`,
    nextDueHours: 'due at meter reading, next due hours',
    checklist: 'checklist, steps, Checkliste, lista de verificación',
    // Not "Assigned to": in another system's export it names people who have not joined yet.
    technician: 'technician, Techniker, técnico, technicien',
    priority: 'priority, Priorität, prioridad, priorité, prioridade',
    leadDays: 'lead days, lead time, Vorlauf, Vorlauftage',
    status: STATUS,
  },
  orders: {
    ...OF_MACHINE,
    title: `${TITLE}, short text, original short text, short description, summary, subject, Kurztext`,
    description: `${DESCRIPTION}, long text, work description, problem description, details, problem,
      issue, fault, Langtext, Störung, avería`,
    createdAt: `created, created on, created at, created date, date created, creation date, reported,
      reported on, date reported, entered on, opened, raised, date, basic start date, Bsc start date,
      Bas. start date, start date, angelegt am, erstellt am, Datum, fecha de creación, fecha,
      date de création, data`,
    resolvedAt: `resolved, resolved on, resolved at, completed on, completed, completed at,
      completed date, date completed, completion date, actual finish, actual finish date,
      actual end date, finished, closed on, closed, end date, erledigt am, abgeschlossen am,
      fecha de cierre, terminé le`,
    resolutionNote: `resolution note, resolution, completion notes, action taken, work done, solution,
      feedback, Maßnahme, Lösung, solución`,
    cost: `cost, total cost, total costs, total actual costs, total act. costs, actual cost, costs,
      total, amount, Gesamtkosten, Istkosten, Kosten, costo total, costo, coste, coût, custo`,
    machineDown: 'machine down, breakdown, Stillstand, Ausfall, parada',
    reference: `reference, order, order number, order ID, work order number, work order ID, work order,
      WO number, WO, ID, ref, Auftrag, Auftragsnummer, orden, referencia, number`,
    number: 'number',
    status: `work order status, order status, WO status, system status, ${STATUS}`,
  },
};
