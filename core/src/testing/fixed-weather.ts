import type { DailyWeather, WeatherSource } from '../weather';

export const fixedWeather = (
  weather: DailyWeather = { precipitationMm: 12, maxTemperatureC: 18 },
): WeatherSource => ({
  today: async () => weather,
});
