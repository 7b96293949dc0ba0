import type { Hazard } from '@household-care/core/catalog';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui';

export function HazardLevels({ hazard: { severity, evidence, route } }: { hazard: Hazard }) {
  const { t } = useTranslation('hazards');
  return (
    <View className="flex-row flex-wrap gap-1.5">
      <Badge tone={severity} label={t(`severity.${severity}`)} />
      <Badge
        outline={evidence === 'confirmed' ? 'solid' : 'dashed'}
        icon={evidence === 'uncertain' ? 'help' : undefined}
        label={t(`evidence.${evidence}`)}
      />
      <Badge label={t(`route.${route}`)} />
    </View>
  );
}
