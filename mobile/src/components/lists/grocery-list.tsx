import { checkGrocery, clearCheckedGroceries, saveGrocery } from '@household-care/core/lists';
import { nameSchema, type Entity } from '@household-care/core/model';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { Illustration } from '@/components/art';
import {
  Button,
  Checkbox,
  EmptyState,
  FormField,
  IconButton,
  ScreenBody,
  Section,
  useZodForm,
} from '@/components/ui';
import { useFromView } from '@/hooks/use-household';
import { useRun, useRunOrToast } from '@/hooks/use-run';
import { useFormat } from '@/i18n';
import { GrocerySheet } from './grocery-sheet';

const newItemSchema = z.object({ text: nameSchema });

export function GroceryList() {
  const { t } = useTranslation(['lists', 'common']);
  const format = useFormat();
  const run = useRun();
  const runOrToast = useRunOrToast();
  const items = useFromView((view) => view.all('groceryItem'));
  const [editing, setEditing] = useState<Entity<'groceryItem'>>();
  const form = useZodForm(newItemSchema, { text: '' });
  const add = form.submit(({ text }) => run(saveGrocery({ text, qty: 1 })).then(() => form.reset()));

  return (
    <ScreenBody>
      <FormField
        form={form}
        name="text"
        label={t('groceries.add')}
        submitBehavior="submit"
        onSubmitEditing={add}
        trailing={<IconButton icon="add" color="brandInk" label={t('common:actions.add')} onPress={add} />}
      />
      {items.length === 0 ? (
        <EmptyState
          art={<Illustration name="scene-lists" size={160} />}
          title={t('groceries.empty')}
          message={t('groceries.emptyHelp')}
        />
      ) : (
        <Section>
          {items.map((item) => (
            <View key={item.id} className="flex-row items-center py-1 pl-4 pr-2">
              <Checkbox
                className="flex-1"
                label={item.text}
                description={
                  item.qtyThousandths === 1000 ? undefined : `× ${format.number(item.qtyThousandths / 1000)}`
                }
                value={item.checked}
                onChange={(checked) => void runOrToast(checkGrocery(item.id, checked))}
              />
              <IconButton
                icon="ellipsis-horizontal"
                color="inkQuiet"
                label={t('editNamed', { name: item.text })}
                onPress={() => setEditing(item)}
              />
            </View>
          ))}
        </Section>
      )}
      {items.some((item) => item.checked) && (
        <Button
          variant="text"
          label={t('groceries.clear')}
          onPress={() => void runOrToast(clearCheckedGroceries)}
        />
      )}
      {editing && <GrocerySheet item={editing} onClose={() => setEditing(undefined)} />}
    </ScreenBody>
  );
}
