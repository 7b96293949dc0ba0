import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** Off until this device's user turns it on, since it makes a request to the household's source. */
export const useWeatherChecks = create(
  persist(() => ({ enabled: false }), {
    name: 'weather-checks',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
