import type { Units } from '@bunchline/core/contract/users.ts';

import { createDateFormatters, type DateFormatters } from './dateFormatters.ts';
import {
  createMeasurementFormatters,
  type MeasurementFormatters,
} from './measurementFormatters.ts';

export type Formatters = MeasurementFormatters & DateFormatters;

export function createFormatters(units: Units): Formatters {
  return { ...createMeasurementFormatters(units), ...createDateFormatters() };
}
