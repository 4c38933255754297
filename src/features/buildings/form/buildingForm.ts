import { isEqual, uniqWith } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';

import { limits } from '@/api/generated/limits';
import { contactKindValues } from '@/api/generated/schema';
import type { Building } from '@/api/types';
import { photoSchema } from '@/hooks/useFormFiles';
import { getDeviceTimeZone } from '@/i18n/formatters';
import { createTextSchema, emailSchema } from '@/utils/validation';

import { timeZoneSchema } from '../TimeZoneField';

export const buildingLimits = limits.CreateBuildingRequest;

const OPTIONAL_PHONE_PATTERN = /^$|^\+?[\d\s()./-]*\d$/;

export const contactSchema = z
  .object({
    kind: z.enum(contactKindValues),
    name: createTextSchema(limits.Contact.name),
    phone: createTextSchema(limits.Contact.phone).regex(OPTIONAL_PHONE_PATTERN, 'phone_invalid'),
    email: createTextSchema(limits.Contact.email).refine(
      (email) => email === '' || emailSchema.safeParse(email).success,
      'email_invalid',
    ),
    note: createTextSchema(limits.Contact.note),
  })
  .refine(({ phone, email }) => phone !== '' || email !== '', {
    path: ['phone'],
    message: 'contact_unreachable',
  });

export const buildingFormSchema = z.object({
  clientId: z.string(),
  name: createTextSchema(buildingLimits.name),
  street: createTextSchema(buildingLimits.street),
  timeZone: timeZoneSchema,
  photos: z.array(photoSchema),
  houseRules: createTextSchema(buildingLimits.houseRules),
  // The server refuses identical contacts.
  contacts: z.array(contactSchema).overwrite((contacts) => uniqWith(contacts, isEqual)),
  emergencyInstructions: createTextSchema(buildingLimits.emergencyInstructions),
});

export type BuildingFormValues = z.infer<typeof buildingFormSchema>;

export function createBuildingFormValues(building?: Building): BuildingFormValues {
  return {
    clientId: randomUUID(),
    name: building?.name ?? '',
    street: building?.street ?? '',
    timeZone: building?.timeZone ?? getDeviceTimeZone(),
    photos: building?.photoKey ? [building.photoKey] : [],
    houseRules: building?.houseRules ?? '',
    contacts: building?.contacts ?? [],
    emergencyInstructions: building?.emergencyInstructions ?? '',
  };
}
