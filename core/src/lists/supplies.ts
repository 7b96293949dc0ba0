import { groupBy } from 'es-toolkit';
import {
  CareError,
  create,
  edit,
  liveRecord,
  logActivity,
  remove,
  toThousandths,
  type Command,
  type CommandContext,
  type Entity,
  type HouseholdView,
} from '../model';

export interface Stock {
  supply: Entity<'supply'>;
  qty: number;
  low: boolean;
  /** The id that "Add to grocery" would use, or null when it is not on offer. */
  groceryOfferId: string | null;
}

export interface SupplyInput {
  name: string;
  unit: string;
  lowThreshold: number;
  /** A recount. Left out, the quantity stays as others' changes have made it. */
  qty?: number;
}

function stockOf(
  view: HouseholdView,
  supply: Entity<'supply'>,
  changes: Entity<'stockChange'>[] = [],
): Stock {
  let thousandths = 0;
  let lastRestockId = 'none';
  for (const change of changes) {
    const next = Math.max(0, change.thousandths + (change.kind === 'change' ? thousandths : 0));
    if (next > thousandths) lastRestockId = change.id;
    thousandths = next;
  }
  const low = thousandths <= supply.lowThousandths;
  // The same id on every phone until the next restock, so two people who tap offline add one item.
  const offerId = `${supply.id}.${lastRestockId}`;
  const isListed = () =>
    view.all('groceryItem').some(({ supplyId, checked }) => supplyId === supply.id && !checked);
  const offered = low && !view.get('groceryItem', offerId) && !isListed();
  return { supply, qty: thousandths / 1000, low, groceryOfferId: offered ? offerId : null };
}

export function stocks(view: HouseholdView): Stock[] {
  const changes = groupBy(view.all('stockChange'), (change) => change.supplyId);
  return view.all('supply').map((supply) => stockOf(view, supply, changes[supply.id]));
}

function stockById(view: HouseholdView, id: string) {
  const stock = stocks(view).find(({ supply }) => supply.id === id);
  if (!stock) throw new CareError('noLongerExists');
  return stock;
}

const stockChange = (
  { view, now, newId }: CommandContext,
  supplyId: string,
  kind: 'recount' | 'change',
  amount: number,
) =>
  create('stockChange', newId(), {
    supplyId,
    kind,
    thousandths: toThousandths(amount),
    personId: view.meId,
    at: now,
  });

/** `before` is the supply as it was shown, so that only what this person changed is written. */
export const saveSupply =
  ({ name, unit, lowThreshold, qty }: SupplyInput, before?: Entity<'supply'>): Command =>
  (context) => {
    if (qty !== undefined && qty < 0) throw new CareError('amountNegative', 'qty');
    const supplyId = before ? liveRecord(context.view, 'supply', before.id).id : context.newId();
    const values = { name, unit, lowThousandths: toThousandths(lowThreshold) };
    const changes = [
      ...(before ? edit('supply', before, values) : [create('supply', supplyId, values)]),
      ...(qty === undefined ? [] : [stockChange(context, supplyId, 'recount', qty)]),
    ];
    const line = logActivity(context, before ? 'lists.supplyEdited' : 'lists.supplyAdded', {
      params: { name: name.trim() },
    });
    return changes.length > 0 ? [...changes, line] : [];
  };

/** A change rather than a new total, so two people using 2 and 3 of 10 leave 5. */
export const adjustStock =
  (id: string, amount: number): Command =>
  (context) => [
    stockChange(context, id, 'change', amount),
    logActivity(context, amount < 0 ? 'lists.supplyUsed' : 'lists.supplyRestocked', {
      params: { name: stockById(context.view, id).supply.name },
    }),
  ];

export const removeSupply =
  (id: string): Command =>
  (context) => [
    remove(context, 'supply', id),
    logActivity(context, 'lists.supplyRemoved', {
      params: { name: stockById(context.view, id).supply.name },
    }),
  ];

export const addSupplyToGroceries =
  (id: string): Command =>
  (context) => {
    const { supply, groceryOfferId } = stockById(context.view, id);
    if (!groceryOfferId) return [];
    return [
      create('groceryItem', groceryOfferId, { supplyId: id, text: supply.name, qtyThousandths: 1000 }),
      logActivity(context, 'lists.groceryAdded', { params: { text: supply.name } }),
    ];
  };
