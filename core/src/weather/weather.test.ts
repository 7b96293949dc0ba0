import { expect, it } from 'vitest';
import { reasonsToObserveSoil } from '.';

it.each([
  [5, 32, []],
  [5.1, 32, ['rain']],
  [0, 32.1, ['heat']],
  [9, 35, ['rain', 'heat']],
])('prompts at %d mm and %d °C for %j', (precipitationMm, maxTemperatureC, reasons) => {
  expect(reasonsToObserveSoil({ precipitationMm, maxTemperatureC })).toEqual(reasons);
});
