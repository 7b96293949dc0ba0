import { CareError } from '@household-care/core/model';
import { dailyWeatherSchema, type WeatherSource } from '@household-care/core/weather';
import { create } from 'axios';

const http = create({ timeout: 10_000 });

/** A household's own source, such as a weather station, that answers with the day's two numbers. */
export const weatherAt = (address: string): WeatherSource => ({
  async today() {
    const { data } = await http.get<unknown>(address).catch(() => {
      throw new CareError('weatherUnreachable', 'address');
    });
    const weather = dailyWeatherSchema.safeParse(data);
    if (!weather.success) throw new CareError('weatherUnreadable', 'address');
    return weather.data;
  },
});
