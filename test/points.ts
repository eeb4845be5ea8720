import { screen } from '@testing-library/react-native';

import type { LocationScenario } from '@/dev/location/locationScenarios';

import { enterText, pressButton } from './interactions';
import { renderMap } from './map';

/** Opens the app on Coordinates. `pasteText` fills the clipboard and presses Paste. */
export async function renderCoordinates(scenario: LocationScenario = 'precise') {
  const services = await renderMap(scenario, { initialTab: 'Coordinates' });

  async function pasteText(text: string, buttonName = 'Paste') {
    jest.mocked(services.systemService.readClipboardText).mockResolvedValue(text);
    await pressButton(buttonName);
  }

  return { ...services, pasteText };
}

export async function renderGeoTool(tileName: string, scenario?: LocationScenario) {
  const services = await renderCoordinates(scenario);
  await pressButton(tileName);
  return services;
}

function getAxisLabels(pointId?: 'A' | 'B') {
  return pointId
    ? [`Point ${pointId} latitude`, `Point ${pointId} longitude`]
    : ['Latitude', 'Longitude'];
}

/** Without `pointId`, this and `getPointTexts` use the fields of the Coordinates tab. */
export function enterPoint(lat: string, lon: string, pointId?: 'A' | 'B') {
  const [latLabel, lonLabel] = getAxisLabels(pointId);
  enterText(latLabel, lat);
  enterText(lonLabel, lon);
}

export const getPointTexts = (pointId?: 'A' | 'B') =>
  getAxisLabels(pointId).map((label) => screen.getByLabelText(label).props.value);
