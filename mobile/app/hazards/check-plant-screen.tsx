import type { ScreenProps } from '@app/navigation/route-types';
import { activeMembers } from '@household-care/core/model';
import { useTranslation } from 'react-i18next';
import { Illustration } from '@/components/art';
import { SpeciesSearch } from '@/components/members/species-search';
import { DetailHeader, EmptyState, Screen } from '@/components/ui';
import { useFromView } from '@/hooks/use-household';

export function CheckPlantScreen({ navigation }: ScreenProps<'CheckPlant'>) {
  const { t } = useTranslation('hazards');
  const hasAnimals = useFromView((view) =>
    activeMembers(view).some(({ identity }) => identity.kind === 'animal'),
  );
  return (
    <Screen header={<DetailHeader title={t('checkPlant.title')} subtitle={t('checkPlant.subtitle')} />}>
      <SpeciesSearch
        kind="plant"
        onPick={({ species }) => navigation.navigate('SpeciesProfile', { speciesId: species.id })}
      >
        <EmptyState
          art={<Illustration name="flowering-pot" size={140} />}
          title={t('checkPlant.hint')}
          message={t(hasAnimals ? 'checkPlant.hintMessage' : 'checkPlant.noAnimals')}
        />
      </SpeciesSearch>
    </Screen>
  );
}
