import type {AssetInput, Category, PartInput, Priority, Role, Status} from '@mmt/domain';

export const SAMPLE_SIGN_INS: Record<Role, string> = {
  manager: 'manager@example.com',
  technician: 'technician1@example.com',
  requester: 'operator1@example.com',
};

export const SAMPLE_SETTINGS = {techniciansTakeWork: true, phone: '555 0100'};

// prettier-ignore
export const SAMPLE_PEOPLE = {
  tech1:     {name: 'Sample Technician 1', email: SAMPLE_SIGN_INS.technician, role: 'technician', hourlyRate: 40},
  tech2:     {name: 'Sample Technician 2', email: 'technician2@example.com',  role: 'technician', hourlyRate: 46.5},
  tech3:     {name: 'Sample Technician 3', email: 'technician3@example.com',  role: 'technician', hourlyRate: 38},
  operator1: {name: 'Sample Operator 1',   email: SAMPLE_SIGN_INS.requester,  role: 'requester',  hourlyRate: 0},
  operator2: {name: 'Sample Operator 2',   email: 'operator2@example.com',    role: 'requester',  hourlyRate: 0},
} as const;
export type SamplePerson = keyof typeof SAMPLE_PEOPLE;

// prettier-ignore
export const SAMPLE_ASSETS = {
  press3:     {name: 'Press 3',            tag: 'P3-001',  location: 'Hall A, line 1', model: 'HP-250', serial: '250-0417', notes: 'Oil: HLP 46, 180 l. Isolator behind the left column.\nManual: https://example.com/manuals/hp-250'},
  press4:     {name: 'Press 4',            tag: 'P3-002',  location: 'Hall A, line 1', model: 'HP-250', serial: '250-0522'},
  lathe:      {name: 'CNC lathe 1',        tag: 'CNC-101', location: 'Hall B', model: 'TL-20'},
  mill:       {name: 'CNC mill 2',         tag: 'CNC-202', location: 'Hall B', model: 'VM-850'},
  conveyor:   {name: 'Packing conveyor',   tag: 'CV-014',  location: 'Dispatch'},
  compressor: {name: 'Air compressor',     tag: 'AC-001',  location: 'Utility room', model: 'SC-37'},
  robot:      {name: 'Welding robot 1',    tag: 'WR-301',  location: 'Hall A, cell 3'},
  moulder:    {name: 'Injection moulder 2', tag: 'IM-402', location: 'Hall C', model: 'IM-180'},
  forklift:   {name: 'Forklift 2',         tag: 'FL-002',  location: 'Warehouse'},
  chiller:    {name: 'Process chiller',    tag: 'CH-001',  location: 'Utility room'},
} satisfies Record<string, AssetInput>;
export type SampleAsset = keyof typeof SAMPLE_ASSETS;

// prettier-ignore
export const SAMPLE_PARTS = {
  seal:    {name: 'Hydraulic seal kit',   partNumber: 'SK-250',  unit: 'set', unitCost: 12.5},
  oil:     {name: 'Hydraulic oil HLP 46', partNumber: 'OIL-46',  unit: 'l',   unitCost: 3.2},
  bearing: {name: 'Ball bearing 6205',    partNumber: '6205-2RS', unit: 'pc', unitCost: 8.9},
  belt:    {name: 'V-belt SPA 1250',      partNumber: 'SPA-1250', unit: 'pc', unitCost: 14.75},
  sensor:  {name: 'Proximity sensor M18', partNumber: 'PS-M18',  unit: 'pc',  unitCost: 42},
  filter:  {name: 'Air filter element',   partNumber: 'AF-37',   unit: 'pc',  unitCost: 27.4},
  relay:   {name: 'Contactor 24 V',       partNumber: 'CT-24',   unit: 'pc',  unitCost: 56.3},
  hose:    {name: 'Pressure hose 1/2"',   partNumber: 'HH-12',   unit: 'm',   unitCost: 18.6},
} satisfies Record<string, PartInput>;
export type SamplePart = keyof typeof SAMPLE_PARTS;

export interface SampleOrder {
  hoursAgo: number;
  asset: SampleAsset;
  title: string;
  category: Category;
  status: Status;
  by?: SamplePerson | 'tablet';
  crew?: SamplePerson[];
  priority?: Priority;
  down?: boolean;
  description?: string;
  minutes?: number;
  part?: [SamplePart, number];
  /** The reason for holding or cancelling, or what was done. */
  note?: string;
  comment?: string;
  /** Its technician took it, and was not assigned. */
  taken?: boolean;
  handedOver?: boolean;
  /** How long it waited for parts on the way. */
  heldHours?: number;
  /** Of the order before it on its machine. */
  duplicate?: boolean;
}

const DAYS = 24;

// prettier-ignore
export const SAMPLE_ORDERS: SampleOrder[] = [
  {hoursAgo: 160 * DAYS, asset: 'press3', title: 'Ram drifts down when stopped', category: 'hydraulic', status: 'closed', down: true, heldHours: 18, minutes: 240, part: ['seal', 4], note: 'Replaced the piston seals and bled the circuit.'},
  {hoursAgo: 141 * DAYS, asset: 'conveyor', title: 'Belt runs off to one side', category: 'mechanical', status: 'closed', by: 'operator2', down: true, taken: true, crew: ['tech3'], minutes: 50, note: 'Aligned the tail roller and set the tension.'},
  {hoursAgo: 122 * DAYS, asset: 'mill', title: 'Spindle is noisy above 6,000 rpm', category: 'mechanical', status: 'closed', by: 'operator2', crew: ['tech2'], minutes: 380, part: ['bearing', 4], note: 'Replaced the spindle bearings and ran them in.'},
  {hoursAgo: 103 * DAYS, asset: 'robot', title: 'Stops with a gate fault', category: 'electrical', status: 'closed', down: true, taken: true, crew: ['tech2'], minutes: 75, part: ['sensor', 1], note: 'The gate sensor was cracked. Fitted a new one.'},
  {hoursAgo: 88 * DAYS, asset: 'moulder', title: 'Heater zone 2 stays cold', category: 'electrical', status: 'closed', by: 'operator2', down: true, heldHours: 5, minutes: 130, part: ['relay', 2], note: 'Replaced two burnt contactors.'},
  {hoursAgo: 70 * DAYS, asset: 'press4', title: 'Hose sweats at the fitting', category: 'hydraulic', status: 'closed', crew: ['tech3'], minutes: 60, part: ['hose', 2.5], note: 'Made up a new hose and pressure-tested it.'},
  {hoursAgo: 52 * DAYS, asset: 'compressor', title: 'Trips on high temperature', category: 'mechanical', status: 'closed', by: 'operator2', down: true, minutes: 110, part: ['filter', 2], note: 'Cleaned the cooler and changed both filters.'},
  {hoursAgo: 40 * DAYS, asset: 'forklift', title: 'Horn does not sound', category: 'electrical', status: 'cancelled', by: 'operator2', note: 'The key switch was not fully on.'},
  {hoursAgo: 33 * DAYS, asset: 'press3', title: 'Pressure builds slowly', category: 'hydraulic', status: 'closed', down: true, heldHours: 3, crew: ['tech1', 'tech2'], minutes: 195, part: ['oil', 40], note: 'Changed the oil and cleaned the suction strainer.'},
  {hoursAgo: 21 * DAYS, asset: 'lathe', title: 'Turret does not index', category: 'electrical', status: 'closed', by: 'operator2', down: true, taken: true, heldHours: 9, crew: ['tech2'], minutes: 150, part: ['sensor', 2], note: 'Replaced both turret position sensors.'},
  {hoursAgo: 12 * DAYS, asset: 'chiller', title: 'Fan belt squeals at start', category: 'mechanical', status: 'closed', crew: ['tech3'], priority: 'low', minutes: 45, part: ['belt', 2], note: 'Fitted a matched pair of belts.'},
  {hoursAgo: 6 * DAYS, asset: 'mill', title: 'Coolant pump is weak', category: 'mechanical', status: 'on_hold', minutes: 40, description: 'Flow at the nozzles is about half of normal.', note: 'Waiting for parts', comment: 'The new impeller is on order and should be here this week.'},
  {hoursAgo: 5 * DAYS, asset: 'conveyor', title: 'Guard rattles at the drive end', category: 'mechanical', status: 'cancelled', note: 'Tightened during the shift check.'},
  {hoursAgo: 4 * DAYS, asset: 'forklift', title: 'Mast chain is slack', category: 'mechanical', status: 'assigned', by: 'operator2', crew: ['tech3']},
  {hoursAgo: 50, asset: 'moulder', title: 'Ejector returns late', category: 'hydraulic', status: 'resolved', by: 'operator2', down: true, taken: true, crew: ['tech2'], minutes: 85, part: ['seal', 1], note: 'Resealed the ejector cylinder.'},
  {hoursAgo: 30, asset: 'lathe', title: 'Work light flickers', category: 'electrical', status: 'assigned', priority: 'low'},
  {hoursAgo: 27, asset: 'press4', title: 'Oil on the floor under the pump', category: 'hydraulic', status: 'resolved', minutes: 90, part: ['seal', 2], description: 'A small puddle forms over a shift.', note: 'Replaced the shaft seal and topped up the oil.'},
  {hoursAgo: 22, asset: 'chiller', title: 'Water runs 4 degrees too warm', category: 'other', status: 'on_hold', by: 'operator2', crew: ['tech3'], minutes: 30, handedOver: true, note: 'End of shift. The condenser is cleaned, and the fan guard is still off.'},
  {hoursAgo: 9, asset: 'compressor', title: 'Air leak at the dryer', category: 'mechanical', status: 'in_progress', by: 'operator2', crew: ['tech2'], minutes: 25},
  {hoursAgo: 6, asset: 'conveyor', title: 'Photo eye misses small boxes', category: 'electrical', status: 'assigned', by: 'tablet', priority: 'high'},
  {hoursAgo: 5, asset: 'lathe', title: 'Chip conveyor jams', category: 'mechanical', status: 'open', by: 'operator2'},
  {hoursAgo: 3, asset: 'press3', title: 'Oil leak at the main cylinder', category: 'hydraulic', status: 'in_progress', down: true, priority: 'critical', minutes: 45, part: ['oil', 6], description: 'Oil runs down the ram on every stroke. Stopped and locked out.', comment: 'The rod seal is torn. About two more hours.'},
  {hoursAgo: 1.6, asset: 'conveyor', title: 'Small boxes are not counted', category: 'other', status: 'cancelled', duplicate: true},
  {hoursAgo: 1.5, asset: 'moulder', title: 'Door switch works only sometimes', category: 'electrical', status: 'open'},
  {hoursAgo: 0.4, asset: 'robot', title: 'Wire feed stops mid-seam', category: 'mechanical', status: 'open', down: true, description: 'It happened three times in a row. The cell is stopped.'},
];
