import {
  create,
  edit,
  liveRecord,
  logActivity,
  remove,
  toThousandths,
  type Command,
  type Entity,
} from '../model';

export interface GroceryInput {
  text: string;
  qty: number;
}

/** `before` is the item as it was shown, so that only what this person changed is written. */
export const saveGrocery =
  ({ text, qty }: GroceryInput, before?: Entity<'groceryItem'>): Command =>
  (context) => {
    const values = { text, qtyThousandths: toThousandths(qty) };
    if (before) liveRecord(context.view, 'groceryItem', before.id);
    const changes = before
      ? edit('groceryItem', before, values)
      : [create('groceryItem', context.newId(), values)];
    const line = logActivity(context, before ? 'lists.groceryEdited' : 'lists.groceryAdded', {
      params: { text: text.trim() },
    });
    return changes.length > 0 ? [...changes, line] : [];
  };

export const checkGrocery =
  (id: string, checked: boolean): Command =>
  (context) => {
    const item = liveRecord(context.view, 'groceryItem', id);
    if (item.checked === checked) return [];
    const line = logActivity(context, checked ? 'lists.groceryChecked' : 'lists.groceryUnchecked', {
      params: { text: item.text },
    });
    return [...edit('groceryItem', item, { checked }), line];
  };

export const removeGrocery =
  (id: string): Command =>
  (context) => [
    remove(context, 'groceryItem', id),
    logActivity(context, 'lists.groceryRemoved', {
      params: { text: liveRecord(context.view, 'groceryItem', id).text },
    }),
  ];

export const clearCheckedGroceries: Command = (context) => {
  const removals = context.view
    .all('groceryItem')
    .flatMap(({ id, checked }) => (checked ? remove(context, 'groceryItem', id) : []));
  return removals.length > 0
    ? [...removals, logActivity(context, 'lists.groceriesCleared', { params: { count: removals.length } })]
    : [];
};
