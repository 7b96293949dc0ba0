import { dayOf } from '@household-care/core/plan';
import { useHousehold } from '@/hooks/use-household';
import { useNow } from '@/stores/clock';

/** Today's date in the home zone. */
export const useHomeDate = () => dayOf(useNow(), useHousehold().timeZone);
