export interface PowerSource {
  id: number;
  name: string;
  capacityWh: number;
  chargePct: number;
}

export interface PowerLoad {
  id: number;
  name: string;
  watts: number;
  hoursPerDay: number;
  essential: boolean;
}
