import type { Units } from '@bunchline/core/contract/users.ts';
import {
  convertFromDisplayUnit,
  convertToDisplayUnit,
  DISPLAY_UNITS,
} from '@bunchline/core/units/conversions.ts';
import { createMeasurementFormatters } from '#mobile/lib/i18n/measurementFormatters.ts';

const MAX_SCALE_WIDTH = 96;

export interface MapScale {
  /** In screen points. */
  width: number;
  label: string;
}

/** The longest distance of 1, 2 or 5 times a power of ten that fits the scale bar. */
export function getMapScale(metresPerPoint: number, units: Units): MapScale {
  const { formatDistance, formatElevation } = createMeasurementFormatters(units);
  const { distance: longUnit, elevation: shortUnit } = DISPLAY_UNITS[units];
  const maxDistanceM = MAX_SCALE_WIDTH * metresPerPoint;
  const unit = convertToDisplayUnit(maxDistanceM, longUnit) >= 1 ? longUnit : shortUnit;

  const maxAmount = convertToDisplayUnit(maxDistanceM, unit);
  const powerOfTen = 10 ** Math.floor(Math.log10(maxAmount));
  const factor = [5, 2].find((candidate) => candidate * powerOfTen <= maxAmount) ?? 1;
  const distanceM = convertFromDisplayUnit(factor * powerOfTen, unit);
  const { text } = unit === longUnit ? formatDistance(distanceM, 0) : formatElevation(distanceM);
  return { width: distanceM / metresPerPoint, label: text };
}
