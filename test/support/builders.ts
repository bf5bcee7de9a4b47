export const TODAY = '2027-01-11';
export const TIMESTAMP = '2027-01-11T10:00:00.000Z';

let nextId = 1;

export function buildHousehold(overrides = {}) {
  return {
    id: 1,
    adults: 2,
    children: 1,
    pets: [],
    region: 'general',
    createdAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildSupplyItem(overrides = {}) {
  return {
    id: nextId++,
    name: 'Flashlight',
    category: 'light',
    quantity: 1,
    unit: 'items',
    litersPerUnit: null,
    kcalPerUnit: null,
    expiresOn: null,
    targetQty: null,
    hasCustomTarget: false,
    fromPack: false,
    catalogKey: null,
    dailyUse: null,
    storageLocation: null,
    note: null,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildWaterItem(overrides = {}) {
  return buildSupplyItem({
    name: 'Water',
    category: 'water',
    unit: 'L',
    litersPerUnit: 1,
    ...overrides,
  });
}

export function buildFoodItem(overrides = {}) {
  return buildSupplyItem({
    name: 'Beans',
    category: 'food',
    unit: 'cans',
    kcalPerUnit: 400,
    ...overrides,
  });
}

export function buildPowerSource(overrides = {}) {
  return { id: nextId++, name: 'Power station', capacityWh: 1000, chargePct: 100, ...overrides };
}

export function buildPowerLoad(overrides = {}) {
  return {
    id: nextId++,
    name: 'Fridge',
    watts: 50,
    hoursPerDay: 24,
    essential: true,
    ...overrides,
  };
}

export function buildGoBag(overrides = {}) {
  return { id: nextId++, name: 'Hall bag', template: 'blank', createdAt: TIMESTAMP, ...overrides };
}

export function buildBagItem(overrides) {
  const id = nextId++;
  return { id, name: 'Whistle', qty: 1, packed: false, sort: id, ...overrides };
}

export function buildContact(overrides = {}) {
  const id = nextId++;
  return {
    id,
    name: 'Grandma',
    relation: 'Out of town',
    phone: '555 0142',
    sort: id,
    ...overrides,
  };
}

export function buildMedicalCard(overrides = {}) {
  return {
    id: nextId++,
    person: 'Maya',
    bloodType: 'O+',
    allergies: 'Penicillin',
    medications: 'Salbutamol',
    conditions: 'Asthma',
    ...overrides,
  };
}

export function buildRoute(overrides = {}) {
  return {
    id: nextId++,
    name: 'To the school',
    steps: 'Left on Mill Road.',
    meetingPoint: 'School gate',
    ...overrides,
  };
}

export function buildPlan(overrides = {}) {
  return { id: 1, body: 'Keep the fridge shut.', updatedAt: TIMESTAMP, ...overrides };
}

export function buildOutage(overrides = {}) {
  return {
    id: nextId++,
    startedAt: TIMESTAMP,
    endedAt: null,
    fridgeOpenedCount: 0,
    isFreezerFull: true,
    ...overrides,
  };
}
