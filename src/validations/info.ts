import { z } from 'zod';

import { isDialable } from '@/domain/phone';
import type { Contact, EvacuationRoute, MedicalCard, Plan } from '@/types/info';

import { freeTextSchema, nameSchema, shortTextSchema, timestampSchema } from './fields';

export const contactSchema = z.object({
  name: nameSchema,
  relation: shortTextSchema,
  phone: shortTextSchema.refine(isDialable, 'Enter a phone number, using digits.'),
  sort: z.int(),
}) satisfies z.ZodType<Omit<Contact, 'id'>>;

export const medicalCardSchema = z.object({
  person: nameSchema,
  bloodType: shortTextSchema.nullable(),
  allergies: freeTextSchema,
  medications: freeTextSchema,
  conditions: freeTextSchema,
}) satisfies z.ZodType<Omit<MedicalCard, 'id'>>;

export const routeSchema = z.object({
  name: nameSchema,
  steps: freeTextSchema,
  meetingPoint: shortTextSchema,
}) satisfies z.ZodType<Omit<EvacuationRoute, 'id'>>;

export const planSchema = z.object({
  body: freeTextSchema,
  updatedAt: timestampSchema,
}) satisfies z.ZodType<Omit<Plan, 'id'>>;

export const contactFormSchema = contactSchema.omit({ sort: true });

/** The form holds an unknown blood type as an empty string. */
export const medicalCardFormSchema = medicalCardSchema.extend({
  bloodType: shortTextSchema.transform((bloodType) => bloodType || null),
});
