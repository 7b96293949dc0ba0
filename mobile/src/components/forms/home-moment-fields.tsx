import { useTranslation } from 'react-i18next';
import { useDay } from '@/components/today/use-day';
import { DateField, TimeField } from '@/components/ui';

// When something happened, by the clock at home.

interface Input {
  value: string;
  onChange: (value: string) => void;
  error?: string;
}

export function PastDayField(input: Input) {
  const { t } = useTranslation('today');
  const { date } = useDay();
  return <DateField label={t('earlier.day')} today={date} max={date} {...input} />;
}

export function HomeTimeField(input: Input) {
  const { t } = useTranslation('today');
  return <TimeField label={t(useDay().isAway ? 'earlier.homeTime' : 'earlier.time')} {...input} />;
}
