import { buildContact, buildMedicalCard, buildPlan, buildRoute } from '../../test/support/builders';
import {
  contactSchema,
  medicalCardFormSchema,
  medicalCardSchema,
  planSchema,
  routeSchema,
} from './info';

const LONG_NAME = 'a'.repeat(81);
const LONG_TEXT = 'a'.repeat(20_001);

it.each([
  ['name', contactSchema, buildContact({ name: ' ' })],
  ['relation', contactSchema, buildContact({ relation: LONG_NAME })],
  ['phone', contactSchema, buildContact({ phone: 'ask Mom' })],
  ['person', medicalCardSchema, buildMedicalCard({ person: LONG_NAME })],
  ['allergies', medicalCardSchema, buildMedicalCard({ allergies: LONG_TEXT })],
  ['medications', medicalCardSchema, buildMedicalCard({ medications: LONG_TEXT })],
  ['conditions', medicalCardSchema, buildMedicalCard({ conditions: LONG_TEXT })],
  ['steps', routeSchema, buildRoute({ steps: LONG_TEXT })],
  ['meetingPoint', routeSchema, buildRoute({ meetingPoint: LONG_NAME })],
  ['body', planSchema, buildPlan({ body: LONG_TEXT })],
])('refuses an invalid %s at that field', (field, schema, row) => {
  expect(schema.safeParse(row).error?.issues).toMatchObject([{ path: [field] }]);
});

it('keeps a phone number as typed', () => {
  const phone = '+1 (202) 555-0142';

  expect(contactSchema.parse(buildContact({ phone })).phone).toBe(phone);
});

it('converts a blank blood type to null', () => {
  expect(medicalCardFormSchema.parse(buildMedicalCard({ bloodType: '' })).bloodType).toBeNull();
});
