import { HouseholdSetup } from '@/components/household/household-setup';
import type { ScreenProps } from '../navigation/route-types';

export function NewHouseholdScreen({ navigation }: ScreenProps<'NewHousehold'>) {
  return <HouseholdSetup onClose={navigation.goBack} />;
}
