import {
  MAX_ZONE_CODE_COUNT,
  siteInputSchema,
  zoneCodeSchema,
  type Site,
} from '@frostcall/contract';
import { t } from 'i18next';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { parseCoordinate, type Axis } from './coordinates';

/** Returns the coordinate when the contract accepts it. */
export function toValidCoordinate(text: string, axis: Axis): number | undefined {
  return siteInputSchema.shape[axis].safeParse(parseCoordinate(text, axis)).data;
}

function createCoordinateSchema(axis: Axis): z.ZodType<number, string> {
  return z.string().transform((text, context) => {
    const coordinate = toValidCoordinate(text, axis);
    if (coordinate === undefined) context.addIssue(t(`sites.edit.${axis}Error`));
    return coordinate ?? z.NEVER;
  });
}

const zoneCodesSchema = z.string().transform((text, context) => {
  const codes = text
    .toUpperCase()
    .split(/[\s,;]+/)
    .filter(Boolean);
  const invalidCode = codes.find(code => !zoneCodeSchema.safeParse(code).success);
  if (invalidCode) context.addIssue(t('sites.edit.zoneCodeError', { code: invalidCode }));
  if (codes.length > MAX_ZONE_CODE_COUNT) {
    context.addIssue(t('sites.edit.zoneCodeCountError', { count: MAX_ZONE_CODE_COUNT }));
  }
  return codes;
});

/** The contract's site input, read from text fields. */
export const siteFormSchema = siteInputSchema.extend({
  lat: createCoordinateSchema('lat'),
  lon: createCoordinateSchema('lon'),
  zoneCodes: zoneCodesSchema,
  isHub: z.boolean(),
});
type SiteFormValues = z.input<typeof siteFormSchema>;
export type SiteFormApi = UseFormReturn<SiteFormValues, unknown, z.output<typeof siteFormSchema>>;

export function toSiteFormValues(site: Site | undefined): SiteFormValues {
  if (!site) return { name: '', lat: '', lon: '', zoneCodes: '', isHub: false };
  return {
    name: site.name,
    lat: String(site.lat),
    lon: String(site.lon),
    zoneCodes: site.zoneCodes.filter(code => !site.lookupZoneCodes?.includes(code)).join(', '),
    isHub: site.isHub,
  };
}
