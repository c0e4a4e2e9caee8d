export type ToolParams = {
  WhenToCall: undefined;
  ClinicContact: undefined;
  Contractions: undefined;
  Movements: undefined;
  HospitalBag: undefined;
  BagItemEditor: { itemId?: string };
  ContractionHistory: undefined;
  ContractionEditor: { contractionId: string };
  WaterBreak: undefined;
  MovementHistory: undefined;
  Reminders: undefined;
};
