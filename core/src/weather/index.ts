import { z } from 'zod';
import { activeMembers, type HouseholdView } from '../model';

const HEAVY_RAIN_MM = 5;
const HOT_DAY_C = 32;

export const dailyWeatherSchema = z.object({
  precipitationMm: z.number().min(0).max(2000),
  maxTemperatureC: z.number().min(-90).max(60),
});

export type DailyWeather = z.infer<typeof dailyWeatherSchema>;

export interface WeatherSource {
  today(): Promise<DailyWeather>;
}

export const outdoorPlants = (view: HouseholdView) =>
  activeMembers(view).filter(
    ({ id, cutFlowers }) => !cutFlowers && view.get('plantSetup', id)?.location === 'outdoor',
  );

/** Why outdoor plants deserve a look today. It is only a prompt: no log or due date changes. */
export const reasonsToObserveSoil = ({ precipitationMm, maxTemperatureC }: DailyWeather) => [
  ...(precipitationMm > HEAVY_RAIN_MM ? (['rain'] as const) : []),
  ...(maxTemperatureC > HOT_DAY_C ? (['heat'] as const) : []),
];
