import { z } from 'zod';

import {
  PROFILE_RANGES,
  profileSchema,
  type Range,
  type Units,
  type User,
} from '#core/contract/users.ts';
import {
  convertFromDisplayUnit,
  convertToDisplayUnit,
  DISPLAY_UNITS,
} from '#core/units/conversions.ts';
import { parseDecimal } from '#core/units/parseDecimal.ts';

export type ProfileNumberName = keyof typeof PROFILE_RANGES;

/** The text of each field. The weight is in the rider's display unit. */
export type ProfileFormValues = Record<'displayName' | ProfileNumberName, string>;

export type ProfileFormOutput = Pick<z.infer<typeof profileSchema>, keyof ProfileFormValues>;

/** A blank field is null. Other text that is not a number is NaN, which `z.number()` rejects. */
const numberTextSchema = z
  .string()
  .trim()
  .transform((text) => (text === '' ? null : (parseDecimal(text) ?? NaN)));

/** Converts the form's text to stored units, then applies the rules of the API contract. */
export function createProfileFormSchema(
  units: Units,
): z.ZodType<ProfileFormOutput, ProfileFormValues> {
  const { displayName, ftpW, maxHr, restHr, weightKg, weeklyHours } = profileSchema.shape;
  const weightUnit = DISPLAY_UNITS[units].weight;
  return z.object({
    displayName,
    ftpW: numberTextSchema.pipe(ftpW),
    maxHr: numberTextSchema.pipe(maxHr),
    restHr: numberTextSchema.pipe(restHr),
    weightKg: numberTextSchema
      .transform((weight) => (weight === null ? null : convertFromDisplayUnit(weight, weightUnit)))
      .pipe(weightKg),
    weeklyHours: numberTextSchema.pipe(weeklyHours),
  });
}

function formatFieldText(value: number | null): string {
  return value === null ? '' : String(Number(value.toFixed(1)));
}

export function createProfileFormValues(user: User): ProfileFormValues {
  const weightUnit = DISPLAY_UNITS[user.units].weight;
  return {
    displayName: user.displayName ?? '',
    ftpW: formatFieldText(user.ftpW),
    maxHr: formatFieldText(user.maxHr),
    restHr: formatFieldText(user.restHr),
    weightKg: formatFieldText(user.weightKg && convertToDisplayUnit(user.weightKg, weightUnit)),
    weeklyHours: formatFieldText(user.weeklyHours),
  };
}

/** The valid range of a field, in whole display units. */
export function getDisplayRange(name: ProfileNumberName, units: Units): Range {
  const range = PROFILE_RANGES[name];
  if (name !== 'weightKg') {
    return range;
  }
  const weightUnit = DISPLAY_UNITS[units].weight;
  return {
    min: Math.ceil(convertToDisplayUnit(range.min, weightUnit)),
    max: Math.floor(convertToDisplayUnit(range.max, weightUnit)),
  };
}
