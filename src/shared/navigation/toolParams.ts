export type ToolParams = {
  WhenToCall: undefined;
  ClinicContact: undefined;
  Contractions: undefined;
  Movements: undefined;
  HospitalBag: undefined;
  Reminders: undefined;
};
