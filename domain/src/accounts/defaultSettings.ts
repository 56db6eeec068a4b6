import type {PlantSettings} from './settings';

export const DEFAULT_SETTINGS: PlantSettings = {
  requestersSeeCosts: false,
  techniciansTakeWork: false,
  remindAfterMinutes: 10,
  phone: null,
  requireScan: false,
  requireChecklist: false,
};
