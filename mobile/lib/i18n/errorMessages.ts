import { getErrorCode } from '#mobile/lib/errors.ts';
import { en } from '#mobile/locales/en/index.ts';

import { i18n } from './index.ts';

const NAMESPACES = Object.keys(en) as (keyof typeof en)[];

/** Returns the rider's wording for an error code, from the `errors` object of any namespace. */
export function translateErrorCode(code: string): string {
  return i18n.t(`errors.${code}`, {
    ns: NAMESPACES,
    defaultValue: i18n.t('errors.unknown', { ns: 'app' }),
  });
}

export function translateError(error: unknown): string {
  return translateErrorCode(getErrorCode(error));
}
