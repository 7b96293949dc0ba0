import { completePlants, isOpen, type MemberGroup } from '@household-care/core/plan';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MemberPicture } from '@/components/art';
import { Button, Checkbox, Icon, Sheet, Tappable, Text } from '@/components/ui';
import { useTodayOptions } from '@/stores/today-options';
import type { Day } from './use-day';
import { useTaskActions } from './use-task-actions';

interface PlantsProps {
  plants: MemberGroup[];
  day: Day;
}

const openTasksOf = (plants: MemberGroup[]) =>
  plants.flatMap(({ member, tasks }) => tasks.filter(isOpen).map((task) => ({ member, task })));

export function PlantsHeading({
  plants,
  onFinishSeveral,
}: {
  plants: MemberGroup[];
  onFinishSeveral: () => void;
}) {
  const { t } = useTranslation('today');
  const hidden = useTodayOptions((options) => options.plantsHidden);
  const left = openTasksOf(plants).length;
  return (
    <View className="flex-row flex-wrap items-center justify-between pb-1">
      <Tappable
        aria-expanded={!hidden}
        onPress={() => useTodayOptions.setState({ plantsHidden: !hidden })}
        className="max-w-full grow flex-row flex-wrap content-center items-center gap-x-2 pl-1"
      >
        <Text variant="heading">{t('plants.title')}</Text>
        <Text variant="small" color={left > 0 ? 'inkHint' : 'doneInk'}>
          {left > 0 ? t('summary.left', { count: left }) : t('summary.allDone')}
        </Text>
        <Icon name={hidden ? 'chevron-down' : 'chevron-up'} size={18} color="inkHint" />
      </Tappable>
      {left > 1 && <Button compact variant="text" label={t('plants.several')} onPress={onFinishSeveral} />}
    </View>
  );
}

export function FinishPlantsSheet({ plants, day, onClose }: PlantsProps & { onClose: () => void }) {
  const { t } = useTranslation('today');
  const { actions } = useTaskActions(day, onClose);
  const open = openTasksOf(plants);
  const [ticked, setTicked] = useState(() => open.map(({ task }) => task.id));
  const chosen = open.filter(({ task }) => ticked.includes(task.id)).map(({ task }) => task);
  const count = chosen.length;
  const all = count === open.length;

  return (
    <Sheet
      open
      onClose={onClose}
      title={t('plants.several')}
      subtitle={t('plants.severalHelp')}
      footer={
        <Button
          label={t('plants.finish', { count })}
          disabled={count === 0}
          onPress={() => void actions.answer(completePlants(chosen), t('saved.plants', { count }))}
        />
      }
    >
      <View>
        <Checkbox
          label={t('plants.all')}
          value={all}
          onChange={() => setTicked(all ? [] : open.map(({ task }) => task.id))}
        />
        {open.map(({ member, task }) => (
          <Checkbox
            key={task.id}
            label={member.name}
            description={task.isSoilCheck ? t('soil.watered') : task.routine.title}
            trailing={<MemberPicture member={member} size={40} />}
            value={ticked.includes(task.id)}
            onChange={(on) => setTicked(on ? [...ticked, task.id] : ticked.filter((id) => id !== task.id))}
          />
        ))}
      </View>
    </Sheet>
  );
}
