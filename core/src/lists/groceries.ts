import { CareError, create, edit, logActivity, remove, toThousandths, type Command, type Entity, type HouseholdView } from '../model';

export interface GroceryInput {
  id?: string;
  text: string;
  qty: number;
}

function groceryItem(view: HouseholdView, id: string): Entity<'groceryItem'> {
  const item = view.get('groceryItem', id);
  if (!item || item.deletedAt) throw new CareError('noLongerExists');
  return item;
}

export const saveGrocery =
  ({ id, text, qty }: GroceryInput): Command =>
  (context) => {
    const values = { text, qtyThousandths: toThousandths(qty) };
    const changes = id ? edit('groceryItem', groceryItem(context.view, id), values) : [create('groceryItem', context.newId(), values)];
    const line = logActivity(context, id ? 'lists.groceryEdited' : 'lists.groceryAdded', { params: { text: text.trim() } });
    return changes.length > 0 ? [...changes, line] : [];
  };

export const checkGrocery =
  (id: string, checked: boolean): Command =>
  (context) => {
    const item = groceryItem(context.view, id);
    if (item.checked === checked) return [];
    const line = logActivity(context, checked ? 'lists.groceryChecked' : 'lists.groceryUnchecked', { params: { text: item.text } });
    return [...edit('groceryItem', item, { checked }), line];
  };

export const removeGrocery =
  (id: string): Command =>
  (context) => [
    remove(context, 'groceryItem', id),
    logActivity(context, 'lists.groceryRemoved', { params: { text: groceryItem(context.view, id).text } }),
  ];

export const clearCheckedGroceries: Command = (context) => {
  const removals = context.view.all('groceryItem').flatMap(({ id, checked }) => (checked ? remove(context, 'groceryItem', id) : []));
  return removals.length > 0 ? [...removals, logActivity(context, 'lists.groceriesCleared', { params: { count: removals.length } })] : [];
};
