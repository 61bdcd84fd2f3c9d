import type { WeightUnit } from '../types';
import { indexByName, toLookupKey } from './words';

const UNITS_BY_NAME = indexByName<WeightUnit>({
  kg: 'kg, kgs, kilo, kilos, kilogram, kilograms, кг, كغ, كجم, किग्रा, กก, キロ, 公斤, 千克',
  lb: 'lb, lbs, pound, pounds, libras, livres, Pfund, фунт, фунты, رطل, ปอนด์, ポンド, 파운드, 磅',
});

export function findWeightUnit(name: string): WeightUnit | null {
  return UNITS_BY_NAME.get(toLookupKey(name)) ?? null;
}
