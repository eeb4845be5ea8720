import type { UnitTable } from './defineTable';
import { LENGTH_TABLE } from './length';
import { WEIGHT_TABLE } from './weight';
import { AREA_TABLE } from './area';
import { VOLUME_TABLE } from './volume';
import { COOKING_TABLE } from './cooking';
import { TEMPERATURE_TABLE } from './temperature';
import { SPEED_TABLE } from './speed';
import { TIME_TABLE } from './time';
import { DATA_TABLE } from './data';
import { PRESSURE_TABLE } from './pressure';
import { ENERGY_TABLE } from './energy';
import { FUEL_ECONOMY_TABLE } from './fuelEconomy';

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
