import { AREA_TABLE } from './area';
import { COOKING_TABLE } from './cooking';
import { DATA_TABLE } from './data';
import type { UnitTable } from './defineTable';
import { ENERGY_TABLE } from './energy';
import { FUEL_ECONOMY_TABLE } from './fuelEconomy';
import { LENGTH_TABLE } from './length';
import { PRESSURE_TABLE } from './pressure';
import { SPEED_TABLE } from './speed';
import { TEMPERATURE_TABLE } from './temperature';
import { TIME_TABLE } from './time';
import { VOLUME_TABLE } from './volume';
import { WEIGHT_TABLE } from './weight';

/** In display order. */
export const UNIT_TABLES: readonly UnitTable[] = [
  LENGTH_TABLE,
  WEIGHT_TABLE,
  AREA_TABLE,
  VOLUME_TABLE,
  COOKING_TABLE,
  TEMPERATURE_TABLE,
  SPEED_TABLE,
  TIME_TABLE,
  DATA_TABLE,
  PRESSURE_TABLE,
  ENERGY_TABLE,
  FUEL_ECONOMY_TABLE,
];
